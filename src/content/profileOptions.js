// The answers to the onboarding questions, as options of a RadioGroup.

export const AGE_BAND_OPTIONS = [
  {
    value: '45-54',
    icon: 'leaf-outline',
    title: '45–54',
    description: 'Lay the ground for the years ahead',
  },
  {
    value: '55-64',
    icon: 'flower-outline',
    title: '55–64',
    description: 'Keep your strength and ease',
  },
  {
    value: '65+',
    icon: 'sunny-outline',
    title: '65+',
    description: 'Stay steady, with a gentler start',
  },
];

export const STIFFNESS_OPTIONS = [
  { value: 0, icon: 'sunny-outline', title: 'Not stiff', description: 'I get up and go' },
  {
    value: 1,
    icon: 'partly-sunny-outline',
    title: 'A little stiff',
    description: 'It eases in a few minutes',
  },
  {
    value: 2,
    icon: 'cloud-outline',
    title: 'Quite stiff',
    description: 'It takes a while to loosen',
  },
  {
    value: 3,
    icon: 'snow-outline',
    title: 'Very stiff',
    description: 'It lasts much of the morning',
  },
];

export const TENSION_OPTIONS = [
  { value: 0, icon: 'leaf-outline', title: 'Calm', description: 'I rarely feel wound up' },
  { value: 1, icon: 'water-outline', title: 'A little tense', description: 'It comes and goes' },
  { value: 2, icon: 'pulse-outline', title: 'Quite tense', description: 'I notice it most days' },
  {
    value: 3,
    icon: 'flash-outline',
    title: 'Very tense',
    description: 'I find it hard to switch off',
  },
];

export const MINUTES_OPTIONS = [
  {
    value: 10,
    icon: 'cafe-outline',
    title: '10 minutes',
    description: 'Short and easy to keep up',
  },
  { value: 15, icon: 'time-outline', title: '15 minutes', description: 'A good place to start' },
  {
    value: 20,
    icon: 'timer-outline',
    title: '20 minutes',
    description: 'Room to settle into each hold',
  },
  {
    value: 30,
    icon: 'hourglass-outline',
    title: '30 minutes',
    description: 'Unhurried, from head to toe',
  },
];
