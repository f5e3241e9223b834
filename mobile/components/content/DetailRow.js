import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

export function DetailRow({ icon, label, value }) {
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} />
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: sizes.input,
    paddingVertical: spacing.small,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
