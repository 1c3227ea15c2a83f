import { arrangeCluster, arrangeRing, arrangeRow } from '../placements';
import { drawBowl, drawPlate, drawSkillet, GLAZES } from '../vessels';

export const HOT_FIRST_MEAL_LAYOUTS = {
  2: () => ({
    vessel: drawPlate(GLAZES.sky),
    groups: [
      {
        line: 'bread',
        at: [
          { x: -35, y: -18, angle: -12, scale: 1.05 },
          { x: 36, y: -6, angle: 10, scale: 1.05 },
        ],
      },
      {
        motif: 'crushedAvocado',
        at: [
          { x: -35, y: -18, scale: 1.08 },
          { x: 36, y: -6, angle: 70, scale: 1.08 },
        ],
      },
      {
        line: 'cannelliniBeans',
        at: [
          { x: -42, y: 4, scale: 0.85 },
          { x: 44, y: 17, angle: 40, scale: 0.85 },
          { x: -22, y: -40, scale: 0.85 },
        ],
      },
      {
        line: 'egg',
        at: [
          { x: -35, y: -20, angle: 10, scale: 1.4 },
          { x: 36, y: -9, angle: 110, scale: 1.4 },
        ],
      },
      {
        motif: 'redSpice',
        at: [
          { x: -35, y: -20, scale: 1.1 },
          { x: 36, y: -9, angle: 60, scale: 1.1 },
        ],
      },
      {
        line: 'cherryTomatoes',
        at: [
          { x: -36, y: 48, scale: 1.2 },
          { x: -11, y: 58, angle: 50, scale: 1.2 },
          { x: 15, y: 54, angle: 100, scale: 1.2 },
        ],
      },
      {
        line: 'pumpkinSeeds',
        at: [
          { x: -8, y: 34 },
          { x: 42, y: 48, angle: 60 },
          { x: 8, y: -60, angle: 20 },
        ],
      },
    ],
  }),
  4: () => ({
    vessel: drawBowl(GLAZES.teal),
    groups: [
      { line: 'oats', at: [{ angle: 40 }] },
      { line: 'yogurt', at: [{ x: 26, y: -24, angle: 30, scale: 1.3 }] },
      { motif: 'cinnamon', at: [{ x: 26, y: -24, scale: 1.4 }] },
      {
        line: 'apple',
        at: arrangeRow({ x: -30, y: 10, gap: 15, count: 4, angle: 25, scale: 1.25 }),
      },
      { line: 'walnuts', at: arrangeCluster({ x: 32, y: 38, radius: 21, count: 5, scale: 1.1 }) },
      {
        line: 'chiaSeeds',
        at: [
          { x: -22, y: -50, scale: 1.1 },
          { x: -4, y: 58, scale: 1.1 },
        ],
      },
    ],
  }),
  5: () => ({
    vessel: drawPlate(GLAZES.white),
    groups: [
      { line: 'bread', at: [{ x: 30, y: 44, angle: 70, scale: 0.8 }] },
      {
        line: 'avocado',
        at: arrangeRow({ x: 29, y: 44, gap: 10, count: 3, angle: -20, scale: 0.95 }),
      },
      {
        line: 'spinach',
        at: [
          { x: -52, y: 38, angle: -120, scale: 1.15 },
          { x: -30, y: 56, angle: -160, scale: 1.15 },
        ],
      },
      {
        line: 'egg',
        motifs: { egg: 'omelette', tofu: 'tofuScramble' },
        at: [{ x: -4, y: -22, angle: -14, scale: 1.1 }],
      },
      {
        line: 'spinach',
        at: [
          { x: -42, y: -4, angle: -130, scale: 0.95 },
          { x: -6, y: -8, angle: 170, scale: 0.95 },
          { x: 34, y: -20, angle: 130, scale: 0.95 },
        ],
      },
      {
        line: 'mushrooms',
        at: [
          { x: -23, y: -4, angle: 160 },
          { x: 15, y: -14, angle: 190 },
          { x: 50, y: -24, angle: 140 },
        ],
      },
      {
        line: 'egg',
        motifs: { egg: 'omeletteFold', tofu: 'tofuCurds' },
        at: [{ x: -4, y: -22, angle: -14, scale: 1.1 }],
      },
      {
        line: 'mushrooms',
        at: [
          { x: -34, y: 34, angle: -20, scale: 1.1 },
          { x: -13, y: 42, angle: 40, scale: 1.1 },
        ],
      },
      {
        line: 'cheddar',
        at: [
          { x: -24, y: -40 },
          { x: 12, y: -48, angle: 50 },
        ],
      },
      {
        motif: 'chives',
        at: [
          { x: -34, y: -34 },
          { x: -2, y: -46, angle: 80 },
          { x: 26, y: -46, angle: 20 },
        ],
      },
    ],
  }),
  7: () => ({
    vessel: drawSkillet(),
    groups: [
      { line: 'choppedTomatoes', at: [{ scale: 1.34 }] },
      { line: 'redPepper', at: arrangeRing({ radius: 63, count: 7, angle: 10 }) },
      { line: 'cannelliniBeans', at: arrangeRing({ radius: 52, count: 3, angle: -30 }) },
      { line: 'egg', at: arrangeRing({ radius: 35, count: 3, angle: -90, scale: 1.7 }) },
      { line: 'feta', at: arrangeRing({ radius: 62, count: 5, angle: 40, scale: 1.15 }) },
      { motif: 'herbs', at: arrangeCluster({ radius: 70, count: 12, angle: 30, scale: 1.2 }) },
    ],
  }),
};
