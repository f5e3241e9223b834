import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { Chip } from './Chip.js';

/** @param {{ value: unknown, label: string, icon?: string }[]} props.options One can be selected. */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
