import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useSheetRegistration } from '../../context/SheetContext.js';
import { colors, radii, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { IconButton } from '../controls/IconButton.js';

// A screen reader would stop at the library's own backdrop, background and handle.
function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.3}
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. `onClose` asks the parent to unmount it: on a
 * swipe, a tap outside, the back button, or when its screen loses focus.
 */
export function Sheet({ title, onClose, children }) {
  const { backHandler } = useAdapters();
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isScreenFocused = useIsFocused();

  useSheetRegistration();

  useEffect(() => {
    const modal = modalRef.current;
    modal.present();
    // Without this, a modal that is unmounted before its opening animation stays on screen.
    return () => modal.dismiss();
  }, []);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  useEffect(() => {
    if (!isScreenFocused) onClose();
  }, [isScreenFocused, onClose]);

  useEffect(() => {
    const subscription = backHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [backHandler, onClose]);

  // The modal also reports the end of the animation that follows an unmount. By then the parent
  // may show another sheet, which `onClose` would close.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default makes the sheet one accessibility element, which hides its controls on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      maxDynamicContentSize={height - insets.top - spacing.gutter}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={() => onClose()}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close-outline" label="Close" variant="filled" onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { alignItems: 'center', padding: 10 },
  handleBar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.primaryDisabled },
  content: { gap: spacing.medium, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  title: { flex: 1 },
});
