import { arrangeCluster, arrangeRing, arrangeRow } from '../placements';
import { drawBowl, drawPlate, GLAZES } from '../vessels';

export const SNACK_LAYOUTS = {
  16: () => ({
    vessel: drawPlate(GLAZES.sage),
    groups: [
      {
        line: 'apple',
        at: arrangeRow({ x: -36, y: 26, gap: 15, count: 4, angle: 25, scale: 1.15 }),
      },
      { motif: 'appleHalf', at: [{ x: -24, y: -40, angle: -20, scale: 1.05 }] },
      { line: 'cottageCheese', at: [{ x: 38, y: -2, scale: 1.35 }] },
      { motif: 'cinnamon', at: [{ x: 38, y: -2, scale: 1.1 }] },
      {
        line: 'walnuts',
        at: [
          { x: 20, y: 54, scale: 1.2 },
          { x: 44, y: 48, angle: 60, scale: 1.2 },
          { x: 26, y: -54, angle: 30, scale: 1.2 },
        ],
      },
    ],
  }),
  17: () => ({
    vessel: drawPlate(GLAZES.clay),
    groups: [
      {
        line: 'carrot',
        at: arrangeRow({ x: -50, y: -14, gap: 10, count: 4, angle: 15, scale: 1.15 }),
      },
      {
        line: 'cucumber',
        at: arrangeRing({ radius: 58, count: 4, angle: -105, scale: 1.15, sweep: 104 }),
      },
      {
        line: 'redPepper',
        at: arrangeRow({ x: 56, y: 18, gap: 10, count: 3, angle: 100, scale: 1.15 }),
      },
      { line: 'edamame', at: arrangeCluster({ x: -16, y: 52, radius: 22, count: 6 }) },
      {
        line: 'edamame',
        at: [
          { x: 20, y: 58 },
          { x: -46, y: 36, angle: 50 },
        ],
      },
      { line: 'hummus', at: [{ x: 4, y: -2, scale: 1.35 }] },
      { motif: 'redSpice', at: [{ x: 4, y: -2, scale: 1.2 }] },
    ],
  }),
  18: () => ({
    vessel: drawBowl(GLAZES.blue),
    groups: [
      { line: 'yogurt', at: [{ scale: 3.1 }] },
      {
        line: 'chiaSeeds',
        at: [
          { x: -38, y: -24, scale: 1.4 },
          { x: -8, y: -46, angle: 40, scale: 1.4 },
        ],
      },
      {
        line: 'strawberries',
        at: arrangeRing({ radius: 48, count: 5, angle: -35, scale: 1.35, sweep: 215 }),
      },
      { line: 'strawberries', at: [{ x: 4, y: 8, angle: 20, scale: 1.35 }] },
      {
        line: 'pistachios',
        at: arrangeCluster({ x: -26, y: -24, radius: 30, count: 6, scale: 1.25 }),
      },
      { motif: 'mint', at: [{ x: 14, y: -20, angle: 15, scale: 1.3 }] },
    ],
  }),
  19: () => ({
    vessel: drawPlate(GLAZES.sky),
    groups: [
      {
        line: 'crispbread',
        at: [
          { x: -36, y: -14, angle: 8 },
          { x: 36, y: 14, angle: 8 },
        ],
      },
      {
        line: 'softCheese',
        at: [
          { x: -36, y: -14, scale: 0.95 },
          { x: 36, y: 14, angle: 90, scale: 0.95 },
        ],
      },
      {
        line: 'rocket',
        at: [
          { x: -42, y: -22, angle: -30, scale: 1.15 },
          { x: -29, y: 2, angle: 40, scale: 1.15 },
          { x: 42, y: 22, angle: 150, scale: 1.15 },
          { x: 30, y: -4, angle: 30, scale: 1.15 },
        ],
      },
      {
        line: 'egg',
        motifs: { egg: 'boiledEgg' },
        at: [
          { x: -34, y: -30, angle: -10, scale: 1.25 },
          { x: 34, y: 30, angle: 170, scale: 1.25 },
        ],
      },
      {
        line: 'cherryTomatoes',
        at: [
          { x: -50, y: 2, scale: 1.1 },
          { x: -29, y: 10, angle: 60, scale: 1.1 },
          { x: 50, y: -2, angle: 20, scale: 1.1 },
          { x: 29, y: -10, angle: 80, scale: 1.1 },
        ],
      },
      {
        motif: 'chives',
        at: [
          { x: -36, y: -14, scale: 1.2 },
          { x: 36, y: 14, angle: 70, scale: 1.2 },
        ],
      },
    ],
  }),
  20: () => ({
    vessel: drawPlate(GLAZES.white),
    groups: [
      {
        line: 'lettuce',
        at: [
          { y: -40, angle: 80, scale: 1.85 },
          { x: 35, y: 20, angle: 200, scale: 1.85 },
          { x: -35, y: 20, angle: 320, scale: 1.85 },
        ],
      },
      { line: 'yogurt', at: arrangeRing({ radius: 40, count: 3, angle: -90, scale: 0.55 }) },
      { line: 'sweetcorn', at: arrangeRing({ radius: 43, count: 3, angle: -66, scale: 0.95 }) },
      { line: 'tuna', at: arrangeRing({ radius: 41, count: 3, angle: -98, scale: 1.5 }) },
      { motif: 'dicedAvocado', at: arrangeRing({ radius: 47, count: 3, angle: -122, scale: 1.1 }) },
      { motif: 'dicedAvocado', at: arrangeRing({ radius: 54, count: 3, angle: -82 }) },
      { motif: 'lime', at: [{ y: 68, scale: 0.85 }] },
    ],
  }),
};
