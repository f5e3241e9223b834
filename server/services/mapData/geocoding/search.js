import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { selectSearchCandidates } from '../../../db/mapData/geocoding.js';
import { listDistinct } from '../collections.js';
import { listNumberCandidates } from './houseNumbers.js';
import { createPhraseList } from './nameMatching.js';
import { rankFeatures } from './ranking.js';
import { listQueryTerms } from './searchTerms.js';
import { UNIT_MARKERS } from './vocabulary.js';
import { splitWords } from './words.js';

const MAX_QUERY_WORDS = 20;
const MAX_RESULTS = 8;
/** A result that costs this much more than the best is noise. */
const MAX_COST_SPREAD = 0.9;
const DUPLICATE_DISTANCE_METERS = { street: 2000, address: 200, place: 500 };

// "Apt 4B" anywhere after a house number.
const UNIT = new RegExp(
  `(?<=\\d.*[\\s,])(${UNIT_MARKERS.join('|')})[\\s.#]+(\\w*\\d\\w*|\\w)\\b`,
  'i',
);

function isDuplicate(result, other) {
  return (
    result.label === other.label &&
    calculateDistanceMeters(result, other) < DUPLICATE_DISTANCE_METERS[result.type]
  );
}

function selectBestResults(rankedResults) {
  const results = [];
  for (const result of rankedResults) {
    if (results.length === MAX_RESULTS || result.cost > rankedResults[0].cost + MAX_COST_SPREAD)
      break;
    if (!results.some((other) => isDuplicate(result, other))) results.push(result);
  }
  return results;
}

/** The addresses, streets and places that `query` may mean, best first. */
export async function searchMap(context, { query, biasPosition = context.config.mapCenter }) {
  const words = splitWords(query.replace(UNIT, ',')).slice(0, MAX_QUERY_WORDS);
  if (words.length === 0) return [];

  const numbers = listNumberCandidates(words);
  const features = await selectSearchCandidates(context.db, {
    terms: listQueryTerms(words),
    numberKeys: listDistinct(numbers.map((number) => number.key)),
    biasPosition,
  });
  return selectBestResults(
    rankFeatures(features, { ...createPhraseList(words), numbers }, biasPosition),
  );
}
