import MiniSearch from 'minisearch';

import { listFoods } from 'content/foods';

import { listTermForms, listTranspositions, tokenizeText } from './foodSearchTerms';

const MAX_QUERY_LENGTH = 80;
const MAX_TERM_COUNT = 6;
const MAX_RESULT_COUNT = 30;
const LETTERS_PER_EDIT = 4;

let searchIndex = null;

function buildSearchIndex() {
  // An alias is the name or one synonym, as a list of terms, each with its singular forms.
  const documents = listFoods().map((food, id) => {
    const aliases = [food.name, ...food.synonyms].map((alias) =>
      tokenizeText(alias).map(listTermForms),
    );
    // The head noun says what the food is: 'rice' in 'Brown rice, cooked', 'milk' in 'Rice milk'.
    const headNoun = listTermForms(tokenizeText(food.name.split(/,| with | on /)[0]).at(-1));
    return { id, food, aliases, headNoun, text: [...new Set(aliases.flat(2))].join(' ') };
  });
  const engine = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  engine.addAll(documents);
  return { documents, engine };
}

/** Builds the index ahead of the first search. Later calls do nothing. */
export function prepareFoodSearch() {
  searchIndex ??= buildSearchIndex();
}

function createPrefixQuery(term) {
  const singularForms = listTermForms(term).slice(1);
  return { combineWith: 'OR', queries: [{ queries: [term], prefix: true }, ...singularForms] };
}

// MiniSearch counts a transposition as two edits, which is too many to allow in a short term.
function createTypoQuery(term, maxEditCount) {
  const editCount = Math.min(maxEditCount, Math.floor(term.length / LETTERS_PER_EDIT));
  const fuzzyQuery = { queries: [term], fuzzy: editCount };
  return {
    combineWith: 'OR',
    queries: [createPrefixQuery(term), fuzzyQuery, ...listTranspositions(term)],
  };
}

/** Allows typos only in a term that matches nothing as typed, so 'rice' never finds 'ice'. */
function searchTerm(term) {
  for (const query of [
    createPrefixQuery(term),
    createTypoQuery(term, 1),
    createTypoQuery(term, 2),
  ]) {
    const results = searchIndex.engine.search(query);
    if (results.length > 0) return results;
  }
  return [];
}

/** Returns the documents that match the most `terms`, each with the indexed terms that matched. */
function findMatches(terms) {
  const matchesById = new Map();
  for (const { id, terms: indexedTerms } of terms.flatMap(searchTerm)) {
    const match = matchesById.get(id) ?? { id, terms: [], queryTermCount: 0 };
    match.terms.push(...indexedTerms);
    match.queryTermCount += 1;
    matchesById.set(id, match);
  }
  const matches = [...matchesById.values()];
  const maxTermCount = Math.max(...matches.map((match) => match.queryTermCount));
  return matches.filter((match) => match.queryTermCount === maxTermCount);
}

function hasAnyForm(terms, forms) {
  return forms.some((form) => terms.includes(form));
}

function measureMatch(match, queryForms) {
  const { food, aliases, headNoun } = searchIndex.documents[match.id];
  const wholeTermCount = queryForms.filter((forms) => hasAnyForm(match.terms, forms)).length;
  // A food that has every term in full gains nothing from a prefix: 'corn' in 'cornflakes'.
  const matchedTerms = wholeTermCount === queryForms.length ? queryForms.flat() : match.terms;
  const isMatched = (forms) => hasAnyForm(matchedTerms, forms);
  const matchedAliasLengths = aliases
    .filter((alias) => alias.every(isMatched))
    .map((alias) => alias.length);
  return {
    id: match.id,
    food,
    wholeTermCount,
    aliasTermCount: Math.min(match.queryTermCount, Math.max(0, ...matchedAliasLengths)),
    isSameKind: matchedAliasLengths.length > 0 || isMatched(headNoun),
    nameCoverage: aliases[0].filter(isMatched).length / aliases[0].length,
  };
}

// MiniSearch's own score favours rare terms, which would rank 'eggplant' above 'egg'.
function compareMatches(first, second) {
  return (
    second.wholeTermCount - first.wholeTermCount ||
    second.aliasTermCount - first.aliasTermCount ||
    second.isSameKind - first.isSameKind ||
    second.food.isStaple - first.food.isStaple ||
    second.nameCoverage - first.nameCoverage ||
    first.id - second.id
  );
}

// A single letter is a useful prefix only at the end of the query.
function parseQuery(query) {
  const text = query.trim().replace(/\s+/g, ' ').slice(0, MAX_QUERY_LENGTH);
  return [...new Set(tokenizeText(text))]
    .filter((term, index, terms) => term.length > 1 || index === terms.length - 1)
    .slice(0, MAX_TERM_COUNT);
}

/**
 * Returns at most 30 foods for `query`, best first. Text beyond 80 characters or 6 terms is ignored.
 * @returns {import('content/foods').Food[]}
 */
export function searchFoods(query) {
  const terms = parseQuery(query);
  if (terms.length === 0) return [];

  prepareFoodSearch();
  const queryForms = terms.map(listTermForms);
  return findMatches(terms)
    .map((match) => measureMatch(match, queryForms))
    .sort(compareMatches)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.food);
}
