import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';
import { ManeuverIcon } from './ManeuverIcon.js';

const TEXT_PROPS = { color: colors.onPrimary, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

/** Shows a `maneuver` in large type, or a status with an `icon`. */
export function TurnBanner({ maneuver, icon, headline, instruction, followingStep }) {
  const isShortScreen = useIsShortScreen();
  const maneuverVariant = isShortScreen ? 'button' : 'title';
  return (
    <View accessible>
      <View style={[styles.banner, isShortScreen && styles.shortBanner]}>
        {maneuver ? (
          <ManeuverIcon maneuver={maneuver} size={isShortScreen ? 40 : 56} />
        ) : (
          <Icon name={icon} size={40} color={colors.onPrimary} />
        )}
        <View style={styles.text}>
          <AppText {...TEXT_PROPS} variant={maneuver ? 'display' : 'title'}>
            {headline}
          </AppText>
          <AppText
            {...TEXT_PROPS}
            variant={maneuver ? maneuverVariant : 'body'}
            numberOfLines={isShortScreen ? 2 : 3}
          >
            {instruction}
          </AppText>
        </View>
      </View>
      {followingStep && (
        <View style={styles.followingStep}>
          <AppText {...TEXT_PROPS} variant="strong">
            Then
          </AppText>
          <ManeuverIcon maneuver={followingStep.maneuver} size={20} />
          <AppText {...TEXT_PROPS} numberOfLines={1} style={styles.text}>
            {followingStep.instruction}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.large,
    minHeight: 88,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
    backgroundColor: colors.primary,
  },
  shortBanner: {
    gap: spacing.medium,
    minHeight: 64,
    paddingHorizontal: spacing.large,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  followingStep: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 6,
    backgroundColor: colors.wordmark,
  },
});
