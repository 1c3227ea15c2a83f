import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { selectCurrentDate } from 'store/app/slice';
import { selectPhotoDraft } from 'store/photos/slice';
import { deleteDraft } from 'store/photos/thunks';
import { EstimateForm } from './EstimateForm';
import { EstimateRequest } from './EstimateRequest';
import { formatDraftDate } from './formatDraftDate';

/** Returns the draft, or its last version while the screen closes after its deletion. */
function useDraft(draftId) {
  const storedDraft = useSelector((state) => selectPhotoDraft(state, draftId));
  const [draft, setDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== draft) setDraft(storedDraft);
  return draft;
}

/** `route.params.draftId` is the ID of a PhotoDraft. Closing the screen keeps the draft. */
export function PhotoReviewScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const draft = useDraft(route.params.draftId);
  const currentDate = useSelector(selectCurrentDate);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const Step = draft.estimate ? EstimateForm : EstimateRequest;

  function discardDraft() {
    setIsConfirmingDiscard(false);
    navigation.goBack();
    dispatch(deleteDraft(draft.id));
  }

  return (
    <>
      <Step
        draft={draft}
        header={
          <ScreenHeader title="Photo review" dismissType="close">
            <Text variant="secondary" color="textSecondary" isCentered>
              {formatDraftDate(draft, currentDate)}
            </Text>
          </ScreenHeader>
        }
        onDiscard={() => setIsConfirmingDiscard(true)}
      />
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
