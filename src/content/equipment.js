/** In display order. `phrase` completes the sentence "You’ll need …". */
export const EQUIPMENT = [
  {
    id: 'chair',
    name: 'Sturdy chair',
    phrase: 'a chair',
    substitute: 'Any dining chair without wheels, on a floor where it won’t slide.',
  },
  { id: 'wall', name: 'Clear wall', phrase: 'a wall', substitute: 'A locked door works too.' },
  {
    id: 'worktop',
    name: 'Kitchen worktop',
    phrase: 'a worktop',
    substitute: 'Or a deep, solid windowsill.',
  },
  {
    id: 'mat',
    name: 'Exercise mat',
    phrase: 'a mat',
    substitute: 'Or a folded blanket on carpet.',
  },
  {
    id: 'band',
    name: 'Resistance band',
    phrase: 'a band',
    substitute: 'Or a pair of thick tights.',
  },
  {
    id: 'weights',
    name: 'Light weights, 1–3 kg',
    phrase: 'light weights',
    substitute: 'Or two full water bottles.',
  },
  {
    id: 'shoes',
    name: 'Walking shoes',
    phrase: 'comfy shoes',
    substitute: 'Any flat pair with a good grip.',
  },
  {
    id: 'treadmill',
    name: 'Treadmill',
    phrase: 'a treadmill',
    substitute: 'Or a gentle hill: up for the brisk parts, down for the easy ones.',
  },
  {
    id: 'rowingMachine',
    name: 'Rowing machine',
    phrase: 'a rowing machine',
    substitute: 'No machine? A walk counts just the same.',
  },
];
