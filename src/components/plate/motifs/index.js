import { FRUIT_AND_NUT_MOTIFS } from './fruitAndNuts';
import { GRAIN_MOTIFS } from './grains';
import { PROTEIN_MOTIFS } from './proteins';
import { SAUCE_MOTIFS } from './sauces';
import { VEGETABLE_MOTIFS } from './vegetables';

/**
 * A motif draws one piece of food around the origin, back to front. Its first layer is its
 * silhouette. A motif named after an ingredient is that ingredient's default picture, and is about
 * the size of the motifs that it can substitute for.
 * @type {Record<string, () => import('../layers').Layer[]>}
 */
export const MOTIFS = {
  ...FRUIT_AND_NUT_MOTIFS,
  ...GRAIN_MOTIFS,
  ...PROTEIN_MOTIFS,
  ...SAUCE_MOTIFS,
  ...VEGETABLE_MOTIFS,
};
