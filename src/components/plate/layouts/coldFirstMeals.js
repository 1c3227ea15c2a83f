import { arrangeCluster, arrangeRow } from '../placements';
import { drawBowl, drawPlate, GLAZES } from '../vessels';

export const COLD_FIRST_MEAL_LAYOUTS = {
  1: () => ({
    vessel: drawBowl(GLAZES.blue),
    groups: [
      { line: 'oats', at: [{}] },
      { line: 'yogurt', at: [{ x: -16, y: -18, scale: 1.55 }] },
      { line: 'honey', at: [{ x: -16, y: -18, scale: 1.3 }] },
      {
        line: 'blueberries',
        at: arrangeCluster({ x: 40, y: 10, radius: 28, count: 12, scale: 1.1 }),
      },
      {
        line: 'raspberries',
        at: arrangeCluster({ x: -8, y: 46, radius: 24, count: 6, angle: 40, scale: 1.1 }),
      },
      {
        line: 'almonds',
        at: [
          { x: -58, y: 26, angle: 20, scale: 1.1 },
          { x: -44, y: 40, angle: -50, scale: 1.1 },
          { x: -66, y: 6, angle: -20, scale: 1.1 },
          { x: 26, y: -56, angle: 60, scale: 1.1 },
          { x: 38, y: -38, angle: -20, scale: 1.1 },
          { x: 56, y: -32, angle: 40, scale: 1.1 },
        ],
      },
    ],
  }),
  3: () => ({
    vessel: drawPlate(GLAZES.sage),
    groups: [
      {
        line: 'wrap',
        at: [
          { x: -34, y: 4, angle: -8 },
          { x: 28, y: 2, angle: 8 },
        ],
      },
      {
        line: 'lettuce',
        at: [
          { x: -50, y: -38, angle: -35, scale: 0.9 },
          { x: -30, y: -44, angle: 10, scale: 0.9 },
          { x: 23, y: -46, angle: -10, scale: 0.9 },
          { x: 45, y: -40, angle: 35, scale: 0.9 },
        ],
      },
      {
        line: 'hummus',
        at: [
          { x: -37, y: -16, scale: 0.8 },
          { x: 31, y: -18, angle: 90, scale: 0.8 },
        ],
      },
      {
        motif: 'gratedCarrot',
        at: [
          { x: -46, y: -32 },
          { x: 41, y: -34, angle: 50 },
          { x: -33, y: 8 },
          { x: 27, y: 6 },
        ],
      },
      {
        line: 'avocado',
        at: [
          { x: -26, y: -28, angle: -5, scale: 0.85 },
          { x: 22, y: -30, angle: 185, scale: 0.85 },
        ],
      },
      {
        line: 'cookedChicken',
        at: [
          { x: -40, y: -36, angle: -20 },
          { x: 34, y: -38, angle: 20 },
        ],
      },
      {
        line: 'cookedChicken',
        at: [
          { x: -36, y: -14, angle: 25 },
          { x: 31, y: -16, angle: -25 },
        ],
      },
      {
        line: 'wrap',
        motifs: { wrap: 'wrapFold', cornTortillas: 'tortillaFold' },
        at: [
          { x: -34, y: 4, angle: -8 },
          { x: 28, y: 2, angle: 8 },
        ],
      },
      {
        line: 'cherryTomatoes',
        at: [
          { x: 66, y: 22, scale: 1.05 },
          { x: 58, y: 45, angle: 60, scale: 1.05 },
          { x: -3, y: 70, angle: 20, scale: 1.05 },
        ],
      },
    ],
  }),
  6: () => ({
    vessel: drawPlate(GLAZES.white),
    groups: [
      {
        line: 'ryeBread',
        at: [
          { x: -38, y: 16, angle: -32 },
          { x: 20, y: -36, angle: -32 },
        ],
      },
      {
        line: 'softCheese',
        at: [
          { x: -38, y: 16, scale: 1.05 },
          { x: 20, y: -36, angle: 120, scale: 1.05 },
        ],
      },
      {
        line: 'rocket',
        at: [
          { x: -52, y: 6, angle: -60 },
          { x: -24, y: 28, angle: 130 },
          { x: 6, y: -46, angle: -50 },
          { x: 36, y: -26, angle: 110 },
        ],
      },
      {
        line: 'smokedSalmon',
        at: [
          { x: -43, y: 6, angle: 50, scale: 1.25 },
          { x: 15, y: -46, angle: 65, scale: 1.25 },
        ],
      },
      {
        line: 'smokedSalmon',
        at: [
          { x: -32, y: 26, angle: 62, scale: 1.25 },
          { x: 26, y: -26, angle: 50, scale: 1.25 },
        ],
      },
      {
        motif: 'chives',
        at: [
          { x: -38, y: 16 },
          { x: 20, y: -36, angle: 90 },
        ],
      },
      {
        line: 'cucumber',
        at: [
          { x: 2, y: 58, scale: 1.1 },
          { x: 10, y: 33, angle: 30, scale: 1.1 },
        ],
      },
      {
        line: 'avocado',
        at: arrangeRow({ x: 52, y: 14, gap: 10, count: 3, angle: -10, scale: 0.95 }),
      },
      { line: 'edamame', at: arrangeCluster({ x: 36, y: 48, radius: 13, count: 3 }) },
      { motif: 'lemon', at: [{ x: -44, y: -44, angle: 135 }] },
    ],
  }),
};
