export const PHASES = [
  { number: 1, name: 'Ease in', summary: 'Learn the movements and find your daily rhythm.' },
  { number: 2, name: 'Build', summary: 'Longer holds, longer walks and a little more strength.' },
  { number: 3, name: 'Strengthen', summary: 'Fuller movements, with light weights and a band.' },
  { number: 4, name: 'Sustain', summary: 'Turn what you have built into a routine that lasts.' },
];
