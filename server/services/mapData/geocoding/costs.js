/** What each difference between a query and a result adds to its cost. The lowest total ranks first. */
export const COSTS = {
  // How a typed word differs from a word of the name.
  omittedAccent: 0.01,
  abbreviation: 0.02,
  differentSpacing: 0.08,
  differentSpelling: 0.2,
  prefix: 0.45,
  omittedOrSwappedLetter: 0.6,
  wrongLetter: 0.72,

  // How the name as a whole was typed.
  alternativeName: 0.15,
  reorderedWords: 0.2,
  omittedGenericWord: 0.2,
  untypedShare: 0.15,
  shortenedInnerWord: 0.3,
  omittedWord: 0.55,

  // What the query has besides the name.
  townOrPostcode: 0.12,
  area: 0.32,
  numberVariant: 0.2,
  missingNumber: 0.35,
  otherPostcode: 0.25,
  postcodeAsName: 0.5,
  unexplainedShortWord: 0.7,
  unexplainedTrailingWord: 1,
  unexplainedWord: 2,

  // What the result is, and where.
  prominentPlace: 0.03,
  ordinaryPlace: 0.1,
  distanceDoubling: 0.03,
  repeatedName: 0.2,
};
