import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, spacing } from '../../theme.js';
import { formatXp } from '../../utils/community/achievementLabels.js';
import { formatNumber } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';

export const OWN_RANK_BAR_HEIGHT = 58;

const TEXT_PROPS = {
  color: colors.onPrimary,
  numberOfLines: 1,
  maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
};

export function OwnRankBar({ entry, xpToNextRank, style }) {
  const rank = formatNumber(entry.rank);
  const goal =
    xpToNextRank === null ? "You're in the lead" : `${formatXp(xpToNextRank)} to move up`;
  return (
    <View
      accessible
      aria-label={`Your rank: ${rank}, ${formatXp(entry.xp)}. ${goal}`}
      style={[styles.bar, style]}
    >
      <AppText {...TEXT_PROPS} variant="title" color={colors.yellow}>
        #{rank}
      </AppText>
      <View style={styles.text}>
        <AppText {...TEXT_PROPS} variant="strong">
          You
        </AppText>
        <AppText {...TEXT_PROPS} variant="caption">
          {goal}
        </AppText>
      </View>
      <AppText {...TEXT_PROPS} variant="strong">
        {formatXp(entry.xp)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    height: OWN_RANK_BAR_HEIGHT,
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.wordmark,
    ...shadows.floating,
  },
  text: { flex: 1, gap: 2 },
});
