import sharp from 'sharp';

import { getStillViewport } from '../scene/camera.js';
import { buildScene, getPeakProgress } from '../scene/scene.js';
import { renderSvg } from './svg.js';

// 96 points on a 3x screen.
const STILL_SIZE_PX = 288;
const WEBP_OPTIONS = { quality: 88, smartSubsample: true };

/** Resolves to a transparent square WebP of the figure, without its guides. */
export function renderStill(figure) {
  const scene = buildScene(figure, figure.stillProgress ?? getPeakProgress(figure));
  const parts = scene.parts.filter((part) => !part.isGuide);
  return sharp(renderSvg(parts, getStillViewport(parts, figure), STILL_SIZE_PX))
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
