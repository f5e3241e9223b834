import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { HaloIcon } from '../content/HaloIcon.js';
import { Button } from '../controls/Button.js';
import { useIsShortScreen } from '../layout/useIsShortScreen.js';

const COMPACT_ICON_SIZE = 60;

/** An empty, error or result state: what happened, and the one thing to do next. */
export function StateMessage({ icon, title, message, actionLabel, onAction }) {
  const isCompact = useIsShortScreen();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <HaloIcon name={icon} size={isCompact ? COMPACT_ICON_SIZE : undefined} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    padding: spacing.gutter,
  },
  compactContainer: { gap: spacing.small, paddingVertical: spacing.tiny },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.tiny },
});
