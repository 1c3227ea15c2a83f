import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { selectNextReview } from 'store/reviews/selectors';
import { ReviewCardRow } from './ReviewCardRow';
import { describeDueReview } from './reviewTexts';

/** Today's link to the due review. Renders nothing while none is due. */
export function ReviewDueCard() {
  const navigation = useNavigation();
  const review = useSelector(selectNextReview);
  if (!review?.isDue) return null;

  return (
    <Card onPress={() => navigation.navigate('PhaseReview')}>
      <ReviewCardRow {...describeDueReview(review)} tone="primary" hasChevron />
    </Card>
  );
}
