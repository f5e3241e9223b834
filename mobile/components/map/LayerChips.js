import { ScrollView, StyleSheet } from 'react-native';
import { colors, shadows, spacing } from '../../theme.js';
import { Chip } from '../controls/Chip.js';

/** @param {Record<string, { label: string, icon: string }>} props.layers */
export function LayerChips({ layers, hiddenLayers, onChange }) {
  function toggleLayer(name) {
    onChange(
      hiddenLayers.includes(name)
        ? hiddenLayers.filter((layer) => layer !== name)
        : [...hiddenLayers, name],
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(layers).map(([name, { label, icon }]) => (
        <Chip
          key={name}
          role="checkbox"
          label={label}
          icon={icon}
          isSelected={!hiddenLayers.includes(name)}
          onPress={() => toggleLayer(name)}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  chips: { gap: spacing.small, paddingHorizontal: spacing.medium, paddingVertical: spacing.tiny },
  chip: { backgroundColor: colors.card, ...shadows.button },
});
