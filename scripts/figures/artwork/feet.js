// Foot coordinates: the ankle is the origin. Side feet point along +x.
import { getRamp, subtractVectors, transformPoint } from '../geometry/vectors.js';
import { COLORS } from './palette.js';
import { createFill, createStroke, mapShape } from './shapes.js';

export const ANKLE_HEIGHT = 7;
export const HEEL = [-4.6, ANKLE_HEIGHT];
export const BALL = [11.5, ANKLE_HEIGHT];

const TOE_BEND_START_X = 10;
const TOE_BEND_END_X = 14;

const FEET = {
  side: ({ skin }) => [
    createFill(
      'M-3,-1.5 C-3.2,1 -5.2,2.8 -5.1,5 C-5,6.5 -4,7 -2.4,7 C1,7 3,6.4 5.5,6.6 C8,6.8 9,7 11.5,7 L17,7 C18.8,7 18.8,5.1 17.2,4.8 C15.6,4.4 14.2,4.2 12.6,3.7 C8.6,2.3 4.4,0.8 2.9,-2 Q0,-3.6 -3,-1.5 Z',
      skin,
    ),
  ],
  // Toes along +y, in line with the shin.
  pointed: ({ skin }) => [
    createFill(
      'M-2.8,-3.4 C-3,-1.4 -5.4,-0.8 -5.5,1.8 C-5.5,4.4 -3,5.8 -2.2,8.4 C-1.6,10.4 -1.7,12.6 -0.4,14.6 C0.4,16 1,17.4 2,18.8 C2.9,19.9 4.2,19.4 4.2,18 C4.3,14 4.2,10 3.9,6.6 C3.6,3.4 2.7,0.6 2.8,-3.4 Z',
      skin,
    ),
  ],
  // Resting on the opposite knee: the shin arrives from +x and the toes hang towards the viewer.
  crossed: ({ skin }) => [
    createFill(
      'M0,-2.9 C-2.4,-3 -4.4,-5.4 -6.8,-4.2 C-9,-3 -8.6,-0.2 -10.4,2 C-12,3.8 -14.6,4.6 -15.8,7 C-17.4,9.6 -17.2,11.4 -15.4,11.6 C-13.4,12 -11.6,11.2 -9.8,9.4 C-6.6,6.4 -3.4,3.4 0,2.9 Z',
      skin,
    ),
    createStroke(['M-13.6,8.2 L-15.4,11', 'M-12.2,9.2 L-13.5,11.3'], COLORS.skinLine, 0.24, 0.65),
  ],
  front: ({ skin }) => [
    createFill(
      'M-2.8,-1.5 C-3.3,1 -3.4,3 -3.2,5.4 C-3.2,7.6 -1.8,8.3 0.4,8.3 C3,8.3 6.4,8 7.1,6.8 C7.5,5.4 3.4,2.6 2.8,-1.5 Z',
      skin,
    ),
    createStroke(
      ['M-0.2,6.5 L0.1,8', 'M1.8,6.5 L2.2,7.9', 'M3.5,6.3 L4,7.7', 'M5,6.1 L5.6,7.3'],
      COLORS.skinLine,
      0.24,
      0.65,
    ),
  ],
  back: ({ skin }) => [
    createFill('M0,1 C3,2 6.6,3.6 6.8,5.4 C6.8,6.6 4,6.6 0,6.6 Z', COLORS.skinShade),
    createFill(
      'M-2.8,-1.5 C-2.7,1.5 -3.6,3.4 -3.4,5.2 C-3.2,7.6 3,7.6 3.3,5.2 C3.5,3.4 2.7,1.5 2.8,-1.5 Z',
      skin,
    ),
  ],
  sideShoe: ({ shoe, sole }) => [
    createFill(
      'M-4.2,-1.2 C-5.2,1 -5.9,3 -5.6,5.6 L11.5,6 L19,5.6 C19.2,3.4 16,2.8 13,2 C9.4,0.8 6.4,-0.8 4.2,-2.6 C2.8,-2.4 2,0.4 -0.6,0.4 C-2.2,0.4 -3,-1.2 -4.2,-1.2 Z',
      shoe,
    ),
    createFill(
      'M-5.8,4.2 L11.5,5.1 L19.2,4.9 C19.6,6.2 18.6,7 16.6,7 L11.5,7 L-4.4,7 C-6,7 -6.2,5.6 -5.8,4.2 Z',
      sole,
    ),
    createStroke('M-4.8,6.8 L11.5,6.8 L17.6,6.8', COLORS.slateDark, 0.5),
    createStroke(['M5.4,-0.8 L4.5,0.6', 'M7.5,0.4 L6.7,1.8', 'M9.6,1.4 L9,2.6'], sole, 0.5),
  ],
  frontShoe: ({ shoe, sole }) => [
    createFill(
      'M-3.3,-0.6 Q0,-2.6 3.3,-0.6 C4,2 6.4,3.6 6.4,6.4 L-4.2,6.4 C-4.4,3.6 -3.8,1.6 -3.3,-0.6 Z',
      shoe,
    ),
    createFill(
      'M-4.4,5.4 Q1,6.8 6.6,5.4 C7,7.4 6,8.2 4.6,8.2 L-2.6,8.2 C-4.2,8.2 -4.7,7.2 -4.4,5.4 Z',
      sole,
    ),
    createStroke('M-3.4,8 Q1,8.5 5.6,8', COLORS.slateDark, 0.5),
    createStroke(['M-1.1,0.4 L1.7,0.3', 'M-0.9,1.9 L2.1,1.8', 'M-0.7,3.4 L2.5,3.3'], sole, 0.5),
  ],
};

/** A positive `toeBendDeg` bends the toes upwards about the ball of the foot. */
export function createFootShapes({ foot, toeBendDeg }, tones) {
  const bendPoint = (point) => {
    const rotationDeg = -toeBendDeg * getRamp(point[0], TOE_BEND_START_X, TOE_BEND_END_X);
    return transformPoint({ position: BALL, rotationDeg }, subtractVectors(point, BALL));
  };
  return FEET[foot](tones).map((shape) => mapShape(shape, bendPoint));
}
