const STOP_WORDS = new Set(
  'a an and the of on in with some cup mug glass bowl pint slice piece homemade'.split(' '),
);

// Variants that apply to many foods. A variant of one food's name is a synonym in the food table.
const CANONICAL_SPELLINGS = [
  [/\byogh(urt|ur|u)?/g, 'yogurt'],
  [/\bwhole[ -]?(wheat|grain)\b/g, 'wholemeal'],
  [/\bcanned\b/g, 'tinned'],
  [/\bchick pea/g, 'chickpea'],
  [/\bchili\b/g, 'chilli'],
  [/atoe\b/g, 'ato'],
  [/\bdonut/g, 'doughnut'],
  [/\broasted\b/g, 'roast'],
];

const PLURAL_RULES = [
  [/([^s])s$/, '$1'],
  [/(o|ch|sh|x)es$/, '$1'],
  [/(..)ies$/, '$1y'],
];

/** Splits `text` into lower-case, unaccented terms. Stop words stay only if nothing else does. */
export function tokenizeText(text) {
  const plainText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’&]/g, '');
  const canonicalText = CANONICAL_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    plainText.replace(/\s+/g, ' '),
  );
  const terms = canonicalText.match(/[a-z]+|\d+(%|up)/g) ?? [];
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Returns `term` and each singular that it may be the plural of: 'cookies', 'cookie', 'cooky'. */
export function listTermForms(term) {
  if (!term.endsWith('s')) return [term];
  const rules = PLURAL_RULES.filter(([pattern]) => pattern.test(term));
  return [term, ...rules.map(([pattern, replacement]) => term.replace(pattern, replacement))];
}

/** Returns `term` with each pair of adjacent letters swapped. */
export function listTranspositions(term) {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term[index + 1] + term[index] + term.slice(index + 2),
  );
}
