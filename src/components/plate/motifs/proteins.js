import { fillPath, strokePath } from '../layers';
import {
  drawBlob,
  drawCircle,
  drawRoundedRect,
  drawSpecks,
  repeatPath,
  transformPath,
} from '../paths';
import { arrangeCluster, arrangeRing, arrangeRow } from '../placements';

const FILLET = 'M-19,-46Q2,-54 20,-46Q27,-4 23,44Q0,54 -22,46Q-27,0 -19,-46Z';
const EGG_HALF = 'M0,-16C9,-16 13,-3 13,4C13,19 -13,19 -13,4C-13,-3 -9,-16 0,-16Z';

function drawBeans({ outline, skin, highlight }) {
  const placements = arrangeRing({ radius: 7, count: 3 }).map((bean, index) => ({
    ...bean,
    angle: bean.angle + index * 25,
  }));
  const beans = repeatPath('M-0.5,-3Q1.5,0 -0.5,3', placements);
  return [
    strokePath(beans, outline, 7.4),
    strokePath(beans, skin, 6),
    strokePath(repeatPath('M0.6,-2.6Q1.7,-1 1.4,0.6', placements), highlight, 1.3),
  ];
}

function drawCrumble({ base, light, dark }) {
  return [
    strokePath(drawSpecks({ radius: 10, count: 7, length: 3 }), dark, 7.5),
    strokePath(drawSpecks({ radius: 10, count: 7, length: 3 }), base, 5.6),
    strokePath(drawSpecks({ radius: 9, count: 7, length: 2, angle: 14 }), light, 1.8),
  ];
}

function drawGrilledPiece(outline, marks, color) {
  return [strokePath(outline, '#CD8F43', 1.8, color), strokePath(marks, '#B06F2E', 2)];
}

function drawChickenStrip() {
  return drawGrilledPiece(
    'M-6,-13Q2,-17 7,-11Q10,2 6,13Q-2,17 -7,11Q-9,0 -6,-13Z',
    'M-4,-5L4,-8M-4,2L4,-1M-3,9L4,6',
    '#F3D5A0',
  );
}

