import MiniSearch from 'minisearch';
import { stem } from 'porter2';
import { bodyTextOf, guideById, GUIDES } from './guides';
import { formsOf, joinsOf, splitsOf, swapsOf, wordsOf } from './searchWords';

export const MAX_QUERY_LENGTH = 100;

const FIELD_WEIGHTS = { title: 2, subject: 3, summary: 1.5, body: 1 };
const COMMON_SHARE = 0.4;

let builtIndex = null;

// Keywords such as "snow tires, summer tires" must not count the title's words again.
function documentOf(guide) {
  const inTitle = wordsOf(guide.title).map(stem);
  const keywords = wordsOf(guide.keywords).filter(
    word => !inTitle.includes(stem(word)),
  );
  return {
    ...guide,
    subject: [guide.title, ...keywords].join(' '),
    body: bodyTextOf(guide),
  };
}

function buildIndex() {
  const index = new MiniSearch({
    fields: Object.keys(FIELD_WEIGHTS),
    tokenize: wordsOf,
    processTerm: formsOf,
    searchOptions: { boost: FIELD_WEIGHTS, processTerm: term => term },
  });
  index.addAll(GUIDES.map(documentOf));
  return index;
}

// From strict to loose, so that "tire" is never read as a slip for "fire".
const readingsOf = word => [
  { queries: [stem(word)] },
  { queries: [word], prefix: true },
  { queries: swapsOf(word).map(stem) },
  { queries: [word, stem(word)], fuzzy: 1 },
  {
    queries: splitsOf(word).map(halves => ({
      queries: halves.map(stem),
      combineWith: 'AND',
    })),
  },
  { queries: [word], fuzzy: 0.25, maxFuzzy: 2 },
];

/** The guides that match, best first, or null while there is nothing to search by. */
export function searchGuides(typed) {
  const words = wordsOf(typed.slice(0, MAX_QUERY_LENGTH));
  if (words.length === 0) {
    return null;
  }
  const index = (builtIndex ??= buildIndex());
  const readings = [...new Set(words)].flatMap(
    word =>
      readingsOf(word).find(reading => index.search(reading).length > 0) ?? [],
  );
  const queries = [...readings, ...joinsOf(words).map(stem)];
  // A word such as "car" helps to rank, but finds nothing by itself beside a more telling one.
  const telling = queries.filter(
    query => index.search(query).length < COMMON_SHARE * GUIDES.length,
  );
  const answering = new Set(
    index.search({ queries: telling }).map(({ id }) => id),
  );
  return index
    .search(
      { queries },
      { filter: ({ id }) => answering.size === 0 || answering.has(id) },
    )
    .map(({ id }) => guideById(id));
}
