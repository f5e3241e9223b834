import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { HaloIcon } from '../content/HaloIcon.js';
import { Button } from '../controls/Button.js';

/** Without `cancelLabel` the dialog has one button. `illustration` is an element that replaces `icon`. */
export function ConfirmDialog({
  icon,
  illustration,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // During a fade-out, iOS can refuse to present the next dialog, the camera or the browser.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={() => onAnswer(false)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centered}>
        <View style={styles.dialog}>
          {icon ? <HaloIcon name={icon} /> : illustration}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText isCentered>{message}</AppText>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            {cancelLabel && (
              <Button
                label={cancelLabel}
                variant={isDestructive ? 'primary' : 'text'}
                onPress={() => onAnswer(false)}
              />
            )}
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 60,
  },
  dialog: {
    gap: spacing.medium,
    padding: spacing.gutter,
    paddingTop: spacing.section,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  actions: { gap: spacing.tiny, marginTop: spacing.small },
});
