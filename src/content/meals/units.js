/**
 * Units of an ingredient's `measure` and `pack`. `plural` defaults to `singular` plus 's'.
 * `isIndivisible` rounds a portion to whole units. `hasVariableSize` states the pack's weight on the
 * shopping list. Three more units have no noun and are formatted by domain/meals/measures.js:
 * `count` ('about 5'), `spoon` (the grams of a level tablespoon) and `item` (sold loose).
 */
export const UNITS = {
  bag: { singular: 'bag', hasVariableSize: true },
  block: { singular: 'block', hasVariableSize: true },
  bottle: { singular: 'bottle' },
  breast: { singular: 'breast' },
  cake: { singular: 'cake', isIndivisible: true },
  cup: { singular: 'cup' },
  egg: { singular: 'egg', isIndivisible: true },
  fillet: { singular: 'fillet' },
  handful: { singular: 'handful' },
  head: { singular: 'head' },
  heapedSpoon: { singular: 'heaped tbsp', plural: 'heaped tbsp' },
  jar: { singular: 'jar' },
  leaf: { singular: 'leaf', plural: 'leaves' },
  litre: { singular: 'litre' },
  loaf: { singular: 'loaf', plural: 'loaves', hasVariableSize: true },
  pack: { singular: 'pack', hasVariableSize: true },
  palm: { singular: 'palmful' },
  punnet: { singular: 'punnet', hasVariableSize: true },
  slice: { singular: 'slice' },
  smallTin: { singular: 'small tin' },
  thigh: { singular: 'thigh' },
  tin: { singular: 'tin' },
  tortilla: { singular: 'tortilla', isIndivisible: true },
  tub: { singular: 'tub', hasVariableSize: true },
  wholeSlice: { singular: 'slice', isIndivisible: true },
  wrap: { singular: 'wrap', isIndivisible: true },
};
