import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, radii, tones } from '../../theme.js';

const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

function Car({ x, y, angle = 0, color }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Rect x={-29} y={-14} width={58} height={28} rx={10} fill={color} />
      <Path
        d="M7 -10l9 -1q4 11 0 22l-9 -1zM-14 -10l-7 0q-2 10 0 20l7 0z"
        fill={colors.card}
        opacity={0.8}
      />
    </G>
  );
}

function Pin({ x, y, color, glyphPath }) {
  return (
    <G transform={`translate(${x} ${y - 32})`}>
      <Path d="M-9 18L0 32L9 18z" fill={colors.card} />
      <Circle r={22} fill={color} stroke={colors.card} strokeWidth={4} />
      <Path {...STROKE} d={glyphPath} stroke={colors.card} strokeWidth={3} />
    </G>
  );
}

function Tree({ x, y }) {
  return <Circle cx={x} cy={y} r={15} fill={colors.green} opacity={0.35} />;
}

const SCENES = {
  reports: (
    <>
      <Rect
        x={126}
        y={99}
        width={68}
        height={34}
        rx={9}
        fill={tones.success.backgroundColor}
        stroke={colors.green}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Car x={70} y={162} color={colors.primary} />
      <Pin x={160} y={114} color={colors.green} glyphPath="M-9 0l6 7l12 -13" />
    </>
  ),
  offers: (
    <>
      <Path
        {...STROKE}
        d="M88 162q40 0 54 -40"
        stroke={colors.primary}
        strokeWidth={4}
        strokeDasharray="1 9"
      />
      <Car x={184} y={136} angle={32} color={colors.yellow} />
      <Car x={52} y={162} color={colors.primary} />
      <Pin x={146} y={112} color={colors.primary} glyphPath="M-9 -5h18l-5 -5M9 5h-18l5 5" />
    </>
  ),
  rentals: (
    <>
      <Rect x={137} y={8} width={46} height={90} rx={6} fill={colors.hairline} />
      <Car x={160} y={122} angle={-90} color={colors.primary} />
      <Pin x={160} y={74} color={colors.primary} glyphPath="M-10 0l10 -10l10 10M-7 -1v10h14v-10" />
    </>
  ),
};

/** A street seen from above. `scene` is `reports`, `offers` or `rentals`. */
export function StreetScene({ scene }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 320 220">
        <Rect x={46} y={16} width={80} height={52} rx={8} fill={colors.pinBorder} />
        <Rect x={196} y={16} width={74} height={52} rx={8} fill={colors.pinBorder} />
        <Path
          {...STROKE}
          d="M50 20l18 22l-18 22M68 42h36M122 20l-18 22l18 22M200 42h66"
          stroke={colors.card}
          strokeWidth={2}
        />
        <Tree x={22} y={52} />
        <Tree x={295} y={34} />
        <Rect y={80} width={320} height={14} fill={colors.card} />
        <Rect y={94} width={320} height={126} fill={colors.hairline} />
        <Path d="M0 190h320" stroke={colors.card} strokeWidth={3} strokeDasharray="18 14" />
        <Car x={14} y={116} color={colors.primaryDisabled} />
        <Car x={86} y={116} color={colors.wordmark} />
        <Car x={256} y={116} color={colors.primaryDisabled} />
        {SCENES[scene]}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 320 / 220,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryFaint,
  },
});
