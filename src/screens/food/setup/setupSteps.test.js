import { listSetupSteps } from './setupSteps';

test('asks only for height when a weight is known', () => {
  const [step] = listSetupSteps({ heightCm: null, healthConditions: null }, 70);

  expect(step).toMatchObject({ title: 'What’s your height?', names: ['height'] });
});

test('omits the measurements when both are known', () => {
  const steps = listSetupSteps({ heightCm: 163, healthConditions: null }, 70);

  expect(steps.map((step) => step.id)).toEqual(['avoidedFoods', 'healthConditions']);
});

test('omits the questions when they are answered', () => {
  const steps = listSetupSteps({ heightCm: 163, healthConditions: [] }, null);

  expect(steps.map((step) => step.id)).toEqual(['measurements']);
});
