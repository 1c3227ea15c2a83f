import { MIN_DAILY_KCAL } from 'domain/calories';
import { INITIAL_WINDOW_HOURS } from 'domain/plans';

const REASONS = {
  estimate: {
    icon: 'person-outline',
    title: 'Worked out for you',
    description: 'We estimate what you use in a day from your weight, height and age.',
  },
  deficit: {
    icon: 'leaf-outline',
    title: 'A little less than you use',
    description: 'Change comes gently, and the next step waits until you confirm a review.',
  },
  floor: {
    icon: 'shield-checkmark-outline',
    title: 'As low as we go',
    description: 'We never set less than this, so there’s always room for proper meals.',
  },
  maintenance: {
    icon: 'leaf-outline',
    title: 'Enough to stay steady',
    description: 'Nothing is taken off now, so this is about what you use.',
  },
  rebalance: {
    icon: 'swap-horizontal-outline',
    title: 'Bigger days are fine',
    description: 'After one, the next three days are a little lighter, and we’ll say why.',
  },
  lowBmi: {
    icon: 'heart-outline',
    title: 'Nothing taken off',
    description:
      'At your weight and height there’s no need to eat less. Your meals are here to keep you strong.',
  },
  healthCondition: {
    icon: 'heart-outline',
    title: 'Nothing taken off',
    description: `Because of what you told us, there are no lighter days or fasting prompts, and your eating window stays at ${INITIAL_WINDOW_HOURS} hours.`,
  },
  doctor: {
    icon: 'chatbubbles-outline',
    title: 'Have a word with your doctor',
    description: 'Please talk to them before you change how you eat or drink.',
  },
};

function listReasonIds({ safeguard, baseKcal, isMaintenance }) {
  if (safeguard === 'healthCondition') return ['healthCondition', 'doctor'];
  if (safeguard === 'lowBmi') return ['lowBmi'];
  if (baseKcal === MIN_DAILY_KCAL) return ['floor'];
  return [isMaintenance ? 'maintenance' : 'deficit', 'rebalance'];
}

/** Returns the explanation of `plan.baseKcal`, as props of ListRows. */
export function listTargetReasons(plan) {
  return ['estimate', ...listReasonIds(plan)].map((id) => REASONS[id]);
}
