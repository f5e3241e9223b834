import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '../native/device.js';

/** Chooses `value`, as `YYYY-MM-DD` or `HH:mm`, in the native picker that has `label`. */
export async function pickDateTime(label, value) {
  const timestamp = Date.parse(value.includes(':') ? `2026-01-15T${value}` : `${value}T12:00`);
  const field = await screen.findByLabelText(new RegExp(`^${label}(,|$)`));
  if (Platform.OS === 'android') {
    fireEvent.press(field);
    device.events.emit('pickerResult', { action: 'dateSetAction', timestamp });
  } else {
    fireEvent(field, 'change', { nativeEvent: { timestamp } });
  }
}
