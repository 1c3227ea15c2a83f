import { fillPath, strokePath } from '../layers';
import { drawBlob, drawSpecks } from '../paths';

const SWIRL = 'M-17,5C-20,-12 -2,-21 10,-14C21,-6 16,12 3,13C-8,13 -11,0 -3,-5Q5,-8 6,1';

function drawDollop(color, swirlColor) {
  return [strokePath(drawBlob(26, 0.07), swirlColor, 0.7, color), strokePath(SWIRL, swirlColor, 2)];
}

function drawStew({ base, light, dark }) {
  return [
    fillPath(drawBlob(60, 0.04, 18), base),
    strokePath(drawSpecks({ radius: 52, count: 26, length: 4 }), light, 5.5),
    strokePath(drawSpecks({ radius: 55, count: 34, length: 1.5, angle: 70 }), dark, 2.2),
  ];
}

export const SAUCE_MOTIFS = {
  yogurt: () => drawDollop('#FFFFFF', '#E9E4DA'),
  soyaYogurt: () => drawDollop('#FFF9E9', '#EBDFC3'),
  softCheese: () => drawDollop('#FFFDF6', '#EEE7D5'),
  hummus: () => drawDollop('#EDD09A', '#D6AB5E'),
  cottageCheese: () => [
    strokePath(drawBlob(26, 0.08, 22), '#E6DFCF', 0.7, '#F5F0E3'),
    strokePath(drawSpecks({ radius: 22, count: 30, length: 1, angle: 9 }), '#E3DAC5', 5),
    strokePath(drawSpecks({ radius: 22, count: 30, length: 1 }), '#FFFFFF', 5),
  ],
  crushedAvocado: () => [
    fillPath(drawBlob(27, 0.1, 16), '#9CC24E'),
    strokePath(drawSpecks({ radius: 23, count: 18, length: 3 }), '#C9DF7E', 4),
    strokePath(drawSpecks({ radius: 24, count: 12, length: 2, angle: 80 }), '#739F38', 2),
  ],
  choppedTomatoes: () => drawStew({ base: '#D4432A', light: '#E55F37', dark: '#AE2E1D' }),
  chilliSauce: () => drawStew({ base: '#CF4E24', light: '#E46F36', dark: '#A83619' }),
  redLentils: () => drawStew({ base: '#EDA92B', light: '#F7C552', dark: '#D5831B' }),
  honey: () => [strokePath('M-16,-8Q14,-20 -8,-1Q26,-12 0,8Q20,3 14,12', '#F0B02E', 2.4)],
  cinnamon: () => [strokePath(drawSpecks({ radius: 12, count: 22 }), '#A9642F', 1.5)],
  redSpice: () => [strokePath(drawSpecks({ radius: 15, count: 12, length: 1 }), '#CB3E1F', 1.6)],
};
