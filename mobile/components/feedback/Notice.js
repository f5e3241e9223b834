import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../theme.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';

/** @param {string} [props.tone] A key of the theme's `tones`. */
export function Notice({ message, tone = 'info', icon = 'information-circle-outline' }) {
  const { color, backgroundColor } = tones[tone];
  return (
    <View accessible role="alert" aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="secondary" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error }) {
  const message = error ? getErrorMessage(error) : null;

  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message && <Notice tone="error" icon="alert-circle-outline" message={message} />;
}

/** Goes beside a button that is disabled while offline. `action` is a verb phrase, such as "pay". */
export function OfflineNotice({ action }) {
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      message={`You're offline. Reconnect to ${action}.`}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.small,
    padding: spacing.medium,
    borderRadius: radii.card,
  },
  message: { flex: 1, alignSelf: 'center' },
});
