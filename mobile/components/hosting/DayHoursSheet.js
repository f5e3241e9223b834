import { isOvernightWindow, MAX_WINDOWS_PER_DAY } from '@curbloop/domain/rentals/availability.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { spacing } from '../../theme.js';
import {
  ALL_DAY_WINDOW,
  DAYTIME_WINDOW,
  isAllDay,
  suggestNextWindow,
  toClockTime,
  toEndTime,
} from '../../utils/hosting/availability.js';
import { AppText } from '../content/AppText.js';
import { Button } from '../controls/Button.js';
import { Chip } from '../controls/Chip.js';
import { ChipGroup } from '../controls/ChipGroup.js';
import { Field } from '../controls/Field.js';
import { IconButton } from '../controls/IconButton.js';
import { Sheet } from '../layout/Sheet.js';

const MODES = [
  { value: 'closed', label: 'Closed', windows: [] },
  { value: 'allDay', label: 'All day', windows: [ALL_DAY_WINDOW] },
  { value: 'custom', label: 'Set hours', windows: [DAYTIME_WINDOW] },
];

function getMode(windows) {
  if (windows.length === 0) return 'closed';
  return isAllDay(windows) ? 'allDay' : 'custom';
}

function WindowRow({ timeWindow, number, onChange, onRemove }) {
  const { DateTimePicker } = useAdapters();
  const [start, end] = timeWindow;
  return (
    <View>
      {onRemove && (
        <View style={styles.periodHeader}>
          <AppText variant="section">Period {number}</AppText>
          <IconButton icon="trash-outline" label={`Remove period ${number}`} onPress={onRemove} />
        </View>
      )}
      <View style={styles.row}>
        <Field label="From">
          <DateTimePicker
            mode="time"
            label={`Start of period ${number}`}
            value={toClockTime(start)}
            onChange={(time) => onChange([time, end])}
          />
        </Field>
        <Field label={isOvernightWindow(timeWindow) ? 'Until (next day)' : 'Until'}>
          <DateTimePicker
            mode="time"
            label={`End of period ${number}`}
            value={toClockTime(end)}
            onChange={(time) => onChange([start, toEndTime(time)])}
          />
        </Field>
      </View>
    </View>
  );
}

/** Edits the `[start, end]` windows of one weekday. */
export function DayHoursSheet({ title, windows, onChange, onCopyToEveryDay, onClose }) {
  // State, so that a picker stays open while its wheel passes through midnight to midnight.
  const [mode, setMode] = useState(() => getMode(windows));

  function selectMode(newMode) {
    if (newMode === mode) return;
    setMode(newMode);
    onChange(MODES.find(({ value }) => value === newMode).windows);
  }

  function replaceWindow(index, ...replacements) {
    onChange([...windows.slice(0, index), ...replacements, ...windows.slice(index + 1)]);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup label={`Hours on ${title}`} options={MODES} value={mode} onChange={selectMode} />
      {mode === 'custom' &&
        windows.map((timeWindow, index) => (
          <WindowRow
            key={index}
            timeWindow={timeWindow}
            number={index + 1}
            onChange={(newWindow) => replaceWindow(index, newWindow)}
            onRemove={windows.length > 1 ? () => replaceWindow(index) : undefined}
          />
        ))}
      <View style={styles.row}>
        {mode === 'custom' && windows.length < MAX_WINDOWS_PER_DAY && (
          <Chip
            role="button"
            icon="add-outline"
            label="Add hours"
            onPress={() => onChange([...windows, suggestNextWindow(windows.at(-1))])}
          />
        )}
        <Chip
          role="button"
          icon="copy-outline"
          label="Copy to all days"
          onPress={onCopyToEveryDay}
        />
      </View>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  periodHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.small },
});
