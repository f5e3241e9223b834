import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, shadows, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';
import { Touchable } from './Touchable.js';

const LABEL_COLORS = {
  primary: { enabled: colors.onPrimary, disabled: colors.wordmark },
  secondary: { enabled: colors.primary, disabled: colors.secondary },
  text: { enabled: colors.primary, disabled: colors.secondary },
  destructive: { enabled: colors.destructive, disabled: colors.secondary },
};

/** @param {'primary' | 'secondary' | 'text' | 'destructive'} [props.variant] */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  onPress,
  style,
}) {
  const color = LABEL_COLORS[variant][disabled ? 'disabled' : 'enabled'];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, disabled ? disabledStyles[variant] : enabledStyles[variant], style]}
    >
      <View style={[styles.content, isLoading && styles.loadingContent]}>
        {icon && <Icon name={icon} size={20} color={color} />}
        <AppText variant="button" color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={color} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.small,
    borderRadius: sizes.button / 2,
  },
  content: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  // The content keeps its size under the spinner, so that a row of buttons does not reflow.
  loadingContent: { opacity: 0 },
  label: { flexShrink: 1 },
});

const enabledStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primary, ...shadows.button },
  secondary: { borderWidth: 1, borderColor: colors.primary, backgroundColor: colors.card },
});

const disabledStyles = StyleSheet.create({
  primary: { backgroundColor: colors.primaryDisabled },
  secondary: { borderWidth: 1, borderColor: colors.primaryDisabled, backgroundColor: colors.card },
});
