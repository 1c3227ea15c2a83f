import { BREATH_FIGURES } from './breath.js';
import { CARDIO_FIGURES } from './cardio.js';
import { GLIDE_FIGURES } from './glide.js';
import { POSTURE_FIGURES } from './posture.js';
import { HIP_FIGURES } from './release/hips.js';
import { LEG_FIGURES } from './release/legs.js';
import { LOWER_BACK_FIGURES } from './release/lowerBack.js';
import { NECK_FIGURES } from './release/neck.js';
import { SHOULDER_FIGURES } from './release/shoulders.js';
import { UPPER_BACK_FIGURES } from './release/upperBack.js';
import { CORE_AND_BALANCE_FIGURES } from './strength/coreAndBalance.js';
import { LOWER_BODY_FIGURES } from './strength/lowerBody.js';
import { UPPER_BODY_FIGURES } from './strength/upperBody.js';

function listFigures(groups, defaults) {
  return groups
    .flatMap((group) => Object.entries(group))
    .map(([id, figure]) => ({ id, ...defaults, ...figure }));
}

export const FIGURES = [
  ...listFigures(
    [
      NECK_FIGURES,
      SHOULDER_FIGURES,
      UPPER_BACK_FIGURES,
      LOWER_BACK_FIGURES,
      HIP_FIGURES,
      LEG_FIGURES,
    ],
    { kind: 'release', loopSeconds: 10 },
  ),
  ...listFigures([GLIDE_FIGURES], { kind: 'glide' }),
  ...listFigures([BREATH_FIGURES], { kind: 'breath', loopSeconds: 10, eyes: 'closed' }),
  ...listFigures([LOWER_BODY_FIGURES, UPPER_BODY_FIGURES, CORE_AND_BALANCE_FIGURES], {
    kind: 'strength',
    hasShoes: true,
  }),
  ...listFigures([POSTURE_FIGURES], { kind: 'posture' }),
  ...listFigures([CARDIO_FIGURES], { kind: 'cardio', hasShoes: true }),
];