export const PROTEIN_MOTIFS = {
  salmon: () => [
    strokePath(FILLET, '#E0683E', 2.5, '#F88B5E'),
    strokePath(
      repeatPath('M5,-18Q-3,-9 -4,0Q-3,9 5,18', arrangeRow({ gap: 13, count: 7, angle: 90 })),
      '#FFD0B5',
      2.4,
    ),
  ],
  cod: () => [
    strokePath(FILLET, '#DEA852', 2.5, '#FFF8E9'),
    strokePath(
      repeatPath('M4,-18Q-6,-9 0,0Q-6,9 4,18', arrangeRow({ gap: 14, count: 6, angle: 90 })),
      '#EBD5AA',
      2,
    ),
  ],
  chickenBreast: () => [
    strokePath(
      'M-2,-50C26,-52 32,-16 22,14C16,36 4,54 -6,50C-26,36 -36,-46 -2,-50Z',
      '#C58238',
      2.5,
      '#E9B86F',
    ),
    fillPath('M-2,-43C18,-44 22,-16 14,10C10,26 2,42 -4,40C-18,26 -26,-40 -2,-43Z', '#F2CD8E'),
    strokePath('M-15,-24L13,-37M-17,-6L19,-22M-15,11L17,-4M-11,28L11,17', '#A5642A', 3.4),
  ],
  tofuSteaks: () => {
    const placements = arrangeRow({ gap: 32, count: 3, angle: 90 });
    return drawGrilledPiece(
      repeatPath(drawRoundedRect(27, 46, 5), placements),
      repeatPath('M-8,-16L8,-8M-8,-4L8,4M-8,8L8,16', placements),
      '#F6DB9C',
    );
  },
  chicken: drawChickenStrip,
  cookedChicken: drawChickenStrip,
  chickenThigh: () => [
    strokePath(
      'M-13,-6C-10,-16 10,-14 14,-4C17,8 4,14 -5,12C-13,10 -15,2 -13,-6Z',
      '#A9642A',
      1.3,
      '#D99648',
    ),
    fillPath('M-9,-5C-6,-12 8,-10 10,-3C11,5 2,8 -4,7Q-11,4 -9,-5Z', '#EAB566'),
    strokePath('M-9,1L-3,-8M-4,6L4,-7M3,7L9,-2', '#9C5722', 1.5),
  ],
  tofu: () => drawGrilledPiece(drawRoundedRect(19, 19, 4), 'M-5,0L0,-5M-2,5L5,-2', '#F8E2AA'),
  smokedSalmon: () => [
    strokePath(
      'M-9,-15Q-1,-20 8,-15Q5,-7 10,0Q6,8 9,15Q0,20 -9,15Q-6,7 -10,0Q-6,-8 -9,-15Z',
      '#E25F3C',
      1,
      '#FA8760',
    ),
    strokePath('M-6,-8Q0,-13 5,-12M-6,0Q0,-6 6,-4M-6,7Q0,2 6,4M-5,14Q0,10 5,11', '#FFC6AC', 1.3),
  ],
  prawns: () => [
    strokePath(
      'M-9,-11C6,-20 19,-6 13,7Q9,14 0,14L-9,18L-7,11L-11,5L-1,8C7,6 6,-5 -2,-3Q-11,-2 -9,-11Z',
      '#E4603F',
      1.2,
      '#FB9873',
    ),
    strokePath('M-1,-12L-1,-5M7,-10L4,-4M12,-2L7,0M10,7L6,5', '#FFE2D2', 1.7),
  ],
  tuna: () => drawCrumble({ base: '#E7BFA8', light: '#F7DFD0', dark: '#C99A82' }),
  beefMince: () => drawCrumble({ base: '#9C4E28', light: '#C27A48', dark: '#833A1C' }),
  greenLentils: () => [
    strokePath(drawSpecks({ radius: 13, count: 13 }), '#5E4A22', 5.4),
    strokePath(drawSpecks({ radius: 13, count: 13 }), '#A08A48', 3.8),
  ],
  turkeyMince: () => [
    fillPath(drawBlob(14, 0.05), '#8F5028'),
    fillPath(transformPath(drawBlob(11, 0.08), { x: -1.2, y: -1.6 }), '#D39B58'),
    strokePath(drawSpecks({ x: -2, y: -2, radius: 8, count: 8, length: 1.2 }), '#EFC88E', 1.7),
  ],
  beanPatty: () => [
    strokePath(drawBlob(13.5, 0.05), '#6B3020', 2, '#A45E3A'),
    strokePath(drawSpecks({ radius: 10, count: 12, length: 1.4 }), '#D6AC7C', 1.7),
  ],
  egg: () => [
    fillPath(drawBlob(15, 0.1, 10), '#FFFEFA'),
    strokePath(drawCircle(6.2, 0.5, 0), '#F39C12', 0.8, '#FDB924'),
    strokePath('M-3,-1Q-2.5,-3.5 0,-3.8', '#FFE9A8', 1.3),
  ],
  boiledEgg: () => [
    strokePath(EGG_HALF, '#E2D9C4', 1, '#FFFFFF'),
    strokePath(drawCircle(6.5, 0, 3), '#FBD24E', 2.5, '#F8AE20'),
  ],
  omelette: () => [
    strokePath('M-62,10C-60,-58 60,-58 62,10Q56,26 0,26Q-56,26 -62,10Z', '#E5A82E', 1.5, '#F5C542'),
  ],
  omeletteFold: () => [
    strokePath('M-62,6C-58,-58 58,-58 62,6Q30,-2 0,2Q-30,-2 -62,6Z', '#E9AF33', 1.5, '#FCDB62'),
    strokePath(
      'M-40,-12L-32,-18M-16,-29L-6,-31M14,-14L24,-13M-12,-11L-6,-12M26,-27L32,-23M42,-10L45,-7',
      '#F0BA41',
      4.5,
    ),
  ],
  tofuScramble: () => {
    const curds = repeatPath(drawSpecks({ radius: 27, count: 17, length: 4 }), [
      { x: -28, y: -4 },
      { y: -14, angle: 90 },
      { x: 28, y: -4, angle: 200 },
    ]);
    return [strokePath(curds, '#E2B85A', 15), strokePath(curds, '#FAE6A8', 7.5)];
  },
  tofuCurds: () => [
    strokePath(drawSpecks({ y: -12, radius: 24, count: 9, length: 3 }), '#FFF2C6', 7),
  ],
  cheddar: () => [strokePath(drawSpecks({ radius: 10, count: 6, length: 8 }), '#F5A524', 2.2)],
  feta: () => [
    strokePath(
      repeatPath(drawRoundedRect(8, 7, 2), arrangeCluster({ radius: 8, count: 2, angle: 20 })),
      '#E9E2D0',
      0.7,
      '#FFFEF8',
    ),
  ],
  cannelliniBeans: () => drawBeans({ outline: '#CDB588', skin: '#F8EED6', highlight: '#FFFFFF' }),
  kidneyBeans: () => drawBeans({ outline: '#4A1216', skin: '#7C1F27', highlight: '#C4666A' }),
  edamame: () => drawBeans({ outline: '#5C9A34', skin: '#8FCB55', highlight: '#CDEBA0' }),
  chickpeas: () => [
    strokePath(drawSpecks({ radius: 10.5, count: 5 }), '#BE8C42', 9.4),
    strokePath(drawSpecks({ radius: 10.5, count: 5 }), '#E9C27A', 7.8),
    strokePath(drawSpecks({ x: -1, y: -1, radius: 10.5, count: 5 }), '#F9E4B4', 2.6),
  ],
};
