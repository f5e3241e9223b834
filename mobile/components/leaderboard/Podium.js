import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, spacing, withAlpha } from '../../theme.js';
import { describeLeaderboardEntry, formatXp } from '../../utils/community/achievementLabels.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Avatar } from '../profile/Avatar.js';

export const PODIUM_SIZE = 3;

// By rank rather than by position, so that tied users stand equally high.
const STEP_HEIGHTS = { 1: 64, 2: 46, 3: 34 };
const TEXT_PROPS = {
  color: colors.onPrimary,
  isCentered: true,
  maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT,
};

function PodiumColumn({ entry }) {
  if (!entry) return <View style={styles.column} />;

  const isLeader = entry.rank === 1;
  return (
    <View accessible aria-label={describeLeaderboardEntry(entry)} style={styles.column}>
      {isLeader && <Icon name="trophy" size={20} color={colors.yellow} />}
      <Avatar
        name={entry.displayName}
        size={isLeader ? 64 : 52}
        isOwn={entry.isOwn}
        style={[styles.avatar, isLeader && styles.leaderAvatar]}
      />
      <AppText {...TEXT_PROPS} variant="tag" numberOfLines={2}>
        {entry.displayName}
      </AppText>
      <AppText {...TEXT_PROPS} variant="caption">
        {formatXp(entry.xp)}
      </AppText>
      <View style={[styles.step, { height: STEP_HEIGHTS[entry.rank] }]}>
        <AppText {...TEXT_PROPS} variant="title">
          {entry.rank}
        </AppText>
      </View>
    </View>
  );
}

export function Podium({ entries: [first, second, third] }) {
  return (
    <LinearGradient colors={[colors.primary, colors.wordmark]} style={styles.podium}>
      <PodiumColumn entry={second} />
      <PodiumColumn entry={first} />
      <PodiumColumn entry={third} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.tiny,
    paddingTop: spacing.large,
    paddingHorizontal: spacing.large,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  column: { flex: 1, alignItems: 'center', gap: spacing.tiny },
  avatar: { borderWidth: 2, borderColor: colors.pinBorder },
  leaderAvatar: { borderWidth: 3, borderColor: colors.yellow },
  step: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginTop: spacing.tiny,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: withAlpha(colors.onPrimary, 0.14),
  },
});
