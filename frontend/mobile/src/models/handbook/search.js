import MiniSearch from 'minisearch';
import { stem } from 'porter2';
import { bodyTextOf, guideById, GUIDES } from './guides';
import { formsOf, swapsOf, wordsOf } from './searchWords';

export const MAX_QUERY_LENGTH = 100;

const FIELD_WEIGHTS = { title: 4, keywords: 3, summary: 1.5, body: 1 };

let builtIndex = null;

function buildIndex() {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: wordsOf,
    processTerm: formsOf,
    searchOptions: { boost: FIELD_WEIGHTS, processTerm: term => term },
  });
  index.addAll(GUIDES.map(guide => ({ ...guide, body: bodyTextOf(guide) })));
  return index;
}

// From strict to loose, so that "tire" is never read as a slip for "fire".
const readingsOf = word => [
  { queries: [stem(word)] },
  { queries: [word], prefix: true },
  { queries: swapsOf(word).map(stem) },
  { queries: [word, stem(word)], fuzzy: 1 },
  { queries: [word], fuzzy: 0.25, maxFuzzy: 2 },
];

/** The guides that match, best first, or null while there is nothing to search by. */
export function searchGuides(typed) {
  const words = wordsOf(typed.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) {
    return null;
  }
  const index = (builtIndex ??= buildIndex());
  const queries = words.flatMap(
    word =>
      readingsOf(word).find(reading => index.search(reading).length > 0) ?? [],
  );
  return index.search({ queries }).map(({ id }) => guideById(id));
}
