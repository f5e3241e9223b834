import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme.js';

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = colors.primary }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
