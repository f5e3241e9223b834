import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme.js';

// Strokes on a 48-unit square. A left maneuver is the mirror image of the right one.
const PATHS = {
  straight: 'M24 42V7M13 18L24 7l11 11',
  slight_right: 'M17 42V29q0-4 3-7L34 8M20 8h14v14',
  right: 'M11 42V26q0-8 8-8h21M30 8l10 10-10 10',
  sharp_right: 'M12 42V12q0-7 6-2l21 22M39 18v14H25',
  uturn_right: 'M10 42V18a11 11 0 0 1 22 0v19M23 29l9 9 9-9',
  keep_right: 'M22 42V30q0-4 3-7L39 8M26 8h13v13M8 13l7 7',
  merge: 'M11 42q13-8 13-20V7M37 42q-13-8-13-20M14 17L24 7l10 10',
  roundabout_enter: 'M20 44v-8a9 9 0 1 1 .1 0M27 20L40 7M29 6h12v12',
  roundabout_exit: 'M16 44v-8a10 10 0 0 0 9-14L40 7M29 6h12v12',
  ferry: 'M7 24h34l-6 11H13zM15 24V14h18v10M24 14V7M7 43h34',
  arrive: 'M12 43V7h26l-6 9 6 9H12',
};

/** @param {string} props.maneuver One of `MANEUVERS` other than `depart`. */
export function ManeuverIcon({ maneuver, size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d={PATHS[maneuver.replace('left', 'right')]}
        transform={maneuver.endsWith('left') ? 'matrix(-1 0 0 1 48 0)' : 'matrix(1 0 0 1 0 0)'}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
