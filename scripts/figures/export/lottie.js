import { strToU8, zipSync } from 'fflate';

import { roundValue } from '../geometry/vectors.js';
import { getAnimationViewport } from '../scene/camera.js';
import { buildScene } from '../scene/scene.js';
import {
  createConstant,
  createTransform,
  encodeShape,
  encodeTransform,
  PERCENT,
  UNITS_PER_CM,
} from './lottieShapes.js';

const FORMAT_VERSION = '5.7.0';
const FRAME_RATE = 30;
const PANEL_SIZE = 400;
const LAYER_TYPES = { precomposition: 0, null: 3, shape: 4 };
const CAMERA_LAYER_INDEX = 1;
// ZIP stores local time fields, so a timestamp without an offset is the same in every time zone.
const ARCHIVE_TIMESTAMP = '2000-01-01T12:00:00';

function createLayer(fields, frameCount) {
  return { ...fields, ddd: 0, sr: 1, st: 0, ip: 0, op: frameCount + 1 };
}

function createCameraTransform({ center, size }) {
  const scale = roundValue((PERCENT * PANEL_SIZE) / (size * UNITS_PER_CM), 3);
  return createTransform({
    a: createConstant(center.map((value) => roundValue(value * UNITS_PER_CM))),
    p: createConstant([PANEL_SIZE / 2, PANEL_SIZE / 2]),
    s: createConstant([scale, scale]),
  });
}

/** Splits `tracks`, each one part at every frame, into consecutive runs with equal `isGuide`. */
function groupTracks(tracks) {
  const groups = [];
  for (const track of tracks) {
    const [{ isGuide }] = track;
    if (groups.at(-1)?.isGuide !== isGuide)
      groups.push({ id: `group${groups.length}`, isGuide, tracks: [] });
    groups.at(-1).tracks.push(track);
  }
  return groups;
}

function encodePrecomposition({ id, tracks }, viewport, frameCount) {
  const camera = {
    ty: LAYER_TYPES.null,
    nm: 'camera',
    ind: CAMERA_LAYER_INDEX,
    ks: createCameraTransform(viewport),
  };
  const shapeLayers = tracks.map((track, trackIndex) => ({
    ty: LAYER_TYPES.shape,
    nm: track[0].name,
    ind: CAMERA_LAYER_INDEX + 1 + trackIndex,
    parent: CAMERA_LAYER_INDEX,
    ks: encodeTransform(track),
    shapes: track[0].shapes
      .map((_, index) => encodeShape(track.map((part) => part.shapes[index])))
      .reverse(),
  }));
  // Lottie lists layers and shapes from front to back.
  return {
    id,
    layers: [camera, ...shapeLayers].map((layer) => createLayer(layer, frameCount)).reverse(),
  };
}

/**
 * Returns a Lottie animation of two square panels that share their precompositions: the plain
 * figure on the left, and the figure with its guides on the right. The app shows one of them.
 */
export function buildAnimation(figure) {
  const frameCount = Math.round(figure.loopSeconds * FRAME_RATE);
  const frames = Array.from(
    { length: frameCount + 1 },
    (_, frame) => buildScene(figure, frame / frameCount).parts,
  );
  const groups = groupTracks(frames[0].map((_, index) => frames.map((parts) => parts[index])));
  const viewport = getAnimationViewport(figure);
  const panels = [groups.filter((group) => !group.isGuide), groups];
  const layers = panels.flatMap((panelGroups, panelIndex) =>
    panelGroups.map(({ id }) => ({
      ty: LAYER_TYPES.precomposition,
      nm: `panel${panelIndex}-${id}`,
      refId: id,
      w: PANEL_SIZE,
      h: PANEL_SIZE,
      ks: createTransform({ p: createConstant([panelIndex * PANEL_SIZE, 0]) }),
    })),
  );

  return {
    v: FORMAT_VERSION,
    nm: figure.id,
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: panels.length * PANEL_SIZE,
    h: PANEL_SIZE,
    ddd: 0,
    assets: groups.map((group) => encodePrecomposition(group, viewport, frameCount)),
    layers: layers
      .map((layer, index) => createLayer({ ...layer, ind: index + 1 }, frameCount))
      .reverse(),
  };
}

/** Returns a version 1 dotLottie archive, the layout that the iOS, Android and web players read. */
export function packAnimation(animation) {
  const manifest = {
    version: '1.0',
    generator: 'Midstride',
    author: 'Midstride',
    animations: [{ id: animation.nm, loop: true }],
  };
  const files = {
    'manifest.json': strToU8(JSON.stringify(manifest)),
    [`animations/${animation.nm}.json`]: strToU8(JSON.stringify(animation)),
  };
  return zipSync(files, { level: 9, mtime: ARCHIVE_TIMESTAMP });
}
