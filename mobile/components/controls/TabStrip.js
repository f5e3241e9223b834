import { StyleSheet, View } from 'react-native';
import { BAR_FONT_SCALE_LIMIT, colors, sizes, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Touchable } from './Touchable.js';

/** Tabs of equal width under a stack screen's header. */
export function TabStrip({ labels, selectedIndex, onSelect }) {
  return (
    <View role="tablist" style={styles.strip}>
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="tab"
          label={label}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.tab, index === selectedIndex && styles.selectedTab]}
        >
          <AppText
            variant="label"
            color={index === selectedIndex ? colors.primary : colors.secondary}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: spacing.small,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  tab: { flex: 1, height: sizes.input, alignItems: 'center', justifyContent: 'center' },
  selectedTab: { paddingTop: 3, borderBottomWidth: 3, borderBottomColor: colors.primary },
});
