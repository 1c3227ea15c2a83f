import { formatCount } from 'utils/format';
import { formatWeight } from 'utils/units';

/** The texts and entry route of each HealthSample type. */
export const SAMPLE_TYPES = {
  weight: {
    icon: 'scale-outline',
    addLabel: 'Add weight',
    historyTitle: 'Weight history',
    entryRoute: 'WeightEntry',
    formatValue: formatWeight,
  },
  steps: {
    icon: 'footsteps-outline',
    addLabel: 'Add steps',
    historyTitle: 'Steps history',
    entryRoute: 'StepsEntry',
    formatValue: (stepCount) => formatCount(stepCount, 'step'),
  },
};
