import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { CardHeader } from 'components/CardHeader';
import { RadioGroup } from 'components/OptionGroups';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { ScreenTitle } from 'components/ScreenTitle';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';
import { PROGRAMME_WEEK_COUNT } from 'domain/programme';
import { selectIsHistoryLoaded } from 'store/persistence/slice';
import { selectLatestPlan } from 'store/programme/selectors';
import { selectProposedPlan } from 'store/reviews/selectors';
import { confirmReview, deferReview } from 'store/reviews/thunks';
import { PlanChangeList } from './PlanChangeList';
import { ReviewSummaryCard } from './ReviewSummaryCard';
import { MAINTENANCE_OPTIONS } from './reviewTexts';

/** @param {{ review: import('domain/reviews/schedule').NextReview }} props */
export function ReviewProposal({ review: { week, isFinal } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [prefersMaintenance, setPrefersMaintenance] = useState(true);
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const plan = useSelector(selectLatestPlan);
  const proposedPlan = useSelector((state) => selectProposedPlan(state, { prefersMaintenance }));

  function handleLater() {
    dispatch(deferReview({ week, prefersMaintenance }));
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader dismissType="close" />}
      footer={
        <>
          <Button
            label="Confirm"
            disabled={!isHistoryLoaded}
            onPress={() => dispatch(confirmReview({ week, prefersMaintenance }))}
          />
          <Button label="Later" variant="text" onPress={handleLater} />
        </>
      }
    >
      <ScreenTitle
        overline={`Week ${week} review`}
        title={isFinal ? `You’ve reached week ${PROGRAMME_WEEK_COUNT}` : 'Ready for the next step?'}
      />
      {isHistoryLoaded ? (
        <ReviewSummaryCard hasSafeguard={proposedPlan.safeguard !== null} />
      ) : (
        <Skeleton height={80} label="Loading your summary" />
      )}
      {isFinal && (
        <>
          <CardHeader title="What comes next?" />
          <RadioGroup
            label="What comes next?"
            options={MAINTENANCE_OPTIONS}
            value={prefersMaintenance}
            onChange={setPrefersMaintenance}
          />
        </>
      )}
      <CardHeader
        title={isFinal ? 'What would change' : `What would change in phase ${proposedPlan.phase}`}
      />
      {isHistoryLoaded ? (
        <PlanChangeList plan={plan} proposedPlan={proposedPlan} />
      ) : (
        <Skeleton height={320} label="Loading the changes" />
      )}
      <Text variant="secondary" color="textSecondary" isCentered>
        Nothing changes until you confirm.
      </Text>
    </Screen>
  );
}
