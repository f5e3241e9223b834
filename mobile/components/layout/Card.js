import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme.js';
import { Rows } from './Rows.js';

export function Card({ style, children }) {
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of `ListRow`s or `DetailRow`s. */
export function RowCard({ children }) {
  return (
    <View style={styles.card}>
      <Rows>{children}</Rows>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.large,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  padded: { gap: spacing.medium, paddingVertical: spacing.large },
});
