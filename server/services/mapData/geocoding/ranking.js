import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { sumBy } from '../../collections.js';
import { COSTS } from './costs.js';
import { isCovered, matchName, overlapsAny } from './nameMatching.js';
import { NUMBER_MARKERS } from './vocabulary.js';
import { countLetters, hasDigit, isNumber } from './words.js';

const MAX_SHORT_WORD_LENGTH = 2;
const NEARBY_METERS = 500;
const MIN_EXPLAINED_SHARE = 0.6;

// Starts with a digit, and is not an ordinal such as "7th".
const HOUSE_NUMBER = /^\d+(?!\d|st$|nd$|rd$|th$)/;

// An interpretation is one reading of the query as a feature: its `cost` so far, and the `ranges` of
// the query's words that it explains. `nameSpan` runs from the first to the last word of the name.

function extendInterpretation(interpretation, cost, ranges) {
  return {
    ...interpretation,
    cost: interpretation.cost + cost,
    ranges: [...interpretation.ranges, ...ranges],
  };
}

/** The unused number candidates that are not a part of a longer number, as "12" is of "12/3". */
function listWholeNumbers(query, { ranges, nameSpan }) {
  return query.numbers.filter((number) => {
    if (overlapsAny(number, [...ranges, nameSpan])) return false;
    if (number.isSuffix && !isCovered(number.start - 1, ranges)) return false;
    // The letter in "12 N Main St" may be a direction that the map's name lacks.
    const suffixMayStartName =
      number.end + 1 === nameSpan.start && !hasDigit(query.words[number.end].text);
    return !number.hasSuffix || isCovered(number.end, ranges) || suffixMayStartName;
  });
}

function explainHouseNumber(interpretation, query, feature) {
  for (const number of listWholeNumbers(query, interpretation)) {
    const address = feature.addresses.find(({ queryKey }) => queryKey === number.key);
    if (address) {
      return {
        ...extendInterpretation(interpretation, address.isExact ? 0 : COSTS.numberVariant, [
          number,
        ]),
        address,
      };
    }
  }
  return interpretation;
}

function explainMissingNumber(interpretation, query, feature) {
  if (feature.type !== 'street' || interpretation.address) return interpretation;
  const numbers = listWholeNumbers(query, interpretation).filter(({ start }) =>
    HOUSE_NUMBER.test(query.words[start].text),
  );
  const shortestNumber = numbers.findLast(({ start }) => start === numbers[0].start);
  if (!shortestNumber) return interpretation;
  return {
    ...extendInterpretation(interpretation, COSTS.missingNumber, [shortestNumber]),
    isHouseNumberMissing: true,
  };
}

function findPostcode(query, postcodes, usedRanges) {
  return query.phrases.findLast(
    (phrase) => postcodes.includes(phrase.text) && !overlapsAny(phrase, usedRanges),
  );
}

function explainPostcode(interpretation, query, feature) {
  const phrase = findPostcode(query, feature.postcodes, interpretation.ranges);
  return phrase
    ? extendInterpretation(interpretation, COSTS.townOrPostcode, [phrase])
    : interpretation;
}

/** Most streets have no mapped postcode. Another street's, after the name, is not a house number. */
function explainOtherPostcode(interpretation, query) {
  const { ranges, nameSpan } = interpretation;
  const phrase = findPostcode(query, query.postcodes, [...ranges, { start: 0, end: nameSpan.end }]);
  return phrase
    ? extendInterpretation(interpretation, COSTS.otherPostcode, [phrase])
    : interpretation;
}

function explainSurroundings(interpretation, query, feature) {
  const placeAddress = feature.type === 'place' ? [feature.street, feature.houseNumber] : [];
  let extended = interpretation;
  for (const name of [...placeAddress, feature.town, ...feature.areaNames].filter(Boolean)) {
    const match = matchName(query, name, extended.ranges);
    if (!match || match.cost > COSTS.wrongLetter) continue;
    const baseCost = name === feature.town ? COSTS.townOrPostcode : COSTS.area;
    extended = extendInterpretation(extended, baseCost + match.cost, match.ranges);
  }
  return extended;
}

