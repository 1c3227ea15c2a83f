import { fillPath, SHADOW_COLOR, strokePath } from './layers';
import { drawCircle, drawRoundedRect, repeatPath } from './paths';
import { arrangeRing } from './placements';

export const GLAZES = {
  white: { rim: '#FFFFFF', well: '#F6F8FB', edge: '#D9E1EC' },
  blue: { rim: '#4F86D9', well: '#E4EDFA', edge: '#3A6FC0' },
  sky: { rim: '#D3E4F7', well: '#E7F0FB', edge: '#B3CBE8' },
  sage: { rim: '#A5C9B7', well: '#E3F0E9', edge: '#86B19C' },
  teal: { rim: '#2F8891', well: '#D7ECEC', edge: '#236F78' },
  clay: { rim: '#E09A76', well: '#FBE9DD', edge: '#C9805C' },
};

function drawRoundVessel({ rim, well, edge }, wellRadius) {
  return [
    fillPath(drawCircle(95, 0, 4), SHADOW_COLOR),
    strokePath(drawCircle(95), edge, 1.5, rim),
    strokePath(drawCircle(wellRadius), edge, 1, well),
  ];
}

export function drawPlate(glaze) {
  return drawRoundVessel(glaze, 78);
}

export function drawBowl(glaze) {
  return drawRoundVessel(glaze, 86);
}

export function drawSkillet() {
  const handles = repeatPath(
    'M-4,-20C24,-22 24,22 -4,20',
    arrangeRing({ radius: 90, count: 2, angle: -45 }),
  );
  return [strokePath(handles, '#566173', 7), strokePath(drawCircle(87), '#566173', 7, '#303845')];
}

export function drawRoastingTin() {
  return [
    strokePath(drawRoundedRect(192, 60, 14), '#3A6FC0', 6),
    strokePath(drawRoundedRect(172, 156, 36), '#3A6FC0', 5, '#FFFFFF'),
    fillPath(drawRoundedRect(156, 140, 28), '#F5DFB4'),
  ];
}
