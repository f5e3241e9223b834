import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import { Button } from './Button.js';

/** Two buttons side by side, or stacked when large text needs the room. Each prop is a `Button`'s. */
export function ButtonPair({ first, second }) {
  return (
    <View style={styles.row}>
      <Button {...first} style={styles.button} />
      <Button {...second} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  button: { flexGrow: 1, minWidth: '45%' },
});
