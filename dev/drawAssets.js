// Draws the app's icons and map pins into mobile/assets/. Run it with `npm run draw-assets`.
import { copyFile, mkdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';

const require = createRequire(import.meta.url);
const ICON_PACKAGE = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphCodePoints = require(`${ICON_PACKAGE}/glyphmaps/Ionicons.json`);
const iconFontPath = require.resolve(`${ICON_PACKAGE}/Fonts/Ionicons.ttf`);
const outputDirectory = path.join(import.meta.dirname, '../mobile/assets');

const PRIMARY = '#512da8';
const BLUE = '#1976d2';
const WHITE_STROKE = 'fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round"';
const LOGO_MARK = `<path d="M41 75V43a15 15 0 1 1 15 15H27" ${WHITE_STROKE} stroke-width="9"/>
  <circle cx="56" cy="43" r="5" fill="#fbbf24"/>`;

const PINS = {
  empty: {
    color: '#2e7d32',
    shape: `<path d="M12 19.5l5 5.5l9 -11" ${WHITE_STROKE} stroke-width="2.5"/>`,
  },
  busy: { color: '#fbbf24', glyph: 'time-outline', glyphColor: '#222222' },
  full: {
    color: '#e53935',
    shape: `<path d="M13.5 13.5l11 11m0 -11l-11 11" ${WHITE_STROKE} stroke-width="2.5"/>`,
  },
  offer: { color: PRIMARY, glyph: 'swap-horizontal' },
  driveway: { color: PRIMARY, glyph: 'home' },
  info: {
    color: '#616161',
    shape: `<path d="M19 11.5v.1M19 17v10" ${WHITE_STROKE} stroke-width="3"/>`,
  },
  lot: {
    color: BLUE,
    shape: `<path d="M15 27V11h5a5 5 0 0 1 0 10h-5" ${WHITE_STROKE} stroke-width="2.5"/>`,
  },
  car: { color: '#2f276a', glyph: 'car' },
  destination: { color: '#2f276a', glyph: 'flag' },
};

function renderSvg(width, height, scale, shapes) {
  const size = `width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes}</svg>`));
}

async function renderPin({ color, shape = '', glyph, glyphColor = '#ffffff' }, scale) {
  const image = renderSvg(
    38,
    46,
    scale,
    `<path d="M11 34l8 12l8 -12z" fill="${color}"/>
     <circle cx="19" cy="19" r="17" fill="${color}" stroke="#d1c4e9" stroke-width="2"/>${shape}`,
  );
  if (!glyph) return image;

  const text = `<span foreground="${glyphColor}">&#${glyphCodePoints[glyph]};</span>`;
  const glyphImage = sharp({
    text: { text, font: `Ionicons ${20 * scale}`, fontfile: iconFontPath, rgba: true },
  });
  const { data, info } = await glyphImage.png().toBuffer({ resolveWithObject: true });
  const left = Math.round(19 * scale - info.width / 2);
  const top = Math.round(19 * scale - info.height / 2);
  return image.composite([{ input: data, left, top }]);
}

async function saveImage(fileName, image) {
  await image.png().toFile(path.join(outputDirectory, fileName));
}

await mkdir(path.join(outputDirectory, 'pins'), { recursive: true });
await saveImage('icon.png', renderSvg(100, 100, 10.24, LOGO_MARK).flatten({ background: PRIMARY }));
await saveImage(
  'adaptive-icon.png',
  renderSvg(100, 100, 10.24, `<g transform="translate(12 12) scale(.76)">${LOGO_MARK}</g>`),
);
await saveImage(
  'notification-icon.png',
  renderSvg(100, 100, 0.96, `<g transform="translate(-25 -25) scale(1.5)">${LOGO_MARK}</g>`),
);
await saveImage(
  'logo.png',
  renderSvg(100, 100, 2, `<circle cx="50" cy="50" r="50" fill="${PRIMARY}"/>${LOGO_MARK}`),
);
await copyFile(
  path.join(outputDirectory, 'logo.png'),
  path.join(import.meta.dirname, '../admin/public/logo.png'),
);

for (const [suffix, scale] of [
  ['', 1],
  ['@2x', 2],
  ['@3x', 3],
]) {
  for (const [name, pin] of Object.entries(PINS)) {
    await saveImage(`pins/${name}${suffix}.png`, await renderPin(pin, scale));
  }
  const userDot = `<circle cx="16" cy="16" r="16" fill="${BLUE}" opacity=".2"/>
    <circle cx="16" cy="16" r="8" fill="${BLUE}" stroke="#fff" stroke-width="3"/>`;
  await saveImage(`pins/user${suffix}.png`, renderSvg(32, 32, scale, userDot));
}
