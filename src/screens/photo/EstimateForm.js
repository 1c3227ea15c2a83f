import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { showToast } from 'components/Toast';
import { sumItemKcal } from 'domain/mealItems';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { MealItemsEditor } from 'screens/food/MealItemsEditor';
import { createItemValues, parseItemValues } from 'screens/food/mealItemValues';
import { draftEdited } from 'store/photos/slice';
import { approveDraft } from 'store/photos/thunks';
import { SPACING } from 'theme/tokens';
import { describeError } from 'utils/errors';
import { formatNumber } from 'utils/format';
import { DraftPhoto } from './Photo';

/** The step of Photo Review with editable items. Every edit is stored in the draft. */
export function EstimateForm({ draft, header, onDiscard }) {
  const dispatch = useDispatch();
  const form = useForm({
    defaultValues: { items: draft.itemValues ?? createItemValues(draft.estimate.items) },
  });
  const { subscribe, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(draftEdited({ id: draft.id, itemValues: values.items })),
      }),
    [dispatch, draft.id, subscribe],
  );

  async function approveItems(values) {
    const items = parseItemValues(values.items);
    await dispatch(approveDraft(draft.id, items));
    showToast(`Meal logged: ${formatNumber(sumItemKcal(items))} kcal.`);
  }
  const { run: submitForm, isPending, error } = useAsyncAction(handleSubmit(approveItems));

  return (
    <Screen
      header={header}
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label="Discard"
              disabled={isPending}
              onPress={onDiscard}
              style={styles.discard}
            />
            <Button
              icon="checkmark"
              label="Approve"
              isLoading={isPending}
              onPress={submitForm}
              style={styles.approve}
            />
          </View>
        </>
      }
    >
      <DraftPhoto draftId={draft.id} />
      <Notice message="This is an estimate. Change anything that looks wrong before you approve it." />
      <MealItemsEditor form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  discard: { flexGrow: 1 },
  approve: { flexGrow: 2 },
});
