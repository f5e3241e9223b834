import { Text } from 'react-native';
import { typography } from '../../theme.js';

/** @param {string} [props.variant] A key of the theme's `typography`. */
export function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        color && { color },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
