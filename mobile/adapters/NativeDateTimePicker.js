export function NativeDateTimePicker() {
  return null;
}
