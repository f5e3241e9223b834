import { StyleSheet, View } from 'react-native';
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  radii,
  shadows,
  sizes,
  spacing,
  withAlpha,
} from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from '../controls/Touchable.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';

const TEXT_PROPS = { color: colors.onPrimary, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

/** A status that floats over the map, with one action. */
export function Banner({ icon, title, message, actionLabel, onAction }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={styles.banner}>
      {!isShortScreen && <Icon name={icon} color={colors.onPrimary} />}
      <View accessible style={styles.text}>
        <AppText {...TEXT_PROPS} variant="strong">
          {title}
        </AppText>
        <AppText {...TEXT_PROPS} variant="caption">
          {message}
        </AppText>
      </View>
      <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
        <AppText {...TEXT_PROPS} variant="label">
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.small,
    paddingLeft: spacing.large,
    borderRadius: radii.card,
    backgroundColor: withAlpha(colors.primary, 0.95),
    ...shadows.floating,
  },
  text: { flex: 1, gap: 2 },
  action: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.large,
    borderRadius: radii.control,
    backgroundColor: withAlpha(colors.onPrimary, 0.16),
  },
});
