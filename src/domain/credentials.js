import { countBytes } from 'utils/text';

// Each validator returns true, or the message to show beside the field.

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const RESET_CODE_PATTERN = /^\d{6}$/;

export function validateEmail(text) {
  const email = text.trim();
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid || 'Enter an email address like name@example.com.';
}

export function validatePassword(password) {
  if ([...password].length < MIN_PASSWORD_LENGTH)
    return `A password has at least ${MIN_PASSWORD_LENGTH} characters.`;
  return (
    countBytes(password) <= MAX_PASSWORD_BYTES ||
    `That’s too long. Use up to ${MAX_PASSWORD_BYTES} plain characters, or fewer with accents.`
  );
}

export function validateResetCode(text) {
  return RESET_CODE_PATTERN.test(text.replace(/\s/g, '')) || 'Enter the six digits from the email.';
}
