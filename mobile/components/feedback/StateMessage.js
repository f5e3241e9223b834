import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { HaloIcon } from '../content/HaloIcon.js';
import { Button } from '../controls/Button.js';

/** An empty, error or result state: what happened, and the one thing to do next. */
export function StateMessage({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <HaloIcon name={icon} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" isCentered>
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
  action: { minWidth: 180, marginTop: spacing.small },
});
