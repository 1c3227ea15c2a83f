import { RadioGroup } from 'components/OptionGroups';
import {
  AGE_BAND_OPTIONS,
  MINUTES_OPTIONS,
  STIFFNESS_OPTIONS,
  TENSION_OPTIONS,
} from 'content/profileOptions';
import { RegionsInput } from './RegionsInput';
import { WindowInput } from './WindowInput';

/**
 * @typedef {object} Question
 * @property {string} id
 * @property {string} title
 * @property {string} subtitle
 * @property {import('react').ComponentType<{ answers: object, isEditing?: boolean, onChange: (changes: object) => void }>} Input
 *   `answers` and `changes` are fields of Profile.
 * @property {(answers: object) => boolean} isAnswered
 */

function createChoiceQuestion({ field, title, subtitle, options }) {
  function Input({ answers, onChange }) {
    return (
      <RadioGroup
        label={title}
        options={options}
        value={answers[field]}
        onChange={(value) => onChange({ [field]: value })}
      />
    );
  }
  return { id: field, title, subtitle, Input, isAnswered: (answers) => field in answers };
}

/** @type {Question[]} */
export const QUESTIONS = [
  createChoiceQuestion({
    field: 'ageBand',
    title: 'How old are you?',
    subtitle: 'This sets your starting pace and portions.',
    options: AGE_BAND_OPTIONS,
  }),
  createChoiceQuestion({
    field: 'stiffness',
    title: 'How stiff are you in the morning?',
    subtitle: 'Stiffer mornings get a gentler opening.',
    options: STIFFNESS_OPTIONS,
  }),
  createChoiceQuestion({
    field: 'tension',
    title: 'How tense do your days feel?',
    subtitle: 'Tenser days end with more breathing.',
    options: TENSION_OPTIONS,
  }),
  createChoiceQuestion({
    field: 'minutesPerDay',
    title: 'How long do you have for a session?',
    subtitle: 'Most days have two sessions. Walks and other cardio have their own length.',
    options: MINUTES_OPTIONS,
  }),
  {
    id: 'tensionRegions',
    title: 'Where do you hold tension?',
    subtitle: 'Tap every area that feels tight.',
    Input: RegionsInput,
    isAnswered: ({ tensionRegions = [] }) => tensionRegions.length > 0,
  },
  {
    id: 'window',
    title: 'When would you like to eat?',
    subtitle: 'Your meals sit inside a daily window.',
    Input: WindowInput,
    isAnswered: (answers) => 'targetWindowHours' in answers,
  },
];
