import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, radii, spacing, withAlpha } from '../../theme.js';
import { formatNumber } from '../../utils/format.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';

/** @param {string[]} props.holds One sentence for each amount that is held. */
export function BalanceCard({ points, caption, holds }) {
  return (
    <LinearGradient colors={[colors.primary, colors.wordmark]} style={styles.card}>
      <View style={styles.watermark}>
        <Icon name="sparkles" size={120} color={withAlpha(colors.onPrimary, 0.08)} />
      </View>
      <View accessible>
        <AppText variant="section" color={colors.pinBorder}>
          Your points
        </AppText>
        <AppText
          variant="display"
          color={colors.onPrimary}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.balance}
        >
          {formatNumber(points)}
        </AppText>
        <AppText variant="secondary" color={colors.onPrimary}>
          {caption}
        </AppText>
      </View>
      {holds.map((hold) => (
        <View key={hold} style={styles.hold}>
          <Icon name="lock-closed-outline" size={16} color={colors.yellow} />
          <AppText variant="secondary" color={colors.onPrimary} style={styles.holdText}>
            {hold}
          </AppText>
        </View>
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.medium,
    padding: spacing.gutter,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  watermark: { position: 'absolute', top: spacing.tiny, right: spacing.tiny },
  balance: { fontSize: 46 },
  hold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderRadius: radii.photo,
    backgroundColor: withAlpha(colors.onPrimary, 0.12),
  },
  holdText: { flex: 1 },
});
