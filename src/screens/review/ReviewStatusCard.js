import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { GradientCard } from 'components/GradientCard';
import { Touchable } from 'components/Touchable';
import { selectCurrentDate } from 'store/app/slice';
import { selectLatestPlan } from 'store/programme/selectors';
import { selectNextReview } from 'store/reviews/selectors';
import { ReviewCardRow } from './ReviewCardRow';
import { describeReviewStatus } from './reviewTexts';

/** Shows the upcoming review, opens the due one, or after the last opens its choice. */
export function ReviewStatusCard() {
  const navigation = useNavigation();
  const review = useSelector(selectNextReview);
  const plan = useSelector(selectLatestPlan);
  const currentDate = useSelector(selectCurrentDate);
  const isUpcoming = review !== null && !review.isDue;
  const routeName = review === null ? 'Maintenance' : 'PhaseReview';

  const card = (
    <GradientCard>
      <ReviewCardRow
        {...describeReviewStatus({ review, plan, currentDate })}
        tone="onGradient"
        hasChevron={!isUpcoming}
      />
    </GradientCard>
  );
  if (isUpcoming) return card;
  return <Touchable onPress={() => navigation.navigate(routeName)}>{card}</Touchable>;
}
