import {
  describeAcceptedRange,
  formatHeight,
  formatWeight,
  getDefaultUnits,
  getQuantityTexts,
  parseDecimal,
  parseQuantity,
} from './units';

describe('parseDecimal', () => {
  test.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 93 , 5 ', 93.5],
    [',5', 0.5],
    ['93.', 93],
    ['0,125', 0.125],
    ['1,200', 1200],
    ['1.200', 1200],
    ['1\u202f200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['９３．５', 93.5],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['', ' ', '.', 'abc', '-5', '1e3', '0x10', '1,2,3', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe('parseQuantity', () => {
  test.each([
    [['93,5'], 'kg', 93.5],
    [['70 KG '], 'kg', 70],
    [['1,200'], 'kcal', 1200],
    [['5', '4'], 'ft', 162.56],
    [['10', ''], 'st', 63.502932],
  ])('converts %j in %s to %d', (texts, unit, expected) => {
    expect(parseQuantity(texts, unit)).toBe(expected);
  });

  test.each([
    [['29.9'], 'kg'],
    [['221'], 'cm'],
    [['0'], 'g'],
    [['5001'], 'kcal'],
    [['100001'], 'steps'],
    [['', '4'], 'ft'],
    [['10', '147'], 'st'],
  ])('rejects %j in %s', (texts, unit) => {
    expect(parseQuantity(texts, unit)).toBeNull();
  });

  test('rejects 5.4 feet, which may mean 5 ft 4 in', () => {
    expect(parseQuantity(['5.4', ''], 'ft')).toBeNull();
  });
});

test.each([
  [['66.55'], 'kg'],
  [['146.6'], 'lb'],
  [['10', '13.5'], 'st'],
  [['5', '4'], 'ft'],
])('%j in %s reads back as typed', (texts, unit) => {
  expect(getQuantityTexts(parseQuantity(texts, unit), unit)).toEqual(texts);
});

test.each([
  ['kg', '66.5 kg'],
  ['lb', '146.6 lb'],
  ['st', '10 st 6.6 lb'],
])('formats a weight in %s', (unit, expected) => {
  expect(formatWeight(66.5, unit)).toBe(expected);
});

test('carries pounds that round to 14 into the next stone', () => {
  expect(formatWeight(69.85, 'st')).toBe('11 st 0 lb');
});

test('formats a height in feet and inches', () => {
  expect(formatHeight(162.56, 'ft')).toBe('5 ft 4 in');
});

test('states the accepted range in the unit of the field', () => {
  expect(describeAcceptedRange('lb')).toBe('Enter a number from 67 lb to 661 lb.');
});

test.each([
  ['GB', 'st'],
  ['US', 'lb'],
  ['DE', 'kg'],
  [null, 'kg'],
])('region %s defaults to %s', (regionCode, expected) => {
  expect(getDefaultUnits(regionCode).weightUnit).toBe(expected);
});
