import { fillPath, strokePath } from '../layers';
import { drawBlob, drawCircle, drawRoundedRect, drawSpecks, repeatPath } from '../paths';
import { arrangeCluster, arrangeRing } from '../placements';

const KERNEL = 'M0,-9C7,-3 6,8 0,8C-6,8 -7,-3 0,-9Z';

function drawCitrusWedge({ peel, flesh }) {
  return [
    strokePath('M-17,-5C-16,18 16,18 17,-5Z', peel, 2.5, '#FFFBE2'),
    fillPath('M-14,-4C-12,13.5 12,13.5 14,-4Z', flesh),
    strokePath('M-9,6L0,-4L9,6M0,-4L0,10', '#FFFBE2', 1.3),
  ];
}

export const FRUIT_AND_NUT_MOTIFS = {
  blueberries: () => [
    strokePath(drawCircle(7), '#2C2F78', 1, '#474FA8'),
    strokePath('M-4.4,-1Q-4,-4 -1,-4.4', '#98A2E2', 1.5),
    strokePath('M-0.6,1L2.6,1M1,-0.6L1,2.6', '#23255E', 1.5),
  ],
  raspberries: () => [
    fillPath(drawBlob(10, 0.06), '#B81B47'),
    strokePath(
      repeatPath('M0,0L0.2,0', [
        ...arrangeRing({ radius: 7.2, count: 9 }),
        ...arrangeRing({ radius: 2.7, count: 3 }),
      ]),
      '#EC4570',
      4.2,
    ),
  ],
  strawberries: () => [
    strokePath('M0,-11C14,-18 18,2 0,16C-18,2 -14,-18 0,-11Z', '#D21F35', 2, '#F04A55'),
    fillPath('M0,-8C8,-11 9,1 0,10C-9,1 -8,-11 0,-8Z', '#FB9C9A'),
    strokePath('M0,-7L0,5M-4,-4L-9,-6M4,-4L9,-6M-4,2L-8,3M4,2L8,3', '#FFE3DC', 1.3),
  ],
  apple: () => [
    strokePath(
      'M-4,-25C19,-16 19,16 -4,25Q0,8 -2,4Q2,0 -2,-4Q0,-8 -4,-25Z',
      '#E8CF8E',
      0.9,
      '#FFF2C6',
    ),
    strokePath('M-4,-25C19,-16 19,16 -4,25', '#D9362F', 3),
  ],
  appleHalf: () => [
    strokePath(
      'M0,-19C30,-38 40,22 8,27Q4,27 0,24Q-4,27 -8,27C-40,22 -30,-38 0,-19Z',
      '#D9362F',
      3,
      '#FFF2C6',
    ),
    fillPath('M0,-11C13,-8 13,10 0,15C-13,10 -13,-8 0,-11Z', '#F3DFA0'),
    strokePath('M0,-19Q0,-26 4,-30M-3,0L-4,4M3,0L4,4', '#6B3F20', 2.8),
  ],
  avocado: () => [
    fillPath('M-4,-21C15,-14 15,14 -4,21Q3,0 -4,-21Z', '#DCE88C'),
    strokePath('M-3.5,-19.5C12,-13 12,13 -3.5,19.5', '#A9CE58', 3.4),
    strokePath('M-4,-21C15,-14 15,14 -4,21', '#548F32', 1.8),
  ],
  dicedAvocado: () => [strokePath(drawRoundedRect(9, 10, 2.5), '#5E9A35', 1.5, '#BCD968')],
  lemon: () => drawCitrusWedge({ peel: '#F2C318', flesh: '#FBE262' }),
  lime: () => drawCitrusWedge({ peel: '#55A038', flesh: '#B7DD6B' }),
  almonds: () => [
    strokePath(KERNEL, '#8F5226', 1, '#BE7A3F'),
    strokePath('M-1.6,-3L-2,4M1.6,-3L2,4', '#DDA56A', 1),
  ],
  walnuts: () => [
    strokePath(drawBlob(8.5, 0.2, 14), '#86501F', 1, '#C48B4A'),
    strokePath('M0,-7L0,7M-3,-5Q-7,-2 -3,0Q-7,3 -3,5M3,-5Q7,-2 3,0Q7,3 3,5', '#86501F', 1.1),
  ],
  cashews: () => [
    strokePath('M-2,-5Q7,0 -2,5', '#C99E5C', 6.4),
    strokePath('M-2,-5Q7,0 -2,5', '#F6E0B2', 4.6),
  ],
  pistachios: () => [
    strokePath(
      repeatPath(KERNEL, arrangeCluster({ radius: 7, count: 2, scale: 0.62 })),
      '#8A6A4A',
      0.9,
      '#A9C653',
    ),
  ],
  pumpkinSeeds: () => [
    strokePath(
      repeatPath(KERNEL, arrangeCluster({ radius: 8, count: 3, scale: 0.45 })),
      '#41592A',
      0.6,
      '#688740',
    ),
  ],
  sesameSeeds: () => [
    strokePath(drawSpecks({ radius: 10, count: 7, length: 1.4 }), '#FFF6DF', 1.8),
  ],
  chiaSeeds: () => [strokePath(drawSpecks({ radius: 14, count: 24, length: 0.6 }), '#4A4440', 1.4)],
};
