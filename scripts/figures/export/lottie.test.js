import { strFromU8, unzipSync } from 'fflate';

import { FIGURES } from '../poses/index.js';
import { buildAnimation, packAnimation } from './lottie.js';

const animation = buildAnimation(FIGURES.find(({ id }) => id === 'wall-push-up'));

function getPanelLayers(panelIndex) {
  return animation.layers
    .filter((layer) => layer.ks.p.k[0] === panelIndex * animation.h)
    .flatMap(({ refId }) => animation.assets.find(({ id }) => id === refId).layers);
}

test('the animation lasts one loop', () => {
  expect((animation.op - animation.ip) / animation.fr).toBe(4);
});

test('only the second panel has the glow', () => {
  const hasGlow = (panelIndex) => getPanelLayers(panelIndex).some(({ nm }) => nm === 'glow');

  expect([hasGlow(0), hasGlow(1)]).toEqual([false, true]);
});

test.each(['nearHand', 'farHand', 'nearFoot', 'farFoot'])(
  'the planted %s has no keyframes',
  (name) => {
    const layer = getPanelLayers(0).find(({ nm }) => nm === name);

    expect(JSON.stringify(layer)).not.toContain('"a":1');
  },
);

test('the animation uses only shape types that every player supports', () => {
  const shapeTypes = [...JSON.stringify(animation).matchAll(/"ty":"(\w+)"/g)].map(
    ([, type]) => type,
  );

  expect(new Set(shapeTypes)).toEqual(new Set(['gr', 'sh', 'fl', 'gf', 'st', 'tr']));
});

test('the archive holds the animation under the ID in its manifest', () => {
  const files = unzipSync(packAnimation(animation));

  const [{ id }] = JSON.parse(strFromU8(files['manifest.json'])).animations;

  expect(strFromU8(files[`animations/${id}.json`])).toBe(JSON.stringify(animation));
});
