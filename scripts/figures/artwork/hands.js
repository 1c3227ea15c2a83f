// Hand coordinates: the wrist is the origin and the fingers point along +y.
import { getRamp, subtractVectors, transformPoint } from '../geometry/vectors.js';
import { COLORS } from './palette.js';
import { createFill, createStroke, mapShape } from './shapes.js';

const KNUCKLE = [-1.5, 7];
const CURL_START_Y = 5;
const FINGERTIP_Y = 15;

// Each outline is open at the wrist, so that its stroke does not cross the forearm.
const HANDS = {
  // The back of the hand, with the thumb towards +x.
  relaxed: {
    outline:
      'M-2.1,-1 C-2.1,2 -3,4.4 -3,7.2 C-3,10 -2.2,12.8 -0.6,14.7 C0.2,15.6 1.3,15.3 1.3,14.2 C1.7,12.4 1.7,10.2 1.8,8.2 C2.4,8.8 2.6,10 3.1,10.6 C3.7,11.2 4.4,10.7 4.3,9.8 C4.1,7.6 4,5.4 3.1,3.4 C2.5,2 2.1,0.8 2.1,-1',
    creases: ['M0.2,10.2 L0.4,14.2', 'M-1.4,10 L-0.8,13.6'],
  },
  open: {
    outline:
      'M-2.1,-1 C-2.2,2 -3.6,4 -3.7,7.4 L-4.1,12.4 Q-3.5,13.8 -2.6,12.8 L-2.3,14.4 Q-1.5,15.6 -0.8,14.6 Q0.2,16.4 1.1,14.6 Q2.4,15.2 2.6,13.8 L2.8,7.4 L5,9.6 Q6.6,10 6.2,8.4 C5.2,5.6 2.4,2.6 2.1,-1',
    creases: ['M-2.2,9 L-2.6,12.8', 'M-0.6,9.4 L-0.8,14.6', 'M1.1,9.4 L1.1,14.6'],
  },
  // In profile, with the palm towards -x.
  flat: {
    outline:
      'M-2,-0.7 C-3.1,1.6 -2.8,5 -2.8,8 L-2.8,14.6 C-2.8,15.9 -1.3,15.8 -1,14.6 C-0.4,12.6 0.5,10.6 0.9,8.4 C1.4,6 1.8,3 2.1,0',
    creases: ['M-0.7,4.4 Q-1,7.6 -1.7,9.6 Q-2,10.3 -2.6,10.3'],
  },
  grip: {
    outline:
      'M-2.1,-1 C-2.2,2 -3.2,4 -3.2,6.6 C-3.2,9 -2,10.2 0,10.2 C2,10.3 3.3,9.6 3.4,7.8 C4.2,5 2.4,2.4 2.1,-1',
    creases: ['M-1.4,8 L-1.2,9.6', 'M0.3,8.2 L0.4,9.9', 'M1.5,4.6 Q1.5,7.2 3.1,7.7'],
  },
  thumbUp: {
    outline:
      'M-2.1,-1 C-2.2,2 -3.4,4 -3.4,6.6 C-3.4,9 -2,10.2 0,10.2 C2,10.3 3.3,9.6 3.3,7.2 L6.6,7.2 C8,7 8,5.4 6.6,5.1 C4,4.4 2.4,2.4 2.1,-1',
    creases: ['M-1.6,7.4 L-1.5,9.6', 'M0,7.4 L0,9.9', 'M1.6,7.4 L1.6,9.7'],
  },
  // Knuckles towards the viewer, for a forearm that points out of the picture.
  fist: {
    outline:
      'M-3.4,-2.6 C-3,-4.8 2.6,-5 3.4,-2.8 C4,-1 4,1.6 3.2,3.2 C2.2,4.8 -2.4,4.8 -3.2,3 C-3.8,1.4 -3.8,-1 -3.4,-2.6 Z',
    creases: ['M-3,-1.8 L1,-1.9', 'M-3.2,0.2 L1.2,0.2', 'M-3,2.1 L0.8,2.2'],
  },
};

/** A positive `fingerCurlDeg` bends the fingers towards -x. */
export function createHandShapes({ hand, fingerCurlDeg, hasOutline }, tones) {
  const curlPoint = (point) => {
    const rotationDeg = fingerCurlDeg * getRamp(point[1], CURL_START_Y, FINGERTIP_Y);
    return transformPoint({ position: KNUCKLE, rotationDeg }, subtractVectors(point, KNUCKLE));
  };
  const { outline, creases } = HANDS[hand];
  return [
    createFill(outline, tones.skin),
    createStroke(hasOutline ? [outline, ...creases] : creases, COLORS.skinLine, 0.3, 0.7),
  ].map((shape) => mapShape(shape, curlPoint));
}
