import { formatDate, formatList, formatMinutes, formatRelativeDate, formatTimer } from './format';

test('a date keeps its weekday in any time zone', () => {
  expect(formatDate('2027-01-08', 'weekday')).toBe('Friday');
});

test('the previous date is Yesterday', () => {
  expect(formatRelativeDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
});

test('a timer pads its seconds', () => {
  expect(formatTimer(65)).toBe('1:05');
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [125, '2 h 5 min'],
])('%i minutes is "%s"', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

test('a list joins its last item with "and"', () => {
  expect(formatList(['neck', 'hips', 'legs'])).toBe('neck, hips and legs');
});
