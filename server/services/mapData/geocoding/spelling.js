import { COSTS } from './costs.js';

const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_WITH_TYPO_LENGTH = 6;

function getDigits(text) {
  return text.replace(/\D/g, '');
}

/** The cost of the one edit at the start of `typed` that gives `expected`, or null. */
function getFirstLetterCost(typed, expected) {
  const isOmitted = typed === expected.slice(1);
  const isSwapped = typed === expected[1] + expected[0] + expected.slice(2);
  if (isOmitted || isSwapped) return COSTS.omittedOrSwappedLetter;
  return [expected, expected.slice(1)].includes(typed.slice(1)) ? COSTS.wrongLetter : null;
}

/** The cost of the one typo that turns `expected` into `typed`, or null. */
function getTypoCost(typed, expected) {
  if (Math.abs(typed.length - expected.length) > 1) return null;
  if (Math.min(typed.length, expected.length) < MIN_TYPO_LENGTH) return null;
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index += 1;
  const cost = getFirstLetterCost(typed.slice(index), expected.slice(index));
  // 6th Avenue is not a misspelling of 5th Avenue.
  return cost !== null && getDigits(typed) === getDigits(expected) ? cost : null;
}

function isPrefixWithTypo(typed, expected) {
  const { length } = typed;
  if (length < MIN_PREFIX_WITH_TYPO_LENGTH || length >= expected.length) return false;
  return [length - 1, length, length + 1].some(
    (end) => getTypoCost(typed, expected.slice(0, end)) !== null,
  );
}

function isSubsequence(shorter, longer) {
  let matchedCount = 0;
  for (const letter of longer) if (letter === shorter[matchedCount]) matchedCount += 1;
  return matchedCount === shorter.length;
}

/** The cost of reading the phrase `typed` as the phrase `expected`, or null when they are unlike. */
export function comparePhrases(typed, expected) {
  if (typed.original === expected.original) return 0;
  if (typed.text === expected.text) {
    const isSimplified = [expected.text, expected.plain].includes(typed.original);
    return isSimplified ? COSTS.omittedAccent : COSTS.differentSpelling;
  }
  if (typed.short === expected.short) {
    // "Place" and "Plaza" share an abbreviation, but neither abbreviates the other.
    const isAbbreviation =
      isSubsequence(typed.text, expected.text) || isSubsequence(expected.text, typed.text);
    return isAbbreviation ? COSTS.abbreviation : COSTS.differentSpelling;
  }

  const reachesLastWord = typed.text.length > expected.lastWordOffset;
  if (reachesLastWord && expected.text.startsWith(typed.text)) return COSTS.prefix;
  const typoCost =
    getTypoCost(typed.text, expected.text) ?? getTypoCost(typed.plain, expected.plain);
  if (typoCost !== null) return typoCost;
  const abbreviatedTypoCost = getTypoCost(typed.short, expected.short);
  if (abbreviatedTypoCost !== null) return abbreviatedTypoCost + COSTS.differentSpelling;
  return reachesLastWord && isPrefixWithTypo(typed.text, expected.text)
    ? COSTS.prefix + COSTS.wrongLetter
    : null;
}
