import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing } from '../../theme.js';
import { findPaintColor } from '../../utils/vehicles/paintColors.js';

const BODY_PATH =
  'M3 21v-6q0-3 4-4l6-7q1.5-2 5-2h12q3 0 5 2l7 7 7 1.5q4 1 4 4.5v4q0 2-2 2H5q-2 0-2-2z';
const WINDOWS_PATH = 'M12 11l4.5-5.5H23V11zM26 5.5h6l5.5 5.5H26z';
const WHEEL_CENTERS = [14, 42];

/** A car in its described colour. It is unpainted if `colour` names no known one. */
export function CarPicture({ colour = '' }) {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={50} height={27} viewBox="0 0 56 30">
        <Path d={BODY_PATH} fill={findPaintColor(colour) ?? 'none'} stroke={colors.title} />
        <Path d={WINDOWS_PATH} fill={colors.input} stroke={colors.title} strokeWidth={0.75} />
        {WHEEL_CENTERS.map((centerX) => (
          <Circle
            key={centerX}
            cx={centerX}
            cy={23}
            r={4}
            fill={colors.hairline}
            stroke={colors.title}
            strokeWidth={3.5}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 62,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.medium,
    backgroundColor: colors.input,
  },
});
