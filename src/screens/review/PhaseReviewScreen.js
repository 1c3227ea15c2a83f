import { useSelector } from 'react-redux';
import { selectNextReview } from 'store/reviews/selectors';
import { ReviewConfirmation } from './ReviewConfirmation';
import { ReviewProposal } from './ReviewProposal';

/** Opens on a due review. Once that is confirmed, here or on another phone, it shows the new plan. */
export function PhaseReviewScreen() {
  const review = useSelector(selectNextReview);
  return review?.isDue ? (
    <ReviewProposal review={review} />
  ) : (
    <ReviewConfirmation nextReview={review} />
  );
}
