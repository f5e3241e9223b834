import { Text } from 'react-native';
import { FONT_SCALE_LIMIT, typography } from '../../theme.js';

/** @param {string} [props.variant] A key of the theme's `typography`. */
export function AppText({ variant = 'body', color, isCentered, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT}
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
