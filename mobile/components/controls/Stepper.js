import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { IconButton } from './IconButton.js';

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="remove-outline"
        label={`Decrease ${label.toLowerCase()}`}
        variant="filled"
        disabled={value - step < min}
        onPress={() => onChange(value - step)}
      />
      <AppText variant="button" isCentered aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add-outline"
        label={`Increase ${label.toLowerCase()}`}
        variant="filled"
        disabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  label: { flex: 1 },
  value: { minWidth: 84 },
});
