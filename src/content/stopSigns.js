export const STOP_SIGNS_INTRODUCTION =
  'A mild stretch or warm, working muscles are fine. Nothing here should hurt.';

/** Ordered by urgency, highest first. */
export const STOP_SIGN_GROUPS = [
  {
    title: 'Stop and call emergency services',
    isEmergency: true,
    signs: [
      'Pain or pressure in your chest, or spreading to your arm, jaw or back',
      'Struggling for breath, fainting, or feeling sick with a cold sweat',
      'Sudden weakness, slurred speech, loss of vision or a severe headache',
    ],
  },
  {
    title: 'Stop and talk to your doctor',
    isEmergency: false,
    signs: [
      'Sharp or growing pain, or sudden new back pain',
      'Dizziness, or a racing or uneven heartbeat',
      'Numbness, tingling or pain that runs down an arm or leg',
      'A joint that swells or gives way',
      'Leaking, or a heavy feeling in your pelvis',
    ],
  },
];

export const STOP_SIGNS_FOOTNOTE =
  'Check with your doctor or physiotherapist first if you have a heart condition, osteoporosis or a replaced joint, or have had a recent operation or fall.';
