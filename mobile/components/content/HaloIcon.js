import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Icon } from './Icon.js';

export function HaloIcon({ name, size = 96 }) {
  const innerSize = Math.round(size * 0.7);
  return (
    <View style={[styles.circle, styles.outerCircle, { width: size, height: size }]}>
      <View style={[styles.circle, styles.innerCircle, { width: innerSize, height: innerSize }]}>
        <Icon name={name} size={Math.round(innerSize / 2)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
  outerCircle: { alignSelf: 'center', backgroundColor: colors.primaryFaint },
  innerCircle: { backgroundColor: colors.primaryLight },
});
