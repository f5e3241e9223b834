import { WEEKDAYS } from '@curbloop/domain/rentals/availability.js';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import {
  AVAILABILITY_PRESETS,
  findPresetName,
  formatDayWindows,
  WEEKDAY_NAMES,
} from '../../utils/hosting/availability.js';
import { ListRow } from '../content/ListRow.js';
import { ChipGroup } from '../controls/ChipGroup.js';
import { Field } from '../controls/Field.js';
import { RowCard } from '../layout/Card.js';
import { DayHoursSheet } from './DayHoursSheet.js';

const PRESET_OPTIONS = Object.keys(AVAILABILITY_PRESETS).map((name) => ({
  value: name,
  label: name,
}));

export function AvailabilityField({ value, error, onChange }) {
  const [editedWeekday, setEditedWeekday] = useState(null);

  function openDay(weekday) {
    Keyboard.dismiss();
    setEditedWeekday(weekday);
  }

  function copyToEveryDay() {
    onChange(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, value[editedWeekday]])));
    setEditedWeekday(null);
  }

  return (
    <>
      <Field label="When can drivers park?" error={error}>
        <ChipGroup
          label="Weekly hours"
          options={PRESET_OPTIONS}
          value={findPresetName(value)}
          onChange={(name) => onChange(AVAILABILITY_PRESETS[name])}
        />
      </Field>
      <RowCard>
        {WEEKDAYS.map((weekday) => (
          <ListRow
            key={weekday}
            title={WEEKDAY_NAMES[weekday]}
            subtitle={formatDayWindows(value[weekday])}
            onPress={() => openDay(weekday)}
          />
        ))}
      </RowCard>
      {editedWeekday && (
        <DayHoursSheet
          title={WEEKDAY_NAMES[editedWeekday]}
          windows={value[editedWeekday]}
          onChange={(windows) => onChange({ ...value, [editedWeekday]: windows })}
          onCopyToEveryDay={copyToEveryDay}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </>
  );
}
