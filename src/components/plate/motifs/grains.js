import { fillPath, strokePath } from '../layers';
import { drawBlob, drawCircle, drawRoundedRect, drawSpecks, repeatPath } from '../paths';
import { arrangeRing, arrangeRow } from '../placements';

const TIN_LOAF_SLICE =
  'M-29,-14C-42,-24 -30,-38 0,-38C30,-38 42,-24 29,-14L30,28Q30,35 23,35L-23,35Q-30,35 -30,28Z';

function drawOats() {
  return [
    fillPath(drawBlob(80, 0.02, 18), '#EBD6AB'),
    strokePath(drawSpecks({ radius: 73, count: 40, length: 3, angle: 60 }), '#D8BB85', 3.6),
    strokePath(drawSpecks({ radius: 73, count: 50, length: 3 }), '#F9EFD6', 4.2),
  ];
}

function drawGrainMound({ base, light, dark, length }) {
  return [
    fillPath(drawBlob(42, 0.06, 22), base),
    strokePath(drawSpecks({ radius: 38, count: 30, length, angle: 50 }), dark, 2.4),
    strokePath(drawSpecks({ radius: 40, count: 85, length }), light, 2.8),
  ];
}

function drawToast(outline, { crust, crumb, speck }) {
  return [
    strokePath(outline, crust, 4.5, crumb),
    strokePath(drawSpecks({ radius: 28, count: 24, length: 1.2 }), speck, 1.7),
  ];
}

function drawPaleToast() {
  return drawToast(TIN_LOAF_SLICE, { crust: '#C98F45', crumb: '#F3DBA6', speck: '#DDB570' });
}

function drawSpaghetti({ strand, gap }) {
  const outerStrands = repeatPath(
    'M-10,-34Q24,-8 0,32M-15,-30Q17,-8 -6,30M-20,-26Q10,-8 -12,28M-25,-22Q3,-8 -18,26',
    arrangeRing({ radius: 58, count: 7 }),
  );
  const innerStrands = [42, 36, 30, 24, 18, 12, 6]
    .map((radius, index) => drawCircle(radius, index % 2, -index / 2))
    .join('');
  return [
    fillPath(drawBlob(64, 0.03), gap),
    ...[innerStrands, outerStrands].flatMap((strands) => [
      strokePath(strands, gap, 6),
      strokePath(strands, strand, 4),
    ]),
  ];
}

export const GRAIN_MOTIFS = {
  oats: drawOats,
  glutenFreeOats: drawOats,
  brownRice: () =>
    drawGrainMound({ base: '#EAD6B0', light: '#FDF6E6', dark: '#D2B585', length: 4 }),
  bulgur: () => drawGrainMound({ base: '#E3B96C', light: '#F7DFA6', dark: '#C4934A', length: 1.2 }),
  quinoa: () => drawGrainMound({ base: '#E6D09E', light: '#FAF0D2', dark: '#A8603E' }),
  bread: () => drawToast(TIN_LOAF_SLICE, { crust: '#9A5F2C', crumb: '#DDB073', speck: '#B5803F' }),
  ryeBread: () =>
    drawToast(drawRoundedRect(60, 74, 12), {
      crust: '#6B4226',
      crumb: '#9E6E45',
      speck: '#C9A070',
    }),
  glutenFreeBread: drawPaleToast,
  eggFreeBread: drawPaleToast,
  spaghetti: () => drawSpaghetti({ strand: '#F5DBA3', gap: '#D6AA62' }),
  cornSpaghetti: () => drawSpaghetti({ strand: '#FBE08A', gap: '#DDB04A' }),
  crispbread: () => [
    strokePath(drawRoundedRect(56, 100, 6), '#A9773F', 2, '#CFA368'),
    strokePath(
      repeatPath(
        'M0,-23L0,-22M0,-8L0,-7M0,7L0,8M0,22L0,23',
        arrangeRow({ gap: 12.5, count: 8, angle: 90 }),
      ),
      '#A9773F',
      2.6,
    ),
  ],
  riceCakes: () => [
    strokePath(drawBlob(39, 0.015, 26), '#D6BC8C', 2, '#F0E2C2'),
    strokePath(drawSpecks({ radius: 35, count: 50, length: 2 }), '#DCC391', 2.8),
  ],
  wrap: () => [
    strokePath('M-27,-28C-36,-72 36,-72 27,-28L22,48Q0,60 -22,48Z', '#BE9153', 1.5, '#D9B277'),
  ],
  wrapFold: () => [
    strokePath('M28,-24Q10,0 -25,8L-22,52Q0,62 23,52Z', '#C79C5E', 1.3, '#E3C189'),
    strokePath('M-28,-24Q10,-10 24,34L23,52Q0,62 -23,52Z', '#C79C5E', 1.3, '#EED3A1'),
    strokePath(
      'M-19,-6L-14,-1M-4,14L1,19M-15,24L-12,28M7,38L11,43M-10,44L-6,47M18,2L19,5',
      '#C8965A',
      3,
    ),
  ],
  cornTortillas: () => [
    strokePath('M0,-64C44,-64 42,34 0,34C-42,34 -44,-64 0,-64Z', '#D9A93F', 1.5, '#F2CF6E'),
  ],
  tortillaFold: () => [
    strokePath('M-3,-64C-44,-60 -42,34 0,34C-18,14 -22,-36 -3,-64Z', '#D9A93F', 1.3, '#F9E094'),
    fillPath(
      drawCircle(1.8, -23, -26) + drawCircle(1.5, -25, -8) + drawCircle(2, -19, 10),
      '#D9A04A',
    ),
  ],
};
