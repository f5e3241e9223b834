import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { selectSearchCandidates } from '../../../db/mapData/geocoding.js';
import { listDistinct } from '../../collections.js';
import { COSTS } from './costs.js';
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

/** Each repeat of a name costs more, so that the branches of one chain do not fill the list. */
function selectBestResults(rankedResults) {
  const results = [];
  for (const result of rankedResults) {
    if (result.cost > rankedResults[0].cost + MAX_COST_SPREAD) break;
    if (results.some((other) => isDuplicate(result, other))) continue;
    const repeatCount = results.filter((other) => other.name === result.name).length;
    results.push({ ...result, cost: result.cost + repeatCount * COSTS.repeatedName });
  }
  return results.sort((first, second) => first.cost - second.cost).slice(0, MAX_RESULTS);
}

/** The texts of `phrases` that are a postcode of any of `features`. */
function listTypedPostcodes(phrases, features) {
  const postcodes = new Set(features.flatMap((feature) => feature.postcodes));
  return phrases.map((phrase) => phrase.text).filter((text) => postcodes.has(text));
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
  const { phrases } = createPhraseList(words);
  const postcodes = listTypedPostcodes(phrases, features);
  return selectBestResults(
    rankFeatures(features, { words, phrases, numbers, postcodes }, biasPosition),
  );
}
