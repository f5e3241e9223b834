import { StyleSheet } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, sizes } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';

/** An icon above a short caption. */
export function MapAction({ label, accessibilityLabel = label, icon, disabled, onPress, style }) {
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, style]}
    >
      <Icon name={icon} size={20} color={disabled ? colors.primaryDisabled : colors.primary} />
      <AppText
        variant={disabled ? 'caption' : 'tag'}
        color={disabled ? colors.secondary : colors.primary}
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'center', justifyContent: 'center', gap: 1, minHeight: sizes.button },
});
