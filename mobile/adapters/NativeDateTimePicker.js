import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../components/controls/Button.js';
import { colors } from '../theme.js';
import { formatLocalDate, formatWallClockTime, readDeviceClock } from '../utils/localTime.js';

const MINUTE_INTERVAL = 5;

// The native pickers take a Date in the device's zone. Noon, and a time on this fixed day, exist in
// every zone, whereas a time on the chosen day can fall in a clock change.
const MODES = {
  date: {
    icon: 'calendar-outline',
    toDate: (date) => new Date(`${date}T12:00:00`),
    formatValue: formatLocalDate,
  },
  time: {
    icon: 'time-outline',
    toDate: (time) => new Date(`2026-01-15T${time}:00`),
    formatValue: formatWallClockTime,
  },
};

/**
 * A field that opens the platform's picker.
 *
 * @param {'date' | 'time'} props.mode Values are `YYYY-MM-DD` or `HH:mm`, in no time zone.
 */
export function NativeDateTimePicker({ mode, label, value, minimumDate, maximumDate, onChange }) {
  const { icon, toDate, formatValue } = MODES[mode];
  const pickerProps = {
    mode,
    value: toDate(value),
    minimumDate: minimumDate && new Date(`${minimumDate}T01:00:00`),
    maximumDate: maximumDate && new Date(`${maximumDate}T23:00:00`),
    minuteInterval: MINUTE_INTERVAL,
    onValueChange: (event, date) => onChange(readDeviceClock(date)[mode]),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        icon={icon}
        label={formatValue(value)}
        accessibilityLabel={`${label}, ${formatValue(value)}`}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="light"
      accentColor={colors.primary}
    />
  );
}
