import { ACCOUNT_ROUTES } from 'screens/account/routes';
import { RestoreScreen } from 'screens/auth/RestoreScreen';
import { AUTH_ROUTES } from 'screens/auth/routes';
import { FASTING_ROUTES } from 'screens/fasting/routes';
import { FOOD_ROUTES } from 'screens/food/routes';
import { HEALTH_ENTRY_ROUTES, HEALTH_SETTINGS_ROUTES } from 'screens/health/routes';
import { LEGAL_ROUTES } from 'screens/legal/routes';
import { OnboardingScreen } from 'screens/onboarding/OnboardingScreen';
import { PAYWALL_ROUTES } from 'screens/paywall/routes';
import { PHOTO_ROUTES } from 'screens/photo/routes';
import { PROGRESS_ROUTES } from 'screens/progress/routes';
import { QUICK_LOG_ROUTES } from 'screens/quickLog/routes';
import { REMINDER_ROUTES } from 'screens/reminders/routes';
import { REVIEW_ROUTES } from 'screens/review/routes';
import { PLAYER_ROUTES, PROGRAMME_ROUTES } from 'screens/sessions/routes';
import { SETTINGS_ROUTES } from 'screens/settings/routes';
import { WATER_ROUTES } from 'screens/water/routes';
import { WelcomeScreen } from 'screens/welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => import('react').ComponentType} getComponent
 * @property {'sheet' | 'modal'} [presentation] The default is a pushed card.
 */

const LOCKED_ROUTES = [
  { name: 'Tabs', getComponent: () => MainTabs },
  ...ACCOUNT_ROUTES,
  ...AUTH_ROUTES,
  ...HEALTH_SETTINGS_ROUTES,
  ...LEGAL_ROUTES,
  ...PAYWALL_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
];

/**
 * The lock. A route that is not listed for the access level is not mounted, so nothing can open it.
 * @type {Record<string, Route[]>}
 */
export const ROUTES_BY_ACCESS_LEVEL = {
  onboarding: [
    { name: 'Welcome', getComponent: () => WelcomeScreen },
    { name: 'Onboarding', getComponent: () => OnboardingScreen },
    ...AUTH_ROUTES,
    ...LEGAL_ROUTES,
  ],
  restoring: [{ name: 'Restore', getComponent: () => RestoreScreen }],
  locked: LOCKED_ROUTES,
  freeSession: [...LOCKED_ROUTES, ...PLAYER_ROUTES],
  unlocked: [
    ...LOCKED_ROUTES,
    ...PLAYER_ROUTES,
    ...FASTING_ROUTES,
    ...FOOD_ROUTES,
    ...HEALTH_ENTRY_ROUTES,
    ...PHOTO_ROUTES,
    ...PROGRAMME_ROUTES,
    ...PROGRESS_ROUTES,
    ...QUICK_LOG_ROUTES,
    ...REVIEW_ROUTES,
    ...WATER_ROUTES,
  ],
};
