import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import { AppText } from '../content/AppText.js';

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error && (
        <AppText role="alert" variant="secondary" color={colors.destructive}>
          {error}
        </AppText>
      )}
      {hint && !error && <AppText variant="caption">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.small } });
