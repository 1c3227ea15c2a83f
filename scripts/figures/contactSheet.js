// Usage: node scripts/figures/contactSheet.js [exercise IDs or kinds]
// Writes PNG sheets with the start, middle and end of each movement, framed as in the Player.
import { mkdir, rm } from 'node:fs/promises';
import sharp from 'sharp';

import { renderSvg } from './export/svg.js';
import { FIGURES } from './poses/index.js';
import { getAnimationViewport } from './scene/camera.js';
import { buildScene, getPeakProgress } from './scene/scene.js';

const OUTPUT_DIRECTORY = 'build/figures';
const MOVEMENT_FRACTIONS = [0, 0.5, 1];
const CELL_PX = 320;
const COLUMN_COUNT = 2;
const FIGURES_PER_SHEET = 8;
const STRIP_WIDTH_PX = CELL_PX * MOVEMENT_FRACTIONS.length;
const BACKDROP_COLOR = '#E6F0FA';

/** Returns an overlay that hides what the app's circular clip hides, and shows `label`. */
function renderOverlay(label) {
  const radius = CELL_PX / 2;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_PX}" height="${CELL_PX}">
    <circle cx="${radius}" cy="${radius}" r="${CELL_PX}" fill="none" stroke="white" stroke-width="${CELL_PX}"/>
    <text x="2" y="14" font-family="sans-serif" font-size="15">${label}</text>
  </svg>`);
}

function renderStrip(figure, figureIndex) {
  const viewport = getAnimationViewport(figure);
  return MOVEMENT_FRACTIONS.flatMap((fraction, cellIndex) => {
    const { parts } = buildScene(figure, fraction * getPeakProgress(figure));
    const left = (figureIndex % COLUMN_COUNT) * STRIP_WIDTH_PX + cellIndex * CELL_PX;
    const top = Math.floor(figureIndex / COLUMN_COUNT) * CELL_PX;
    return [
      renderSvg(parts, viewport, CELL_PX),
      renderOverlay(cellIndex === 0 ? figure.id : ''),
    ].map((input) => ({ input, left, top }));
  });
}

function findFigures(filter) {
  const matches = FIGURES.filter(({ id, kind }) => id === filter || kind === filter);
  if (matches.length === 0) throw new Error(`No figure has the ID or kind "${filter}"`);
  return matches;
}

const filters = process.argv.slice(2);
const figures = filters.length > 0 ? filters.flatMap(findFigures) : FIGURES;

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (let start = 0; start < figures.length; start += FIGURES_PER_SHEET) {
  const sheetFigures = figures.slice(start, start + FIGURES_PER_SHEET);
  const width = COLUMN_COUNT * STRIP_WIDTH_PX;
  const height = Math.ceil(sheetFigures.length / COLUMN_COUNT) * CELL_PX;
  const outputPath = `${OUTPUT_DIRECTORY}/sheet-${start / FIGURES_PER_SHEET + 1}.png`;
  await sharp({ create: { width, height, channels: 3, background: BACKDROP_COLOR } })
    .composite(sheetFigures.flatMap(renderStrip))
    .toFile(outputPath);
  console.log(outputPath);
}
