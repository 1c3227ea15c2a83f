import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Button } from 'components/Button';
import { MealItemsEditor } from './MealItemsEditor';
import { createItemValues, parseItemValues } from './mealItemValues';

const RICE = { name: 'Rice', grams: 100, kcal: 130, proteinGrams: 2.4, fibreGrams: 0.4 };
const BEANS = { name: 'Beans', grams: 50, kcal: 60 };
const GRAMS = 'Amount in grams';
const KCAL = 'Calories in kcal';

function TestForm({ items, onSubmit }) {
  const form = useForm({ defaultValues: { items: createItemValues(items) } });
  const submitForm = form.handleSubmit((values) => onSubmit(parseItemValues(values.items)));
  return (
    <>
      <MealItemsEditor form={form} />
      <Button label="Save" onPress={submitForm} />
    </>
  );
}

function renderEditor(items) {
  const onSubmit = jest.fn();
  render(<TestForm items={items} onSubmit={onSubmit} />);
  return onSubmit;
}

/** Enters each of `texts` in turn in the last field with `label`. */
async function enterTexts(label, ...texts) {
  for (const text of texts) {
    await act(async () => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text));
  }
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('typing a weight digit by digit accumulates no rounding', async () => {
  const onSubmit = renderEditor([RICE]);

  await enterTexts(GRAMS, '', '1', '15', '150');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith([
    { name: 'Rice', grams: 150, kcal: 195, proteinGrams: 3.6, fibreGrams: 0.6 },
  ]);
});

test('typed kcal become the basis for later weights', async () => {
  const onSubmit = renderEditor([BEANS]);

  await enterTexts(KCAL, '1', '10', '100');
  await enterTexts(GRAMS, '75');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith([{ name: 'Beans', grams: 75, kcal: 150 }]);
});

test('an item keeps its own basis after an earlier item is removed', async () => {
  const onSubmit = renderEditor([RICE, BEANS]);

  await pressButton('Remove Rice');
  await enterTexts(GRAMS, '100');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith([{ name: 'Beans', grams: 100, kcal: 120 }]);
});

test('an added item takes stray spaces, a thousands separator and no weight', async () => {
  const onSubmit = renderEditor([BEANS]);

  await pressButton('Add an item');
  await enterTexts('Food', '  Fish   supper ');
  await enterTexts(KCAL, '1,200');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith([BEANS, { name: 'Fish supper', grams: null, kcal: 1200 }]);
});

test('a weight out of range blocks the save and names the range', async () => {
  const onSubmit = renderEditor([BEANS]);

  await enterTexts(GRAMS, '3001');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 1 g to 3,000 g/);
  expect(onSubmit).not.toHaveBeenCalled();
});
