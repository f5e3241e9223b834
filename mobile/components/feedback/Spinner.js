import { ActivityIndicator } from 'react-native';
import { colors } from '../../theme.js';

export function Spinner({ label, size, style }) {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      size={size}
      color={colors.primary}
      style={style}
    />
  );
}
