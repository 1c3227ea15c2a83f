import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { CardHeader } from 'components/CardHeader';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { selectIsOnline } from 'store/app/slice';
import { deleteDraft, estimateDraft } from 'store/photos/thunks';
import { describeError } from 'utils/errors';
import { DraftPhoto } from './Photo';

const ITEM_SKELETON_HEIGHT = 96;

const UNREADABLE_NOTICE = 'We couldn’t tell what was in that photo. Add the meal here instead.';
const DRAFT_KEPT_NOTICE = 'Adding the meal here replaces its photo draft.';
const OFFLINE_MESSAGE = 'You’re offline. Retry when you’re connected, or enter the meal manually.';

/** After these error codes a retry would not help, so manual entry replaces the draft. */
const MANUAL_ENTRY_NOTICES = {
  low_confidence: UNREADABLE_NOTICE,
  estimate_failed: UNREADABLE_NOTICE,
  unsupported_photo: UNREADABLE_NOTICE,
  payload_too_large: UNREADABLE_NOTICE,
  estimator_unavailable: 'Photo estimates aren’t available just now. Add the meal here instead.',
};

/** The step of Photo Review before there is an estimate. It uploads the photo when it mounts. */
export function EstimateRequest({ draft, header }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);

  const { run: requestEstimate, error } = useAsyncAction(async () => {
    try {
      await dispatch(estimateDraft(draft.id));
    } catch (estimateError) {
      const notice = MANUAL_ENTRY_NOTICES[estimateError.code];
      if (!notice || !navigation.isFocused()) throw estimateError;
      navigation.replace('FoodSearch', { date: draft.date, notice });
      await dispatch(deleteDraft(draft.id));
    }
  });
  const requestInitialEstimate = useEffectEvent(() => requestEstimate());
  useEffect(() => {
    requestInitialEstimate();
  }, []);

  const title = error ? 'Saved as a draft' : 'Looking at your plate…';
  useAnnouncement(title);

  function enterManually() {
    navigation.navigate('FoodSearch', { date: draft.date, notice: DRAFT_KEPT_NOTICE });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {error && <Button icon="refresh" label="Retry" onPress={requestEstimate} />}
          <Button variant="secondary" label="Enter manually" onPress={enterManually} />
        </>
      }
    >
      <DraftPhoto draftId={draft.id} />
      <CardHeader title={title} />
      {error ? (
        <>
          <Notice
            tone="notice"
            icon="cloud-offline-outline"
            message={isOnline ? describeError(error) : OFFLINE_MESSAGE}
          />
          <Text color="textSecondary">
            No calories are counted yet. Your photo will wait on the Food tab.
          </Text>
        </>
      ) : (
        <>
          <Skeleton height={ITEM_SKELETON_HEIGHT} />
          <Skeleton height={ITEM_SKELETON_HEIGHT} />
        </>
      )}
    </Screen>
  );
}
