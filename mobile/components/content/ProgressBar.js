import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';

export function ProgressBar({ label, value, max }) {
  const percent = Math.floor((100 * value) / max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.primaryLight },
  fill: { height: '100%', borderRadius: 4, backgroundColor: colors.primary },
});
