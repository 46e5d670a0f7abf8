import { stem } from 'porter2';
import vocabulary from '@/assets/guides/vocabulary.json';

const IGNORED = new Set(vocabulary.ignored);

const BRITISH_BY_STEM = new Map(
  Object.entries(vocabulary.british).map(([american, british]) => [
    stem(american),
    british,
  ]),
);

/** The words worth searching by, in lower case and without accents or apostrophes. */
export const wordsOf = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/['’\u0300-\u036f]/g, '')
    .replace(/\ba\/c\b/g, 'aircon')
    .split(/[^\p{L}\d]+/u)
    .filter(word => word !== '' && !IGNORED.has(word));

/** Everything a guide's word is indexed under. The whole word serves half-typed and misspelled queries. */
export function formsOf(word) {
  const root = stem(word);
  const british = BRITISH_BY_STEM.get(root);
  const forms = british ? [word, root, british, stem(british)] : [word, root];
  return [...new Set(forms)];
}

/** "tier" gives "iter", "teir" and "tire". Edit distance would count such a slip as two. */
export const swapsOf = word =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

const SHORTEST_HALF = 3;

/** "carwash" gives ["car", "wash"] and ["carw", "ash"]. */
export const splitsOf = word =>
  Array.from(word, (_, at) => [word.slice(0, at), word.slice(at)]).filter(
    halves => halves.every(half => half.length >= SHORTEST_HALF),
  );

/** ["dash", "cam"] gives "dashcam". */
export const joinsOf = words =>
  words.slice(1).map((word, at) => words[at] + word);
