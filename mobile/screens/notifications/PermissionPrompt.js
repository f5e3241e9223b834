import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/content/AppText.js';
import { Button } from '../../components/controls/Button.js';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission.js';
import { radii, spacing, tones } from '../../theme.js';

/** Renders nothing while system notifications are allowed. */
export function PermissionPrompt({ style }) {
  const { permission, enableNotifications } = useNotificationPermission();
  if (!permission || permission === 'granted') return null;

  return (
    <View style={[styles.prompt, style]}>
      <AppText variant="strong">Alerts are off on this phone</AppText>
      <AppText variant="secondary">
        The bell still counts what is new, but you get no sounds or reminders.
      </AppText>
      <Button
        label={permission === 'blocked' ? 'Open phone settings' : 'Turn on alerts'}
        variant="secondary"
        onPress={enableNotifications}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    gap: spacing.tiny,
    padding: spacing.large,
    borderRadius: radii.card,
    backgroundColor: tones.warning.backgroundColor,
  },
  button: { marginTop: spacing.small },
});
