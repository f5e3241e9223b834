import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/content/AppText.js';
import { Icon } from '../components/content/Icon.js';
import { Logo } from '../components/content/Logo.js';
import { Touchable } from '../components/controls/Touchable.js';
import { FrostedBackground } from '../components/layout/FrostedBackground.js';
import { useCurrentUser } from '../hooks/account/useCurrentUser.js';
import { InboxButton } from '../screens/notifications/InboxButton.js';
import { AchievementPill } from '../screens/profile/AchievementPill.js';
import { BAR_FONT_SCALE_LIMIT, colors, radii, sizes, spacing, withAlpha } from '../theme.js';
import { formatCount, formatNumber } from '../utils/format.js';

export function TabHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { points } = useCurrentUser();

  return (
    <View style={{ paddingTop: insets.top }}>
      <FrostedBackground />
      <LinearGradient
        colors={[colors.primaryStrong, withAlpha(colors.primary, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.row}>
        <AchievementPill>
          <Logo size={38} />
          <AppText
            variant="wordmark"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.wordmark}
          >
            Curbloop
          </AppText>
        </AchievementPill>
        <Touchable
          label={`Balance: ${formatCount(points, 'point')}`}
          onPress={() => navigation.navigate('Wallet')}
          style={styles.balanceButton}
        >
          <View style={styles.balance}>
            <Icon name="sparkles-outline" size={16} color={colors.wordmark} />
            <AppText
              variant="strong"
              color={colors.wordmark}
              maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            >
              {formatNumber(points)}
            </AppText>
          </View>
        </Touchable>
        <InboxButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    height: sizes.header,
    paddingHorizontal: spacing.medium,
  },
  wordmark: { flex: 1, marginLeft: spacing.tiny },
  balanceButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: 34,
    paddingHorizontal: spacing.medium,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
