// Writes the app icon and its variants from one mark: a figure in mid-stride.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/images';

// The canvas is 100 units square and centred on the origin. The mark fits a circle of that size.
const MARK = `
  <circle cx="7" cy="-37.5" r="9.5" fill="white"/>
  <g fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round">
    <path id="torso" d="M3,-17 L-1.5,5" stroke-width="15"/>
    <path id="arms" d="M-23,3 L-16,-13 L1,-20 L5,-19 L14,-5 L28,-2" stroke-width="8.5"/>
    <path id="front-leg" d="M0,5 L14,19 L21,39" stroke-width="11"/>
    <path id="rear-leg" d="M-3.5,5 L-9,24 L-24,38" stroke-width="11"/>
  </g>`;

const GRADIENT = `
  <linearGradient id="brand" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="#0056D2"/>
    <stop offset="1" stop-color="#4F46E5"/>
  </linearGradient>`;

function renderTile(cornerRadius) {
  return `${GRADIENT}<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

const ICONS = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, markScale: 0.7, background: renderTile(0), isOpaque: true },
  // Android's safe zone is a circle of 66/108 of the canvas.
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.5 },
  // Android masks the splash icon to a circle.
  { name: 'splash-icon', sizePx: 1024, markScale: 0.66, background: renderTile(50) },
  { name: 'notification-icon', sizePx: 96, markScale: 0.94 },
];

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const { name, sizePx, markScale, background = '', isOpaque = false } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
    ${background}<g transform="scale(${markScale})">${MARK}</g>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  if (isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
