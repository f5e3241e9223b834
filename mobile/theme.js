export function withAlpha(hexColor, alpha) {
  return (
    hexColor +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

const primary = '#512da8';
const black = '#000000';

export const colors = {
  primary,
  primaryFaint: withAlpha(primary, 0.08),
  primaryLight: withAlpha(primary, 0.12),
  primaryMedium: withAlpha(primary, 0.25),
  primaryStrong: withAlpha(primary, 0.5),
  primaryDisabled: '#c7bfe0',
  onPrimary: '#ffffff',
  wordmark: '#2f276a',
  pinBorder: '#d1c4e9',
  green: '#2e7d32',
  yellow: '#fbbf24',
  red: '#e53935',
  unknown: '#616161',
  destructive: '#c62828',
  title: '#222222',
  body: '#333333',
  secondary: '#666666',
  card: '#ffffff',
  input: '#f0f0f4',
  background: '#f7f6fa',
  hairline: '#e2e2e6',
  backdrop: withAlpha(black, 0.4),
};

export const typography = {
  wordmark: {
    fontFamily: 'AdventPro_600SemiBold',
    fontSize: 22,
    letterSpacing: 0.5,
    color: colors.wordmark,
  },
  display: { fontSize: 28, fontWeight: '700', color: colors.title },
  title: { fontSize: 19, fontWeight: '600', color: colors.title },
  button: { fontSize: 16, fontWeight: '600', color: colors.title },
  strong: { fontSize: 15, fontWeight: '600', color: colors.title },
  body: { fontSize: 15, lineHeight: 21, color: colors.body },
  secondary: { fontSize: 14, lineHeight: 19, color: colors.secondary },
  label: { fontSize: 14, fontWeight: '600', color: colors.body },
  section: {
    fontSize: 13,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
  caption: { fontSize: 12, color: colors.secondary },
  tag: { fontSize: 12, fontWeight: '700', color: colors.body },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16, gutter: 20, section: 28 };

export const radii = { photo: 12, card: 16, sheet: 20, control: 24 };

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 49,
  header: 56,
  tabBar: 58,
  tabBarOffset: 20,
};

export const shadows = {
  card: { boxShadow: `0 2px 8px ${withAlpha(black, 0.08)}` },
  button: { boxShadow: `0 2px 4px ${withAlpha(black, 0.2)}` },
  floating: { boxShadow: `0 4px 10px ${withAlpha(black, 0.15)}` },
};

/** Text and background pairs for tags and notices. Each has a contrast of at least 4.5:1. */
export const tones = {
  info: { color: primary, backgroundColor: '#eeeaf7' },
  success: { color: '#1b5e20', backgroundColor: '#e6f2e7' },
  warning: { color: '#6b4a00', backgroundColor: '#fef3d3' },
  error: { color: '#b71c1c', backgroundColor: '#fdeaea' },
  neutral: { color: colors.unknown, backgroundColor: colors.input },
};

/** WCAG asks for 200%. At the 357% that iOS offers, one word of a title is wider than the screen. */
export const FONT_SCALE_LIMIT = 2;

/** Bars of fixed height limit text scaling to this factor. */
export const BAR_FONT_SCALE_LIMIT = 1.2;
