import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme.js';
import { Icon } from './Icon.js';

export function HaloIcon({ name }) {
  return (
    <View style={styles.outerCircle}>
      <View style={styles.innerCircle}>
        <Icon name={name} size={34} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerCircle: {
    alignSelf: 'center',
    padding: 14,
    borderRadius: 48,
    backgroundColor: colors.primaryFaint,
  },
  innerCircle: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 34,
    backgroundColor: colors.primaryLight,
  },
});
