import {
  BLOCK_MINUTES,
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
} from '@curbloop/domain/rentals/bookingRules.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';
import { spacing } from '../../theme.js';
import { formatDuration } from '../../utils/format.js';
import { ChipGroup } from '../controls/ChipGroup.js';
import { Stepper } from '../controls/Stepper.js';

const ARRIVAL_OPTIONS = [
  { value: true, label: 'Park now', icon: 'flash-outline' },
  { value: false, label: 'Reserve', icon: 'calendar-outline' },
];

const DURATION_OPTIONS = [1, 2, 4, 8, 24].map((hourCount) => ({
  value: hourCount * 60,
  label: `${hourCount} h`,
}));

/** `onChange` receives the fields of `stay` that changed. */
export function StayFields({ stay, firstDate, lastDate, onChange }) {
  const { DateTimePicker } = useAdapters();
  return (
    <View style={styles.fields}>
      <ChipGroup
        label="Arrival"
        options={ARRIVAL_OPTIONS}
        value={stay.isNow}
        onChange={(isNow) => onChange({ isNow })}
      />
      {!stay.isNow && (
        <View style={styles.pickers}>
          <DateTimePicker
            mode="date"
            label="Arrival date"
            value={stay.date}
            minimumDate={firstDate}
            maximumDate={lastDate}
            onChange={(date) => onChange({ date })}
          />
          <DateTimePicker
            mode="time"
            label="Arrival time"
            value={stay.time}
            onChange={(time) => onChange({ time })}
          />
        </View>
      )}
      <Stepper
        label="Duration"
        value={stay.durationMinutes}
        valueText={formatDuration(stay.durationMinutes * MINUTE_MS)}
        min={MIN_DURATION_MINUTES}
        max={MAX_DURATION_MINUTES}
        step={BLOCK_MINUTES}
        onChange={(durationMinutes) => onChange({ durationMinutes })}
      />
      <ChipGroup
        label="Common durations"
        options={DURATION_OPTIONS}
        value={stay.durationMinutes}
        onChange={(durationMinutes) => onChange({ durationMinutes })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.small },
  pickers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.small },
});
