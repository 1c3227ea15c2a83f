import {
  addBreadcrumb,
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  getClient,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * @typedef {object} CrashReporter
 * @property {(error: Error) => void} reportError
 * @property {(routeName: string) => void} recordNavigation
 */

const NAVIGATION_CATEGORY = 'navigation';
const MAX_BREADCRUMB_COUNT = 20;
const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const ERROR_CODE_PATTERN = /^[A-Za-z_]+$/;

// A message can quote a weight, a meal or a file name. Only these phrases of it are sent.
const ALLOWED_PHRASES = [
  'Cannot convert',
  'Cannot read property',
  'Cannot set property',
  'Invalid time value',
  'JSON Parse error',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Text strings must be rendered within a <Text> component',
  'database or disk is full',
  'is corrupt',
  'is not a function',
];

function scrubMessage(message, code) {
  const parts = ALLOWED_PHRASES.filter((phrase) => message.includes(phrase));
  if (typeof code === 'string' && ERROR_CODE_PATTERN.test(code)) parts.push(`code ${code}`);
  return parts.join(', ') || 'message redacted';
}

function scrubException({ type = '', value = '', mechanism, stacktrace }, code) {
  // A stack begins with the message, and a line of it that holds a URI is parsed as a frame.
  // Frames are ordered outermost first, so those of the message are last.
  const frames = stacktrace?.frames ?? [];
  const messageFrameCount = getClient().getOptions().stackParser(`${type}: ${value}`).length;

  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: scrubMessage(value, code),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: frames.slice(0, Math.max(0, frames.length - messageFrameCount)) },
  };
}

/** Rebuilds `event` from an allow-list, so that a field which the SDK gains later is not sent. */
function scrubEvent(event, { originalException }) {
  if (!event.exception) return null;

  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    breadcrumbs: event.breadcrumbs?.filter(({ category }) => category === NAVIGATION_CATEGORY),
    exception: {
      values: event.exception.values.map((value) => scrubException(value, originalException?.code)),
    },
  };
}

/**
 * Without a `dsn` nothing is reported, and Metro's inline requires leave the SDK unevaluated.
 * @returns {CrashReporter}
 */
export function createCrashReporter({ dsn }) {
  if (!dsn) return { reportError() {}, recordNavigation() {} };

  const { slug, version } = Constants.expoConfig;
  init({
    dsn,
    release: `${slug}@${version}`,
    // The native SDK's events bypass `beforeSend`, and it stores unsent events on disk.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: MAX_BREADCRUMB_COUNT,
    // The defaults record console output and request URLs.
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      dedupeIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: scrubEvent,
  });

  return {
    reportError(error) {
      captureException(error);
    },
    recordNavigation(routeName) {
      addBreadcrumb({ category: NAVIGATION_CATEGORY, message: routeName });
    },
  };
}
