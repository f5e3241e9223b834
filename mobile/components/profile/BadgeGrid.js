import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../context/DialogContext.js';
import { BAR_FONT_SCALE_LIMIT, spacing } from '../../theme.js';
import { describeBadgeStatus } from '../../utils/community/achievementLabels.js';
import { AppText } from '../content/AppText.js';
import { Touchable } from '../controls/Touchable.js';
import { BadgeMedal } from './Medal.js';

const TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: BAR_FONT_SCALE_LIMIT };

export function BadgeGrid({ badges }) {
  const showDialog = useDialog();

  function showBadge(badge) {
    showDialog({
      illustration: <BadgeMedal badge={badge} size={112} />,
      title: badge.name,
      message: `${badge.description}.\n${describeBadgeStatus(badge)}`,
      confirmLabel: 'Done',
    });
  }

  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <Touchable
          key={badge.badgeKey}
          label={`${badge.name} badge, ${describeBadgeStatus(badge)}`}
          onPress={() => showBadge(badge)}
          style={styles.cell}
        >
          <BadgeMedal badge={badge} size={64} />
          <AppText {...TEXT_PROPS} variant="tag">
            {badge.name}
          </AppText>
          <AppText {...TEXT_PROPS} variant="caption">
            {badge.unlockedAt ? 'Unlocked' : describeBadgeStatus(badge)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '33.3%', gap: spacing.tiny, paddingVertical: spacing.medium },
});
