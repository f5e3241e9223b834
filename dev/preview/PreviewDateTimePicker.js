import { colors, radii, sizes } from '@curbloop/mobile/theme.js';

const TIME_STEP_SECONDS = 300;

const inputStyle = {
  height: sizes.touchTarget,
  padding: '0 10px',
  border: 0,
  borderRadius: radii.control,
  background: colors.input,
  color: colors.title,
  font: '600 14px system-ui, sans-serif',
};

export function PreviewDateTimePicker({ mode, label, value, minimumDate, maximumDate, onChange }) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      step={mode === 'time' ? TIME_STEP_SECONDS : undefined}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={inputStyle}
    />
  );
}
