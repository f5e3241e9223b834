import { isFreeOption } from '@curbloop/domain/parking/options.js';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../theme.js';
import { describeOption } from '../../utils/parking/optionLabels.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';

/** What the option is, what it costs and how fresh it is. `rank` matches its marker. */
export function OptionSummary({ option, rank, isNext, nowMs }) {
  const { icon, tone, title, cost, evidence } = describeOption(option, nowMs);
  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { backgroundColor: tones[tone].backgroundColor }]}>
        <Icon name={icon} color={tones[tone].color} />
        {rank && (
          <View style={styles.rank}>
            <AppText variant="tag" color={colors.onPrimary} allowFontScaling={false}>
              {rank}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {isNext ? `Next: ${title}` : title}
        </AppText>
        <AppText variant="secondary">
          <AppText variant="label" color={isFreeOption(option) ? colors.green : colors.title}>
            {cost}
          </AppText>
          {` · ${evidence}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 20 },
  rank: {
    position: 'absolute',
    top: -6,
    left: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
});
