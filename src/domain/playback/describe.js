import { getExercise } from 'content/exercises';
import { capitalizeText } from 'utils/format';

import { describeBlock } from '../sessions';
import { getCurrentBlock, getCurrentStep } from './queries';

const WORK_LABELS = { hold: 'Hold', movement: 'Follow along', repetitions: 'Follow along' };

function formatSetNumber({ mode, setCount }, { setNumber }) {
  return `${mode === 'hold' ? 'Hold' : 'Set'} ${setNumber} of ${setCount}`;
}

function formatWorkLabel(block, step) {
  const parts = [
    step.side && `${capitalizeText(step.side)} side`,
    block.setCount > 1 && formatSetNumber(block, step),
  ];
  return parts.filter(Boolean).join(' · ') || WORK_LABELS[step.type];
}

/**
 * Returns the display text of the current step.
 * @returns {{ name: string, label: string, instruction: string }}
 */
export function describeStep(playback) {
  const step = getCurrentStep(playback);
  const block = getCurrentBlock(playback);
  const exercise = getExercise(block.exerciseId);
  const { name, cueText, machineSetting } = describeBlock(block);

  switch (step.type) {
    case 'getReady':
      return { name, label: 'Get ready', instruction: exercise.setupSteps.join(' ') };
    case 'switchSide':
      return { name, label: 'Other side', instruction: 'Gently change to your right side.' };
    case 'rest':
      return {
        name,
        label: 'Rest',
        instruction: `Let your breath settle. ${formatSetNumber(block, step)} is next.`,
      };
    case 'interval':
      return { name, label: machineSetting ?? exercise.name, instruction: cueText };
    default:
      return { name, label: formatWorkLabel(block, step), instruction: cueText };
  }
}
