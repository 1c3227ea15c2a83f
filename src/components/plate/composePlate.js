import { SHADOW_COLOR } from './layers';
import { LAYOUTS } from './layouts';
import { MOTIFS } from './motifs';
import { repeatPath } from './paths';

const SHADOW_TRANSFORM = 'translate(0.6 1.6)';

function createShadow(silhouette) {
  return {
    ...silhouette,
    fill: silhouette.fill === 'none' ? 'none' : SHADOW_COLOR,
    stroke: silhouette.stroke && SHADOW_COLOR,
    transform: SHADOW_TRANSFORM,
  };
}

function getMotifName({ motif, line, motifs }, ingredients) {
  if (motif) return motif;
  const { id } = ingredients.find(({ originalId }) => originalId === line);
  return motifs?.[id] ?? id;
}

function drawGroup(group, ingredients) {
  const [{ scale = 1 }] = group.at;
  const layers = MOTIFS[getMotifName(group, ingredients)]().map((layer) => ({
    ...layer,
    d: repeatPath(layer.d, group.at),
    strokeWidth: layer.strokeWidth && layer.strokeWidth * scale,
  }));
  // Single-layer motifs are flat or tiny, so their shadow is not worth a node.
  return layers.length === 1 ? layers : [createShadow(layers[0]), ...layers];
}

/**
 * Returns the picture of a planned meal, back to front, in a square from -100 to 100.
 * @returns {import('./layers').Layer[]}
 */
export function composePlate({ mealId, ingredients }) {
  const { vessel, groups } = LAYOUTS[mealId]();
  return [...vessel, ...groups.flatMap((group) => drawGroup(group, ingredients))];
}
