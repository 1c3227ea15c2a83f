import { listTargetReasons } from './targetReasons';

const PLAN = { baseKcal: 1600, safeguard: null, isMaintenance: false };

test.each([
  [{}, ['A little less than you use', 'Bigger days are fine']],
  [{ isMaintenance: true }, ['Enough to stay steady', 'Bigger days are fine']],
  [{ baseKcal: 1200 }, ['As low as we go']],
  [{ safeguard: 'lowBmi' }, ['Nothing taken off']],
  [{ safeguard: 'healthCondition' }, ['Nothing taken off', 'Have a word with your doctor']],
])('explains a plan with %j', (changes, expectedTitles) => {
  const titles = listTargetReasons({ ...PLAN, ...changes }).map((reason) => reason.title);

  expect(titles).toEqual(['Worked out for you', ...expectedTitles]);
});
