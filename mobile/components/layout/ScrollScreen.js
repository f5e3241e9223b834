import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme.js';

/**
 * The body of a stack screen. `footer` stays above the keyboard and the home indicator, and scrolls
 * if large text makes it taller than half of the window.
 */
export function ScrollScreen({ footer, children }) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.section}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          !footer && { paddingBottom: insets.bottom + spacing.gutter },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            scrollsToTop={false}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { maxHeight: windowHeight / 2 }]}
            contentContainerStyle={[
              styles.footerContent,
              { paddingBottom: insets.bottom + spacing.medium },
            ]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1, gap: spacing.large, padding: spacing.gutter },
  footerContent: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.medium,
  },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
});
