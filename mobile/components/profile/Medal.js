import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon } from 'react-native-svg';
import { colors } from '../../theme.js';
import { AppText } from '../content/AppText.js';
import { Icon } from '../content/Icon.js';

const ROSETTE_VERTEX_COUNT = 32;
const ROSETTE_POINTS = Array.from({ length: ROSETTE_VERTEX_COUNT }, (element, index) => {
  const radius = index % 2 === 0 ? 47 : 42;
  const angle = (2 * Math.PI * index) / ROSETTE_VERTEX_COUNT;
  return `${(radius * Math.cos(angle)).toFixed(2)},${(radius * Math.sin(angle)).toFixed(2)}`;
}).join(' ');

const RING_RADIUS = 42;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const GLYPH_SCALE = 0.4;

function MedalFrame({ size, shapes, children }) {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {shapes}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.glyph]}>{children}</View>
    </View>
  );
}

function Rosette() {
  return (
    <>
      <Polygon
        points={ROSETTE_POINTS}
        fill={colors.yellow}
        stroke={colors.yellow}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle r={36} fill={colors.primary} stroke={colors.card} strokeWidth={2.5} />
    </>
  );
}

function ProgressRing({ fraction }) {
  return (
    <>
      <Circle r={RING_RADIUS} fill={colors.background} stroke={colors.hairline} strokeWidth={6} />
      {fraction > 0 && (
        <Circle
          r={RING_RADIUS}
          fill="none"
          stroke={colors.primary}
          strokeWidth={6}
          strokeLinecap="round"
          strokeDasharray={[fraction * RING_LENGTH, RING_LENGTH]}
          transform="rotate(-90)"
        />
      )}
    </>
  );
}

export function BadgeMedal({ badge: { icon, progress, target, unlockedAt }, size }) {
  return (
    <MedalFrame
      size={size}
      shapes={unlockedAt ? <Rosette /> : <ProgressRing fraction={progress / target} />}
    >
      <Icon
        name={icon}
        size={size * GLYPH_SCALE}
        color={unlockedAt ? colors.onPrimary : colors.secondary}
      />
    </MedalFrame>
  );
}

export function LevelMedal({ level, size }) {
  return (
    <MedalFrame size={size} shapes={<Rosette />}>
      <AppText
        variant="display"
        color={colors.onPrimary}
        allowFontScaling={false}
        style={{ fontSize: size * GLYPH_SCALE }}
      >
        {level}
      </AppText>
    </MedalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  glyph: { alignItems: 'center', justifyContent: 'center' },
});
