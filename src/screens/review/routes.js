import { MaintenanceSheet } from './MaintenanceSheet';
import { PhaseReviewScreen } from './PhaseReviewScreen';

export const REVIEW_ROUTES = [
  { name: 'PhaseReview', getComponent: () => PhaseReviewScreen, presentation: 'modal' },
  { name: 'Maintenance', getComponent: () => MaintenanceSheet, presentation: 'sheet' },
];
