import { StyleSheet } from 'react-native';
// Inside a sheet on Android, React Native's ScrollView loses its swipe to the sheet's pan gesture.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { ChipGroup } from './ChipGroup.js';

/** `title` and a `ChipGroup` on one line, which scrolls horizontally. */
export function ChipStrip({ title, style, ...groupProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
    >
      <AppText variant="label">{title}</AppText>
      <ChipGroup {...groupProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.medium, paddingHorizontal: spacing.gutter },
});
