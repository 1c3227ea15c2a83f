export const WATER_TARGET_ML = 2000;

export const WATER_SERVINGS = [
  { id: 'glass', name: 'Glass', ml: 250 },
  { id: 'bottle', name: 'Bottle', ml: 500 },
  { id: 'large', name: 'Large', ml: 750 },
];
