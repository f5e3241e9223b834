import { listPhrases, splitWords } from './words.js';

// A search looks each of its terms up as a prefix in one B-tree and reads a bounded number of rows,
// so its cost does not grow with the map.

const MAX_TERM_LENGTH = 40;
const MAX_PHRASE_WORDS = 6;
const MAX_INDEXED_WORDS = 10;
const MIN_TYPO_TERM_LENGTH = 3;
const MAX_TYPO_TERM_LENGTH = 8;
const MIN_DISTINCTIVE_LENGTH = 3;
// Every stored term ends with this, so a query term that ends with it matches exactly.
const TERMINATOR = '.';
const TYPO_MARKER = '?';

const PRIORITY = { nameStart: 0, innerWord: 2, context: 4 };

function joinWords(words) {
  return [words.map((word) => word.text).join(''), words.map((word) => word.short).join('')];
}

/**
 * The start of `text`, whole and with each letter deleted in turn. Two texts that differ by one typo
 * always share one of these (the symmetric delete method).
 */
function listTypoTerms(text) {
  if (text.length < MIN_TYPO_TERM_LENGTH) return [];
  const start = text.slice(0, MAX_TYPO_TERM_LENGTH);
  const deletions = [...start].map(
    (letter, index) => start.slice(0, index) + start.slice(index + 1),
  );
  return [start, ...deletions].map((variant) => TYPO_MARKER + variant + TERMINATOR);
}

function toPrefixTerm(text) {
  return text.slice(0, MAX_TERM_LENGTH);
}

function toExactTerm(text) {
  return toPrefixTerm(text) + TERMINATOR;
}

/** @returns {Map<string, number>} The terms that find a feature, each with its priority. */
export function listIndexTerms({ type, names, town, postcodes }) {
  const terms = new Map();
  function addTerms(newTerms, priority) {
    const typePriority = priority + (type === 'street' ? 0 : 1);
    for (const term of newTerms)
      terms.set(term, Math.min(typePriority, terms.get(term) ?? Infinity));
  }
  function addTexts(texts, priority) {
    addTerms([...texts.map(toExactTerm), ...texts.flatMap(listTypoTerms)], priority);
  }

  for (const name of names) {
    const words = splitWords(name).slice(0, MAX_INDEXED_WORDS);
    addTexts(joinWords(words), PRIORITY.nameStart);
    words.forEach((word, index) => {
      if (!word.isGeneric)
        addTexts([word.text, ...joinWords(words.slice(index))], PRIORITY.innerWord);
    });
    // Finds a far town's Main Street when many nearer towns have one.
    if (town)
      addTerms(joinWords([...words, ...splitWords(town)]).map(toExactTerm), PRIORITY.context);
  }
  if (type === 'street') addTerms(postcodes.map(toExactTerm), PRIORITY.context);
  return terms;
}

function isNumber(word) {
  return /^\d+$/.test(word.text);
}

function isDistinctive(word) {
  return !word.isGeneric && !isNumber(word) && word.text.length >= MIN_DISTINCTIVE_LENGTH;
}

function listPhraseTerms(words) {
  const hasDistinctiveWord = words.some(isDistinctive);
  return listPhrases(words, MAX_PHRASE_WORDS).flatMap(({ start, end, text, short }) => {
    const texts = text === short ? [text] : [text, short];
    // As a prefix, "st" or "12" would bring in many features that the other words rule out.
    const isFiller = hasDistinctiveWord && end - start === 1 && !isDistinctive(words[start]);
    if (isFiller) return texts.map(toExactTerm);
    const typoTerms = isNumber(words[start]) ? [] : texts.flatMap(listTypoTerms);
    return [...texts.map(toPrefixTerm), ...typoTerms];
  });
}

/** The terms to look up for a query. Any run of its words may be the name. */
export function listQueryTerms(words) {
  const wordsWithoutNumbers = words.filter((word) => !isNumber(word));
  return [...new Set([...listPhraseTerms(words), ...listPhraseTerms(wordsWithoutNumbers)])];
}
