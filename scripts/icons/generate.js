// Writes the app icon and its variants from one mark: an M in mid-stride.
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'assets/images';

// The canvas is 100 units square and centred on the origin. The mark's radius is 54 units.
const MARK = `
  <circle cx="5" cy="-34" r="10" fill="white"/>
  <path d="M-26,34 L-37,25 Q-22,15 -16,-16 L1,8 L21,-16 Q20,10 26,34 L39,29"
    fill="none" stroke="white" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>`;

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
  { name: 'splash-icon', sizePx: 1024, markScale: 0.62, background: renderTile(50) },
  { name: 'notification-icon', sizePx: 96, markScale: 1 },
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
