import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';

export function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();
  const backgroundColor = isError ? colors.destructive : colors.wordmark;
  return (
    <Animated.View
      entering={FadeInUp}
      style={[styles.toast, { top: insets.top + sizes.header + spacing.tiny, backgroundColor }]}
    >
      <Icon
        name={isError ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        color={colors.onPrimary}
      />
      <AppText variant="strong" color={colors.onPrimary} style={styles.message}>
        {message}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.medium,
    right: spacing.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    padding: spacing.large,
    // The border separates the toast from the turn banner, which is also dark.
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radii.card,
    pointerEvents: 'none',
    ...shadows.floating,
  },
  message: { flex: 1 },
});
