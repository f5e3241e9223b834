import { calculateLevelThreshold } from '@curbloop/domain/points.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInLeft, ZoomIn } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../components/content/AppText.js';
import { Touchable } from '../../components/controls/Touchable.js';
import { BadgeMedal, LevelMedal } from '../../components/profile/Medal.js';
import { useDialog } from '../../context/DialogContext.js';
import { useNewAchievement } from '../../hooks/profile/useNewAchievement.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, shadows, sizes, spacing } from '../../theme.js';
import { formatXp } from '../../utils/community/achievementLabels.js';

const DISPLAY_DURATION_MS = 10 * SECOND_MS;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

function describeAchievement({ badge, level }) {
  if (badge) {
    return { kind: 'New badge', name: badge.name, message: `You did it! ${badge.description}.` };
  }
  return {
    kind: 'Level up',
    name: `Level ${level}`,
    message: `Thanks for helping other drivers. Level ${level + 1} starts at ${formatXp(calculateLevelThreshold(level + 1))}.`,
  };
}

function AchievementMedal({ achievement: { badge, level }, size }) {
  return (
    <Animated.View entering={ZoomIn.delay(150)}>
      {badge ? <BadgeMedal badge={badge} size={size} /> : <LevelMedal level={level} size={size} />}
    </Animated.View>
  );
}

function Announcement({ achievement }) {
  const showDialog = useDialog();
  const markSeen = useLatestCallback(achievement.markSeen);
  const { kind, name, message } = describeAchievement(achievement);
  const title = `${kind}: ${name}`;

  useEffect(() => {
    const timeoutId = setTimeout(markSeen, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [markSeen]);

  function showDetails() {
    const illustration = <AchievementMedal achievement={achievement} size={128} />;
    showDialog({ illustration, title, message, confirmLabel: 'Nice!' });
    markSeen();
  }

  return (
    <Animated.View entering={FadeInLeft} style={styles.slot}>
      <Touchable label={title} aria-live="polite" onPress={showDetails} style={styles.pill}>
        <AchievementMedal achievement={achievement} size={36} />
        <View style={styles.text}>
          <AppText {...TEXT_PROPS} variant="caption" color={colors.yellow}>
            {kind}
          </AppText>
          <AppText {...TEXT_PROPS} variant="label" color={colors.onPrimary}>
            {name}
          </AppText>
        </View>
      </Touchable>
    </Animated.View>
  );
}

/**
 * Briefly replaces `children`, the tab header's brand, with a new level or badge. There it covers no
 * control, and it waits while a stack screen such as guidance or a handoff is open.
 */
export function AchievementPill({ children }) {
  const isFocused = useIsFocused();
  const achievement = useNewAchievement();
  if (!achievement || !isFocused) return children;
  return <Announcement key={achievement.key} achievement={achievement} />;
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'flex-start' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.tiny,
    paddingRight: spacing.large,
    borderRadius: radii.control,
    backgroundColor: colors.wordmark,
    ...shadows.button,
  },
  text: { flexShrink: 1 },
});
