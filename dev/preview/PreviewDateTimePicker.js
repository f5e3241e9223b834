export function PreviewDateTimePicker() {
  return null;
}
