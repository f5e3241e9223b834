import { calculateLevelThreshold } from '@curbloop/domain/points.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import { formatXp } from '../../utils/community/achievementLabels.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { ProgressBar } from '../content/ProgressBar.js';
import { Card } from '../layout/Card.js';

/** @param {{ label: string, value: string, icon?: string }[]} props.statistics */
export function LevelCard({ level, xp, statistics }) {
  const levelXp = calculateLevelThreshold(level);
  const nextLevelXp = calculateLevelThreshold(level + 1);
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="title">Level {level}</AppText>
        <AppText variant="secondary">
          {formatXp(nextLevelXp - xp)} to level {level + 1}
        </AppText>
      </View>
      <ProgressBar
        label={`Progress to level ${level + 1}`}
        value={xp - levelXp}
        max={nextLevelXp - levelXp}
      />
      <View style={styles.strip}>
        {statistics.map(({ label, value, icon }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.statistic}>
            <View style={styles.value}>
              {icon && <Icon name={icon} size={16} />}
              <AppText variant="title" color={colors.primary}>
                {value}
              </AppText>
            </View>
            <AppText variant="caption">{label}</AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.medium,
  },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.small,
    marginTop: spacing.tiny,
    padding: spacing.medium,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  statistic: { flexGrow: 1, alignItems: 'center', gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