/** Words after the name cost less, as they are often a state or a country that the map lacks. */
function getUnexplainedCost(word, isAfterName) {
  if (NUMBER_MARKERS.includes(word.original)) return 0;
  if (word.text.length <= MAX_SHORT_WORD_LENGTH) return COSTS.unexplainedShortWord;
  return isAfterName ? COSTS.unexplainedTrailingWord : COSTS.unexplainedWord;
}

function isPlausible(nameMatch, query, { unexplainedWords, wordsAfterName }) {
  const nameWords = query.words.filter(
    (word, index) => isCovered(index, nameMatch.ranges) && !word.isGeneric,
  );
  const isExact = nameMatch.cost < COSTS.omittedGenericWord;
  const isLeading = unexplainedWords.every((word) => wordsAfterName.includes(word));
  // "Unknown St, Baltimore" is not Baltimore Avenue, and "3 Unknown Ave" is not 3rd Avenue.
  const isBareNumber = nameWords.length > 0 && nameWords.every(isNumber);
  const isDeliberate = isBareNumber ? isExact && isLeading : isExact || isLeading;
  if (nameMatch.isComplete && isDeliberate) return true;

  return (
    countLetters(nameWords) >=
    countLetters([...nameWords, ...unexplainedWords]) * MIN_EXPLAINED_SHARE
  );
}

/** Explains the rest of the query after `nameMatch`. Returns null when too little of it fits. */
function interpretQuery(nameMatch, query, feature) {
  const nameSpan = {
    start: Math.min(...nameMatch.ranges.map((range) => range.start)),
    end: Math.max(...nameMatch.ranges.map((range) => range.end)),
  };
  let interpretation = { ...nameMatch, nameSpan };
  for (const explain of [
    explainHouseNumber,
    explainPostcode,
    explainSurroundings,
    explainOtherPostcode,
    explainMissingNumber,
  ]) {
    interpretation = explain(interpretation, query, feature);
  }

  const unexplainedWords = query.words.filter(
    (word, index) => !isCovered(index, interpretation.ranges),
  );
  const wordsAfterName = query.words.slice(nameSpan.end);
  if (!isPlausible(nameMatch, query, { unexplainedWords, wordsAfterName })) return null;
  const cost = sumBy(unexplainedWords, (word) =>
    getUnexplainedCost(word, wordsAfterName.includes(word)),
  );
  return extendInterpretation(interpretation, cost, []);
}

function listNameMatches(query, feature) {
  const matches = feature.names.map((name, index) => {
    const match = matchName(query, name);
    if (!match) return null;
    // A prominent name is a likely completion however much of it is still untyped.
    const completionCost = feature.isProminent ? 0 : COSTS.untypedShare * match.untypedShare;
    const nameCost = index === 0 ? 0 : COSTS.alternativeName;
    return extendInterpretation(match, completionCost + nameCost, []);
  });
  // A postcode and a house number are a whole address in some countries.
  const postcode = feature.type === 'street' && findPostcode(query, feature.postcodes, []);
  if (postcode) matches.push({ cost: COSTS.postcodeAsName, ranges: [postcode], isComplete: false });
  return matches.filter(Boolean);
}

function getTypeCost({ type, isProminent }) {
  if (type === 'street') return 0;
  return isProminent ? COSTS.prominentPlace : COSTS.ordinaryPlace;
}

function createResult({ cost, address, isHouseNumberMissing }, feature, biasPosition) {
  const { label, houseNumber, lat, lng } = address ?? feature;
  const distanceMeters = calculateDistanceMeters(biasPosition, { lat, lng });
  return {
    type: address ? 'address' : feature.type,
    label,
    name: feature.names[0],
    street: feature.street,
    houseNumber,
    isHouseNumberMissing,
    lat,
    lng,
    cost:
      cost +
      getTypeCost(feature) +
      COSTS.distanceDoubling * Math.log2(1 + distanceMeters / NEARBY_METERS),
  };
}

/**
 * Turns the rows of `selectSearchCandidates` into results with a `cost`, best first. A feature gives
 * one result for each of its names that fits.
 */
export function rankFeatures(features, query, biasPosition) {
  return features
    .flatMap((feature) =>
      listNameMatches(query, feature)
        .map((nameMatch) => interpretQuery(nameMatch, query, feature))
        .filter(Boolean)
        .map((interpretation) => createResult(interpretation, feature, biasPosition)),
    )
    .sort((first, second) => first.cost - second.cost);
}
