import { MINUTE_MS } from '@curbloop/domain/time.js';
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { Chip } from '../../components/controls/Chip.js';
import { Field } from '../../components/controls/Field.js';
import { IconButton } from '../../components/controls/IconButton.js';
import { Notice } from '../../components/feedback/Notice.js';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useParkedCar } from '../../hooks/parking/useParkedCar.js';
import { colors, spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { readDeviceClock } from '../../utils/localTime.js';

const PRESET_DELAYS_MS = [30, 60, 120, 240].map((minutes) => minutes * MINUTE_MS);
const PICKER_STEP_MS = 5 * MINUTE_MS;

/** Rounds down to a time that the picker can show, so the reminder is never late. */
function calculatePresetTimeMs(delayMs) {
  return Math.floor((Date.now() + delayMs) / PICKER_STEP_MS) * PICKER_STEP_MS;
}

/** The next time that the phone's clock shows `clockTime`, which is `HH:mm`. */
function findNextTimeMs(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  const date = new Date();
  date.setHours(hours, minutes, 0, 0);
  if (date.getTime() <= Date.now()) date.setDate(date.getDate() + 1);
  return date.getTime();
}

export function CarReminder({ remindAtMs, nowMs }) {
  const { DateTimePicker } = useAdapters();
  const { scheduleReminder, cancelReminder } = useParkedCar();
  const [isRefused, setIsRefused] = useState(false);
  const isDue = remindAtMs <= nowMs;

  async function setReminder(timeMs) {
    setIsRefused(!(await scheduleReminder(timeMs)));
  }

  return (
    <Field label={remindAtMs ? 'Reminder to move it' : 'Remind me to move it in'}>
      {remindAtMs ? (
        <View style={styles.row}>
          <DateTimePicker
            mode="time"
            label="Reminder time"
            value={readDeviceClock(remindAtMs).time}
            onChange={(clockTime) => setReminder(findNextTimeMs(clockTime))}
          />
          <AppText
            variant="label"
            color={isDue ? colors.destructive : undefined}
            style={styles.status}
          >
            {isDue ? 'Time to move it' : `in ${formatDuration(remindAtMs - nowMs)}`}
          </AppText>
          <IconButton
            icon="close-outline"
            label="Remove reminder"
            variant="filled"
            onPress={cancelReminder}
          />
        </View>
      ) : (
        <View style={[styles.row, styles.presets]}>
          {PRESET_DELAYS_MS.map((delayMs) => (
            <Chip
              key={delayMs}
              role="button"
              label={formatDuration(delayMs)}
              onPress={() => setReminder(calculatePresetTimeMs(delayMs))}
            />
          ))}
        </View>
      )}
      {isRefused && (
        <>
          <Notice
            tone="warning"
            icon="notifications-off-outline"
            message="Turn on notifications to get a reminder."
          />
          <Button
            label="Open phone settings"
            variant="text"
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.small },
  presets: { flexWrap: 'wrap' },
  status: { flex: 1 },
});
