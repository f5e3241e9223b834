import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;

const PALETTES = [
  { sky: '#8ec9f0', wall: '#f3e6d0', roof: '#7b4b3a', door: '#2f6690', paving: '#c9c6c0' },
  { sky: '#f6c9a0', wall: '#b5573f', roof: '#3d3a42', door: '#1f4d3a', paving: '#8d9096' },
  { sky: '#a9d6ee', wall: '#7f9fb5', roof: '#39434d', door: '#e0a526', paving: '#d8cbb4' },
  { sky: '#bfd9f2', wall: '#fafafa', roof: '#56606b', door: '#b3342f', paving: '#b9937d' },
  { sky: '#d5c4ee', wall: '#a3b18a', roof: '#5a4636', door: '#6b3f69', paving: '#aeb0b5' },
];

function drawRepeated(count, drawShape) {
  return Array.from({ length: count }, (element, index) => drawShape(index)).join('');
}

function drawFoliage(x, y, radius) {
  return `
    <circle cx="${x - radius * 0.55}" cy="${y + radius * 0.25}" r="${radius * 0.7}" fill="#3f7d44"/>
    <circle cx="${x + radius * 0.55}" cy="${y + radius * 0.25}" r="${radius * 0.7}" fill="#37713d"/>
    <circle cx="${x}" cy="${y - radius * 0.1}" r="${radius * 0.85}" fill="#4c9150"/>
    <circle cx="${x - radius * 0.25}" cy="${y - radius * 0.35}" r="${radius * 0.4}" fill="#62a763"/>`;
}

function drawWindow(x, y) {
  return `
    <rect x="${x}" y="${y}" width="90" height="90" fill="#cfe7f5" stroke="#fff" stroke-width="10"/>
    <path d="M${x + 45} ${y}v90M${x} ${y + 45}h90" stroke="#fff" stroke-width="6"/>`;
}

function drawStreetView({ sky, wall, roof, door, paving }) {
  return `
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${sky}"/><stop offset="1" stop-color="#fdfaf3"/>
    </linearGradient>
    <rect width="1200" height="560" fill="url(#sky)"/>
    <path d="M770 130h210M830 95h100M90 90h130" stroke="#fff" stroke-width="56" stroke-linecap="round" opacity=".8"/>
    <rect y="540" width="1200" height="360" fill="#86b86a"/>
    ${drawRepeated(40, (index) => `<rect x="${index * 31}" y="470" width="22" height="78" rx="6" fill="#f1ece2"/>`)}
    <rect x="1066" y="380" width="30" height="200" fill="#6d4c35"/>${drawFoliage(1080, 330, 120)}
    <path d="M150 560V250h380v110h420v200z" fill="${wall}"/>
    <path d="M530 360h420v200H530z" opacity=".07"/>
    <path d="M115 262 340 110l225 152zM530 290h380l75 80H530z" fill="${roof}"/>
    ${drawWindow(205, 290)}${drawWindow(385, 290)}${drawWindow(205, 425)}
    <rect x="388" y="420" width="84" height="140" fill="${door}"/>
    <circle cx="458" cy="495" r="5" fill="#f5d77a"/>
    <rect x="585" y="400" width="310" height="160" fill="#f5f3ef"/>
    <path d="M585 440h310M585 480h310M585 520h310" stroke="#d3cfc7" stroke-width="4"/>
    <path d="M570 560h340l200 270H400z" fill="${paving}"/>
    <path d="M740 560l15 270M526 630h436M469 720h560" stroke="#000" stroke-width="3" opacity=".1"/>
    ${drawFoliage(190, 555, 48)}${drawFoliage(300, 560, 40)}
    <rect y="830" width="1200" height="40" fill="#dddad3"/>
    <rect y="870" width="1200" height="30" fill="#55585f"/>`;
}

function drawOverheadView({ roof, paving }) {
  return `
    <rect width="1200" height="900" fill="#86b86a"/>
    <rect x="600" y="280" width="310" height="420" fill="${paving}"/>
    <path d="M400 360v90h200" fill="none" stroke="${paving}" stroke-width="50"/>
    <path d="M165 75h800v235H565v70H165z" opacity=".18"/>
    <path d="M150 60h800v230H550v70H150z" fill="${roof}"/>
    <path d="M350 60h200v300H350zM550 175h400v115H550z" opacity=".2"/>
    <rect x="660" y="340" width="190" height="310" rx="18" fill="#512da8" fill-opacity=".3" stroke="#fff" stroke-width="8" stroke-dasharray="26 16"/>
    <path d="M755 570V430m-45 45 45-45 45 45" fill="none" stroke="#fff" stroke-width="18" stroke-linecap="round" stroke-linejoin="round"/>
    ${drawFoliage(1070, 430, 100)}${drawFoliage(190, 540, 85)}
    <rect y="690" width="1200" height="50" fill="#dddad3"/>
    <rect y="740" width="1200" height="160" fill="#55585f"/>
    <path d="M0 850h1200" stroke="#f3d36b" stroke-width="8" stroke-dasharray="70 50"/>`;
}

/** JPEGs of one driveway, from the street and from above. `index` selects its colours and side. */
export function drawDrivewayPictures(index) {
  const palette = PALETTES[index % PALETTES.length];
  const transform = index % 2 === 0 ? 'scale(1 1)' : `translate(${WIDTH} 0) scale(-1 1)`;
  return Promise.all(
    [drawStreetView, drawOverheadView].map((drawView) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
        <g transform="${transform}">${drawView(palette)}</g>
      </svg>`;
      return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
    }),
  );
}
