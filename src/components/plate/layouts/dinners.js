import { arrangeCluster, arrangeRing, arrangeRow } from '../placements';
import { drawBowl, drawPlate, drawRoastingTin, GLAZES } from '../vessels';

export const DINNER_LAYOUTS = {
  8: () => ({
    vessel: drawPlate(GLAZES.white),
    groups: [
      {
        line: 'salmon',
        motifs: { chicken: 'chickenBreast', tofu: 'tofuSteaks' },
        at: [{ x: -37, y: -4, angle: 14, scale: 1.05 }],
      },
      { line: 'peas', at: arrangeCluster({ x: 55, y: 4, radius: 13, count: 3 }) },
      {
        line: 'broccoli',
        at: [
          { x: 14, y: -50, angle: -15, scale: 1.25 },
          { x: 46, y: -34, angle: 45, scale: 1.25 },
        ],
      },
      { line: 'broccoli', at: [{ x: 20, y: -18, angle: 10, scale: 1.3 }] },
      {
        line: 'newPotatoes',
        at: [
          { x: 14, y: 24, angle: -30, scale: 1.1 },
          { x: 46, y: 38, angle: -50, scale: 1.1 },
          { x: 17, y: 54, angle: 10, scale: 1.1 },
        ],
      },
      { motif: 'lemon', at: [{ x: -22, y: 62, angle: 15 }] },
    ],
  }),
  9: () => ({
    vessel: drawBowl(GLAZES.teal),
    groups: [
      { line: 'brownRice', at: [{ x: -24, y: -22, scale: 1.2 }] },
      {
        line: 'mangetout',
        at: arrangeRing({
          x: 14,
          y: 14,
          radius: 50,
          count: 6,
          angle: -70,
          scale: 1.15,
          sweep: 250,
        }),
      },
      {
        line: 'broccoli',
        at: [
          { x: 44, y: -24, angle: 40, scale: 1.15 },
          { x: -26, y: 42, angle: -130, scale: 1.15 },
          { x: 42, y: 40, angle: 130, scale: 1.15 },
          { x: 8, y: 8, scale: 1.15 },
        ],
      },
      {
        line: 'redPepper',
        at: arrangeCluster({ x: 18, y: 20, radius: 48, count: 8, angle: 20, scale: 1.05 }),
      },
      {
        line: 'chicken',
        at: arrangeCluster({ x: 18, y: 18, radius: 42, count: 6, angle: 100, scale: 1.15 }),
      },
      { line: 'cashews', at: arrangeCluster({ x: 16, y: 18, radius: 50, count: 7, angle: 220 }) },
      { motif: 'lime', at: [{ x: -50, y: -34, angle: 125 }] },
    ],
  }),
  10: () => ({
    vessel: drawBowl(GLAZES.sky),
    groups: [
      { line: 'brownRice', at: [{ x: -24, y: -22, scale: 1.22 }] },
      { motif: 'chilliSauce', at: [{ x: 16, y: 16 }] },
      { line: 'beefMince', at: arrangeCluster({ x: 16, y: 16, radius: 48, count: 10 }) },
      {
        line: 'redPepper',
        at: arrangeCluster({ x: 16, y: 16, radius: 50, count: 6, angle: 20, scale: 0.7 }),
      },
      { line: 'kidneyBeans', at: arrangeRing({ x: 16, y: 16, radius: 37, count: 6, angle: 50 }) },
      { line: 'yogurt', at: [{ x: 16, y: 14, scale: 0.8 }] },
      { motif: 'redSpice', at: [{ x: 16, y: 14, scale: 0.8 }] },
      { motif: 'lime', at: [{ x: -52, y: -34, angle: 125 }] },
    ],
  }),
  11: () => ({
    vessel: drawPlate(GLAZES.blue),
    groups: [
      { line: 'spaghetti', at: [{ scale: 1.08 }] },
      { line: 'courgette', at: arrangeRing({ radius: 54, count: 5, angle: 10 }) },
      { line: 'peas', at: arrangeRing({ radius: 50, count: 3, angle: 75, scale: 0.85 }) },
      {
        line: 'cherryTomatoes',
        at: [
          { x: 42, y: 40, angle: 20 },
          { x: -54, y: -14, angle: 60 },
          { x: 22, y: -48 },
          { x: -20, y: 56, angle: 30 },
        ],
      },
      { line: 'prawns', at: arrangeRing({ radius: 33, count: 4, angle: 45, scale: 1.2 }) },
      { motif: 'herbs', at: arrangeCluster({ radius: 64, count: 10, scale: 1.1 }) },
    ],
  }),
  12: () => ({
    vessel: drawBowl(GLAZES.blue),
    groups: [
      { line: 'brownRice', at: [{ x: 32, y: -24, scale: 1.05 }] },
      { line: 'redLentils', at: [{ x: -11, y: 11, scale: 1.08 }] },
      {
        line: 'spinach',
        at: arrangeRing({ x: -11, y: 11, radius: 42, count: 6, angle: 10, scale: 0.85 }),
      },
      {
        line: 'redOnion',
        at: arrangeRing({ x: -11, y: 11, radius: 45, count: 3, angle: 40, scale: 0.8 }),
      },
      {
        motif: 'dicedTomato',
        at: arrangeCluster({ x: -11, y: 11, radius: 56, count: 11, angle: 60 }),
      },
      { line: 'yogurt', at: [{ x: -11, y: 10, scale: 0.8 }] },
      { motif: 'redSpice', at: [{ x: -11, y: 10, scale: 0.8 }] },
    ],
  }),
  13: () => ({
    vessel: drawPlate(GLAZES.teal),
    groups: [
      {
        line: 'cod',
        motifs: { chicken: 'chickenBreast', tofu: 'tofuSteaks' },
        at: [{ x: -40, y: -6, angle: 10 }],
      },
      {
        motif: 'redSpice',
        at: [
          { x: -37, y: -24 },
          { x: -43, y: 12, angle: 70 },
        ],
      },
      {
        line: 'sweetPotato',
        at: arrangeRow({ x: 28, y: -32, gap: 15, count: 4, angle: 20, scale: 1.1 }),
      },
      { line: 'peas', at: arrangeCluster({ x: 38, y: 32, radius: 22, count: 7 }) },
      { motif: 'mint', at: [{ x: 38, y: 30 }] },
      { line: 'yogurt', at: [{ x: -4, y: 54, scale: 0.72 }] },
      { motif: 'lemon', at: [{ x: -42, y: 54, angle: 35, scale: 0.95 }] },
    ],
  }),
  14: () => ({
    vessel: drawPlate(GLAZES.white),
    groups: [
      { line: 'bulgur', at: [{ x: -30, y: -30 }] },
      {
        line: 'greenBeans',
        at: arrangeRow({ x: 40, y: -40, gap: 7.5, count: 5, angle: -50, scale: 1.05 }),
      },
      { line: 'choppedTomatoes', at: [{ x: 6, y: 24, scale: 0.88 }] },
      {
        line: 'turkeyMince',
        motifs: { kidneyBeans: 'beanPatty' },
        at: arrangeRing({ x: 6, y: 24, radius: 31, count: 6, angle: 10 }),
      },
      { line: 'turkeyMince', motifs: { kidneyBeans: 'beanPatty' }, at: [{ x: 6, y: 24 }] },
      { motif: 'herbs', at: arrangeCluster({ x: 6, y: 22, radius: 46, count: 9, scale: 1.1 }) },
    ],
  }),
  15: () => ({
    vessel: drawRoastingTin(),
    groups: [
      { line: 'chickpeas', at: arrangeCluster({ radius: 64, count: 17 }) },
      {
        line: 'courgette',
        at: [
          { x: -58, y: -48, scale: 1.1 },
          { x: 8, y: -52, scale: 1.1 },
          { x: 60, y: 8, scale: 1.1 },
          { x: -60, y: 24, scale: 1.1 },
          { x: 34, y: 52, scale: 1.1 },
          { x: -2, y: -2, scale: 1.1 },
        ],
      },
      {
        line: 'redPepper',
        at: [
          { x: 58, y: -48, angle: -40, scale: 1.15 },
          { x: -64, y: -12, angle: 170, scale: 1.15 },
          { x: -46, y: 52, angle: 120, scale: 1.15 },
          { x: 60, y: 42, angle: 30, scale: 1.15 },
          { x: -22, y: -56, angle: -80, scale: 1.15 },
        ],
      },
      {
        line: 'redOnion',
        at: [
          { x: -34, y: 16, angle: 140, scale: 1.1 },
          { x: 36, y: 20, scale: 1.1 },
          { x: 32, y: -56, angle: -70, scale: 1.1 },
          { x: -18, y: 58, angle: 90, scale: 1.1 },
        ],
      },
      {
        line: 'chickenThigh',
        at: [
          { x: -32, y: -22, angle: -20, scale: 1.75 },
          { x: 34, y: -20, angle: 30, scale: 1.75 },
          { y: 32, angle: 170, scale: 1.75 },
        ],
      },
      { line: 'feta', at: arrangeCluster({ radius: 68, count: 7, angle: 50, scale: 1.05 }) },
      { motif: 'herbs', at: arrangeCluster({ radius: 62, count: 10 }) },
    ],
  }),
};
