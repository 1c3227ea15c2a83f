import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { IconButton } from 'components/IconButton';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useCloseWhenDeleted } from 'hooks/useCloseWhenDeleted';
import { selectCurrentDate } from 'store/app/slice';
import { addManualEntryListener } from 'store/photos/listeners';
import { selectPhotoDraft } from 'store/photos/slice';
import { deleteDraft } from 'store/photos/thunks';
import { EstimateForm } from './EstimateForm';
import { EstimateRequest } from './EstimateRequest';
import { formatDraftDate } from './formatDraftDate';

/** `route.params.draftId` is the ID of a PhotoDraft. Closing the screen keeps the draft. */
export function PhotoReviewScreen({ route }) {
  const dispatch = useDispatch();
  const draft = useCloseWhenDeleted(
    useSelector((state) => selectPhotoDraft(state, route.params.draftId)),
  );
  const currentDate = useSelector(selectCurrentDate);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const confirmDiscard = () => setIsConfirmingDiscard(true);

  // Enter manually opens food search above this screen, which stays mounted.
  useEffect(() => dispatch(addManualEntryListener(draft.id)), [dispatch, draft.id]);

  function discardDraft() {
    setIsConfirmingDiscard(false);
    dispatch(deleteDraft(draft.id));
  }

  const discardButton = (
    <IconButton
      icon="trash-outline"
      label="Discard draft"
      color="danger"
      backgroundColor="dangerTint"
      onPress={confirmDiscard}
    />
  );
  const header = (
    <ScreenHeader
      title="Photo review"
      dismissType="close"
      action={!draft.estimate && discardButton}
    >
      <Text variant="secondary" color="textSecondary" isCentered>
        {formatDraftDate(draft, currentDate)}
      </Text>
    </ScreenHeader>
  );

  return (
    <>
      {draft.estimate ? (
        <EstimateForm draft={draft} header={header} onDiscard={confirmDiscard} />
      ) : (
        <EstimateRequest draft={draft} header={header} />
      )}
      {isConfirmingDiscard && (
        <Dialog
          title="Discard this photo?"
          message="Nothing from it will be counted."
          dismissLabel="Keep it"
          onDismiss={() => setIsConfirmingDiscard(false)}
        >
          <Button variant="danger" label="Discard photo" onPress={discardDraft} />
        </Dialog>
      )}
    </>
  );
}
