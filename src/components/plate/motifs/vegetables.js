import { fillPath, strokePath } from '../layers';
import { drawBlob, drawCircle, drawRoundedRect, drawSpecks, repeatPath } from '../paths';
import { arrangeCluster, arrangeRing } from '../placements';

const LEAF = 'M0,-16C12,-10 12,7 0,12C-12,7 -12,-10 0,-16Z';
const LEAF_VEINS = 'M0,-10L0,16M0,-1L5,-6M0,5L-5,0';

function drawRoundSlice({ skin, flesh, seed }) {
  return [
    strokePath(drawCircle(11), skin, 2.2, flesh),
    strokePath(repeatPath('M-1,0L1.4,0', arrangeRing({ radius: 4.6, count: 6 })), seed, 1.7),
  ];
}

function drawKernels({ outline, skin, highlight }) {
  const cluster = { radius: 11, count: 8 };
  return [
    strokePath(drawSpecks(cluster), outline, 7.2),
    strokePath(drawSpecks(cluster), skin, 5.8),
    strokePath(drawSpecks({ ...cluster, x: -0.9, y: -0.9 }), highlight, 1.7),
  ];
}

export const VEGETABLE_MOTIFS = {
  broccoli: () => [
    strokePath('M0,2L0,15M0,9L-6,1M0,9L6,1', '#9CCB6B', 5.5),
    strokePath('M-9,-1L-9,-2M-5,-9L-4,-9M4,-9L5,-9M9,-1L9,-2M0,-3L0,-4', '#26753A', 13),
    strokePath(
      'M-10,-3L-10,-3.4M-5,-10L-4.6,-10M4,-10L4.4,-10M9,-3L9,-3.4M0,-3L0,-3.4',
      '#429A4C',
      7.5,
    ),
    strokePath(drawSpecks({ y: -6, radius: 9, count: 8 }), '#7CC470', 1.7),
  ],
  peas: () => drawKernels({ outline: '#3F8F34', skin: '#74BF45', highlight: '#C4E89A' }),
  sweetcorn: () => drawKernels({ outline: '#DDA018', skin: '#FBD13D', highlight: '#FFF0A8' }),
  newPotatoes: () => [
    strokePath('M-15,0C-15,-15 15,-15 15,0C15,14 -15,14 -15,0Z', '#CFA04B', 1.8, '#F3D583'),
    strokePath('M-9,-2Q-6,-7 1,-7', '#FCEDBB', 3),
    strokePath(drawSpecks({ x: 2, y: 1, radius: 7, count: 4, length: 1.8 }), '#5C9A44', 1.2),
  ],
  sweetPotato: () => [
    strokePath('M-3,-27Q19,0 -3,27Q-9,0 -3,-27Z', '#A8481F', 2, '#E9772B'),
    fillPath('M-3,-25Q8,0 -3,25Q-8,0 -3,-25Z', '#F9A04A'),
  ],
  cherryTomatoes: () => [
    strokePath(drawCircle(8.5), '#D42F24', 2.2, '#F2573F'),
    fillPath('M-1.3,-5.5C-8,-4 -8,4 -1.3,5.5ZM1.3,-5.5C8,-4 8,4 1.3,5.5Z', '#CF3320'),
    strokePath('M-3.6,-2L-3.4,-1.8M-3.6,2L-3.4,1.8M3.6,-2L3.4,-1.8M3.6,2L3.4,1.8', '#FFD27A', 1.6),
  ],
  redPepper: () => [
    strokePath('M-3,-14Q7,-2 -2,14', '#C9221C', 6.5),
    strokePath('M-3,-13Q5.5,-2 -2.5,12', '#F65D45', 2.6),
  ],
  redOnion: () => [
    strokePath('M-3,-11Q10,0 -3,11M-6,-6Q1,0 -6,6', '#8E3A7C', 3.8),
    strokePath('M-4,-10Q8,0 -4,10M-7,-5Q-1,0 -7,5', '#EBC9E4', 1.5),
  ],
  carrot: () => [
    strokePath(drawRoundedRect(8, 42, 2), '#DD6A14', 1, '#F88C28'),
    strokePath('M-1,-16L-1,14', '#FDB666', 2),
  ],
  gratedCarrot: () => [strokePath(drawSpecks({ radius: 9, count: 7, length: 11 }), '#F88C28', 2.3)],
  cucumber: () => drawRoundSlice({ skin: '#3C8A43', flesh: '#DDF0C0', seed: '#A9D287' }),
  courgette: () => drawRoundSlice({ skin: '#33753A', flesh: '#EEE7A4', seed: '#CDB45E' }),
  mangetout: () => [
    strokePath('M0,-18Q12,0 1,18Q-8,0 0,-18Z', '#4E9E38', 1.2, '#85C953'),
    strokePath('M1,-8L1,-7.5M1.5,0L1.5,0.5M1,8L1,8.5', '#B5E285', 3.6),
  ],
  greenBeans: () => [
    strokePath('M-1,-24Q5,-2 -1,24', '#35853A', 6),
    strokePath('M-1.6,-21Q3.4,-2 -1,18', '#6DB955', 2),
  ],
  spinach: () => [
    strokePath(LEAF, '#1F6432', 0.8, '#2F8541'),
    strokePath(LEAF_VEINS, '#7DBF74', 1.2),
  ],
  rocket: () => [
    strokePath(
      'M0,-20Q7,-16 3,-10Q12,-11 4,-2Q13,-1 3,6Q8,9 1,12L0,20L-1,12Q-8,9 -3,6Q-13,-1 -4,-2Q-12,-11 -3,-10Q-7,-16 0,-20Z',
      '#357F35',
      0.9,
      '#54A544',
    ),
    strokePath('M0,-14L0,18', '#A5D784', 1.1),
  ],
  lettuce: () => [
    strokePath(
      'M0,-22Q7,-24 10,-18Q17,-16 15,-9Q19,-3 15,3Q14,16 0,23Q-14,16 -15,3Q-19,-3 -15,-9Q-17,-16 -10,-18Q-7,-24 0,-22Z',
      '#4F9E3B',
      0.7,
      '#72BC4B',
    ),
    fillPath('M0,-17C15,-16 14,10 0,21C-14,10 -15,-16 0,-17Z', '#BDE28A'),
    strokePath('M0,-14L0,21M0,2L8,-8M0,2L-8,-8M0,13L8,4M0,13L-8,4', '#E8F6C9', 1.3),
  ],
  mushrooms: () => [
    strokePath(
      'M-12,2C-13,-14 13,-14 12,2Q8,5 4,2L4,11Q0,13 -4,11L-4,2Q-8,5 -12,2Z',
      '#85552F',
      1.8,
      '#DDBE94',
    ),
    strokePath('M-9,0Q-6,-3 -4,0M9,0Q6,-3 4,0', '#6A4024', 2.2),
  ],
  olives: () => [
    strokePath(repeatPath(drawCircle(3.3), arrangeCluster({ radius: 8, count: 2 })), '#3A2B3A', 3),
  ],
  dicedTomato: () => [fillPath(drawBlob(5, 0.2, 6), '#DD4A2B')],
  herbs: () => [
    fillPath(repeatPath(LEAF, arrangeRing({ radius: 2.6, count: 3, scale: 0.2 })), '#2F8F3F'),
  ],
  chives: () => [strokePath(drawSpecks({ radius: 15, count: 7, length: 3.4 }), '#3C9440', 1.7)],
  mint: () => {
    const placements = [
      { x: -6, angle: -50, scale: 0.65 },
      { x: 6, angle: 45, scale: 0.75 },
    ];
    return [
      fillPath(repeatPath(LEAF, placements), '#3FA85A'),
      strokePath(repeatPath(LEAF_VEINS, placements), '#A5E0A5', 0.9),
    ];
  },
};
