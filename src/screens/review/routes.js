import { PhaseReviewScreen } from './PhaseReviewScreen';

export const REVIEW_ROUTES = [
  { name: 'PhaseReview', getComponent: () => PhaseReviewScreen, presentation: 'modal' },
];
