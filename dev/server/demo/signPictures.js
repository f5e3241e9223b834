import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;
const PLATE = { x: 360, y: 90, width: 480, height: 640 };
const FIRST_LINE_Y = 450;
const LINE_HEIGHT = 68;
const INK_COLORS = { limit: '#17693a', prohibition: '#c2222a', direction: '#1c4f9c' };

function drawStreet() {
  const windows = Array.from({ length: 18 }, (element, index) => {
    const x = 40 + (index % 6) * 200;
    const y = 230 + Math.floor(index / 6) * 210;
    return `<rect x="${x}" y="${y}" width="110" height="140" fill="#cfe3ef"/>`;
  });
  return `
    <filter id="blur"><feGaussianBlur stdDeviation="7"/></filter>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#a9d6ee"/>
    <g filter="url(#blur)">
      <path d="M-30 170h620v760H-30z" fill="#b5735a"/><path d="M590 110h640v820H590z" fill="#d9cbb2"/>
      ${windows.join('')}
      <circle cx="1130" cy="800" r="240" fill="#4c9150"/><circle cx="40" cy="900" r="190" fill="#3f7d44"/>
    </g>`;
}

function drawSymbol(kind, color) {
  const slash = kind === 'prohibition' ? '<path d="M526 186l148 148"/>' : '';
  return `
    <text x="600" y="316" font-size="160" fill="${slash ? '#222' : color}">P</text>
    <g fill="none" stroke="${color}" stroke-width="18"><circle cx="600" cy="260" r="105"/>${slash}</g>`;
}

/**
 * A JPEG of a street sign.
 *
 * @param {'limit' | 'prohibition' | 'direction'} sign.kind
 * @param {string[]} sign.lines Up to three lines of at most 12 characters.
 */
export function drawSignPicture({ kind, lines }) {
  const color = INK_COLORS[kind];
  const { x, y, width, height } = PLATE;
  const textLines = lines.map(
    (line, index) => `<text x="600" y="${FIRST_LINE_Y + index * LINE_HEIGHT}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawStreet()}
    <rect x="578" y="40" width="44" height="${HEIGHT}" fill="#6f757c"/>
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="34" fill="#fbfbf8"/>
    <rect x="${x + 18}" y="${y + 18}" width="${width - 36}" height="${height - 36}" rx="22" fill="none" stroke="${color}" stroke-width="10"/>
    <g font-family="sans-serif" font-weight="bold" font-size="48" text-anchor="middle" fill="${color}">
      ${drawSymbol(kind, color)}${textLines.join('')}
      <text x="600" y="675" font-size="20">DEMO SIGN</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
