import { validateEmail, validatePassword, validateResetCode } from './credentials';

test('accepts an email with capitals and surrounding spaces', () => {
  expect(validateEmail('  Ann@Example.COM ')).toBe(true);
});

test.each(['', 'ann', 'ann@example', 'ann smith@example.com'])('rejects the email "%s"', (text) => {
  expect(validateEmail(text)).toMatch('Enter an email address');
});

test('rejects a password of 7 characters', () => {
  expect(validatePassword('1234567')).toMatch('at least 8');
});

test('measures the maximum password length in bytes', () => {
  expect(validatePassword('é'.repeat(37))).toMatch('too long');
});

test('accepts a reset code with spaces', () => {
  expect(validateResetCode(' 123 456')).toBe(true);
});
