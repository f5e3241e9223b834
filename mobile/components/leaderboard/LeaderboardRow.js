import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { describeLeaderboardEntry, formatXp } from '../../utils/community/achievementLabels.js';
import { AppText } from '../content/AppText.js';
import { Avatar } from '../profile/Avatar.js';

export function LeaderboardRow({ entry }) {
  return (
    <View accessible aria-label={describeLeaderboardEntry(entry)} style={styles.row}>
      <AppText variant="label" color={colors.secondary} isCentered style={styles.rank}>
        {entry.rank}
      </AppText>
      <Avatar name={entry.displayName} size={40} isOwn={entry.isOwn} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={1}>
          {entry.displayName}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="secondary">Level {entry.level}</AppText>
          <AppText variant="label" color={colors.primary}>
            {formatXp(entry.xp)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.medium,
  },
  rank: { minWidth: 30, fontVariant: ['tabular-nums'] },
  text: { flex: 1, gap: 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
