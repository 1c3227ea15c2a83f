import { getRamp, interpolateHermite, rotatePoint } from '../geometry/vectors.js';
import { plantFoot } from '../rig/constraints.js';

// Phases of one leg's cycle, which starts at heel strike.
const FOOT_FLAT_PHASE = 0.12;
const HEEL_OFF_PHASE = 0.3;
const TOE_OFF_PHASE = 0.6;
const TOES_STRAIGHT_PHASE = 0.92;
const LOWEST_HIP_PHASE = 0.03;

const HEEL_STRIKE_DEG = 17;
const TOE_OFF_DEG = 48;

// The fraction of the stance length by which the foot lands ahead of the hip.
const HEEL_STRIKE_RATIO = 0.4;
const SWING_SLOPES = {
  x: { startSlope: -6, endSlope: -22 },
  y: { startSlope: -19, endSlope: 9 },
  footDeg: { startSlope: -50, endSlope: 0 },
};

function getStanceLeg(phase, stanceLength) {
  const heelPivotDeg = HEEL_STRIKE_DEG * (1 - getRamp(phase, 0, FOOT_FLAT_PHASE)) ** 2;
  const ballPivotDeg = TOE_OFF_DEG * getRamp(phase, HEEL_OFF_PHASE, TOE_OFF_PHASE) ** 2;
  return plantFoot({
    floorX: stanceLength * (HEEL_STRIKE_RATIO - phase / TOE_OFF_PHASE),
    footDeg: heelPivotDeg - ballPivotDeg,
  });
}

function getSwingLeg(phase, stanceLength) {
  const toeOff = getStanceLeg(TOE_OFF_PHASE, stanceLength);
  const heelStrike = getStanceLeg(0, stanceLength);
  const swingProgress = getRamp(phase, TOE_OFF_PHASE, 1);

  const interpolateSwing = (start, end, slopes) =>
    interpolateHermite({ start, end, ...slopes }, swingProgress);
  return {
    target: [
      interpolateSwing(toeOff.target[0], heelStrike.target[0], SWING_SLOPES.x),
      interpolateSwing(toeOff.target[1], heelStrike.target[1], SWING_SLOPES.y),
    ],
    footDeg: interpolateSwing(toeOff.footDeg, heelStrike.footDeg, SWING_SLOPES.footDeg),
    toeBendDeg: TOE_OFF_DEG * (1 - getRamp(phase, TOE_OFF_PHASE, TOES_STRAIGHT_PHASE)),
  };
}

/**
 * Returns a `getPose` function for two steps on the spot. `stanceLength` is how far a foot travels
 * while it is on the ground, and `hipBounce` is the amplitude of the hip's rise and fall.
 */
export function createGait({ stanceLength, hipHeight, hipBounce, leanDeg, inclineDeg = 0, arm }) {
  const getLeg = (phase) => {
    const leg = (phase <= TOE_OFF_PHASE ? getStanceLeg : getSwingLeg)(phase, stanceLength);
    return {
      ...leg,
      target: rotatePoint(leg.target, -inclineDeg),
      footDeg: leg.footDeg + inclineDeg,
    };
  };
  const getArm = (phase) => {
    const swing = -Math.cos(2 * Math.PI * phase);
    return {
      hand: arm.hand,
      shoulderDeg: arm.shoulderDeg + arm.shoulderSwingDeg * swing,
      elbowDeg: arm.elbowDeg + arm.elbowSwingDeg * swing,
    };
  };
  return (progress) => {
    const farPhase = (progress + 0.5) % 1;
    return {
      hip: [0, -hipHeight + hipBounce * Math.cos(4 * Math.PI * (progress - LOWEST_HIP_PHASE))],
      pelvisTiltDeg: leanDeg,
      headDeg: -leanDeg,
      nearLeg: getLeg(progress),
      farLeg: getLeg(farPhase),
      nearArm: getArm(progress),
      farArm: getArm(farPhase),
    };
  };
}
