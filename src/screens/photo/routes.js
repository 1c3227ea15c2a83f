import { PhotoReviewScreen } from './PhotoReviewScreen';
import { PhotoSourceScreen } from './PhotoSourceScreen';

export const PHOTO_ROUTES = [
  { name: 'PhotoSource', getComponent: () => PhotoSourceScreen, presentation: 'sheet' },
  { name: 'PhotoReview', getComponent: () => PhotoReviewScreen, presentation: 'modal' },
];
