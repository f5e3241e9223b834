import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import { Hairline } from './Rows.js';

/** One row of a virtualized list whose rows together look like a `RowCard`. */
export function CardCell({ isFirst, isLast, style, children }) {
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
      {!isLast && <Hairline />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.large, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
