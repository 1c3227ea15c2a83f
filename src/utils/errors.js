/** An expected failure of an external system. Callers branch on `code`. */
export class ServiceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

const USER_MESSAGES = {
  network: 'We couldn’t connect. Check your signal or Wi-Fi, then try again.',
  timeout: 'That took too long. Check your connection, then try again.',
  rate_limited: 'That’s a lot of tries in a short time. Please wait a few minutes.',
  service_unavailable: 'Midstride is unavailable just now. Please try again shortly.',
  unauthorized: 'You’ve been signed out. Please sign in again.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  invalid_email: 'Enter an email address like name@example.com.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  email_taken: 'There’s already an account with this email. Sign in instead.',
  store_unavailable: 'The store isn’t available just now. You haven’t been charged.',
};

/** Returns the text that explains `error` to the user. */
export function describeError(error) {
  return USER_MESSAGES[error.code] ?? 'Something went wrong. Please try again.';
}

/** Returns whether `error`, which may be null, means that the same request could succeed later. */
export function isConnectionError(error) {
  return ['network', 'timeout', 'service_unavailable'].includes(error?.code);
}
