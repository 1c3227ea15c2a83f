import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { FormField } from 'components/FormField';
import { IconButton } from 'components/IconButton';
import { Pill } from 'components/Pill';
import { QuantityField } from 'components/QuantityField';
import { MAX_ITEM_COUNT, sumItemKcal, validateItemName } from 'domain/mealItems';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { formatCount, formatNumber } from 'utils/format';
import { getQuantityTexts, parseQuantity } from 'utils/units';
import {
  createBlankItemValue,
  parseItemValues,
  resizeBasis,
  validateOptionalGrams,
} from './mealItemValues';

function ItemCard({ form, index, onRemove }) {
  const { isLargeText } = useLayout();
  const { control, getValues, setValue } = form;
  const path = `items.${index}`;
  const name = useWatch({ control, name: `${path}.name` });
  const label = name?.trim() || `Item ${index + 1}`;

  function rescaleKcal() {
    const value = getValues(path);
    if (value.basis.grams === null) return;
    const texts = getQuantityTexts(resizeBasis(value).kcal, 'kcal');
    setValue(`${path}.kcal`, texts, { shouldDirty: true, shouldValidate: true });
  }

  function updateBasis(kcalTexts) {
    const kcal = parseQuantity(kcalTexts, 'kcal');
    if (kcal !== null) setValue(`${path}.basis`, { ...resizeBasis(getValues(path)), kcal });
  }

  return (
    <Card role="group" aria-label={label}>
      <FormField
        control={control}
        name={`${path}.name`}
        label="Food"
        rules={{ validate: validateItemName }}
        accessory={
          onRemove && (
            <IconButton
              icon="trash-outline"
              label={`Remove ${label}`}
              color="textSecondary"
              backgroundColor="transparent"
              onPress={onRemove}
            />
          )
        }
      />
      <View style={[styles.amounts, !isLargeText && styles.row]}>
        <FormField
          control={control}
          name={`${path}.grams`}
          label="Amount"
          aria-label="Amount in grams"
          placeholder="Optional"
          unit="g"
          inputMode="decimal"
          selectTextOnFocus
          rules={{ validate: validateOptionalGrams, onChange: rescaleKcal }}
          style={!isLargeText && styles.column}
        />
        <QuantityField
          control={control}
          name={`${path}.kcal`}
          label="Calories"
          unit="kcal"
          onChangeTexts={updateBasis}
          style={!isLargeText && styles.column}
        />
      </View>
    </Card>
  );
}

function TotalHeader({ control }) {
  const items = parseItemValues(useWatch({ control, name: 'items' }));

  return (
    <CardHeader title={formatCount(items.length, 'item')}>
      <Pill label={`${formatNumber(sumItemKcal(items))} kcal in total`} />
    </CardHeader>
  );
}

/**
 * Edits the field `items` of `form`, the result of `useForm`, under a running total. Create that
 * field with `createItemValues` and read it with `parseItemValues` (./mealItemValues.js). The only
 * remaining item cannot be removed.
 */
export function MealItemsEditor({ form }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });

  return (
    <>
      <TotalHeader control={form.control} />
      {fields.map(({ id }, index) => (
        <ItemCard
          key={id}
          form={form}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_ITEM_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label="Add an item"
          onPress={() => append(createBlankItemValue())}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
