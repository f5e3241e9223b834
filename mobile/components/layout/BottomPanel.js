import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme.js';

/** The panel under a screen's map. `children` scroll when they do not fit; `footer` stays in view. */
export function BottomPanel({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const topBorder = { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline };

const styles = StyleSheet.create({
  panel: { ...topBorder, flexShrink: 1, maxHeight: '72%', backgroundColor: colors.card },
  content: {
    gap: spacing.medium,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.medium,
  },
  footer: {
    ...topBorder,
    gap: spacing.tiny,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
});
