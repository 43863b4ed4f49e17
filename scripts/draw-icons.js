const sharp = require('sharp');
const { fromRoot } = require('./lib/paths');

const INDIGO = '#4f46e5';

// A pram on a 100 by 100 grid: hood, cot, handle and two wheels.
const PRAM = `
  <g fill="#fff" stroke="#fff" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
    <path d="M21 42A24 24 0 0 1 45 20V42Z" opacity=".7"/>
    <path d="M21 49H69C69 60 61 66 51 66H39C29 66 21 60 21 49Z"/>
    <path d="M69 49V40Q69 32 77 32H80" fill="none"/>
    <circle cx="32" cy="77" r="5" fill="none"/>
    <circle cx="58" cy="77" r="5" fill="none"/>
  </g>`;

const tile = (radius) =>
  `<rect width="100" height="100" rx="${radius}" fill="${INDIGO}"/>`;
const mark = (scale) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-49 -51)">${PRAM}</g>`;

const ICONS = [
  { file: 'icon.png', size: 1024, drawing: tile(0) + mark(0.92) },
  // Android crops all but the middle two thirds.
  { file: 'adaptive-icon.png', size: 1024, drawing: mark(0.62) },
  { file: 'splash-icon.png', size: 512, drawing: tile(50) + mark(0.8) },
  { file: 'favicon.png', size: 96, drawing: tile(22) + mark(1.05) },
];

for (const { file, size, drawing } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fromRoot('mobile/assets', file));
}
