import { listDistinct } from '../../collections.js';
import { isNumber, listPhrases, splitWords } from './words.js';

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
  const [plain, text, short] = ['plain', 'text', 'short'].map((form) =>
    words.map((word) => word[form]).join(''),
  );
  return { plain, text, short };
}

/**
 * The start of `text`, whole and with each letter deleted in turn. Two texts that differ by one typo
 * always share one of these (the symmetric delete method).
 */
function listDeletionVariants(text) {
  const letters = [...text].slice(0, MAX_TYPO_TERM_LENGTH);
  if (letters.length < MIN_TYPO_TERM_LENGTH) return [];
  return [letters, ...letters.map((letter, index) => letters.toSpliced(index, 1))].map((variant) =>
    variant.join(''),
  );
}

function listTypoTerms({ plain, text, short }) {
  return listDistinct([plain, text, short])
    .flatMap(listDeletionVariants)
    .map((variant) => TYPO_MARKER + variant + TERMINATOR);
}

function listPrefixTerms({ text, short }) {
  return listDistinct([text, short]).map((form) => form.slice(0, MAX_TERM_LENGTH));
}

function listExactTerms(phrase) {
  return listPrefixTerms(phrase).map((term) => term + TERMINATOR);
}

/** @returns {Map<string, number>} The terms that find a feature, each with its priority. */
export function listIndexTerms({ type, names, town, postcodes, is_prominent: isProminent }) {
  const terms = new Map();
  function addTerms(newTerms, priority) {
    const typePriority = priority + (type === 'street' || isProminent ? 0 : 1);
    for (const term of newTerms) {
      terms.set(term, Math.min(typePriority, terms.get(term) ?? Infinity));
    }
  }
  function addPhrase(phrase, priority) {
    addTerms([...listExactTerms(phrase), ...listTypoTerms(phrase)], priority);
  }

  for (const name of names) {
    const words = splitWords(name).slice(0, MAX_INDEXED_WORDS);
    addPhrase(joinWords(words), PRIORITY.nameStart);
    // A name such as "East North Avenue" has only generic words to be found by.
    const isAllGeneric = words.every((word) => word.isGeneric);
    words.forEach((word, index) => {
      const isStart = isAllGeneric ? index < words.length - 1 : !word.isGeneric;
      if (!isStart) return;
      addPhrase(word, PRIORITY.innerWord);
      addPhrase(joinWords(words.slice(index)), PRIORITY.innerWord);
    });
    // Finds a far town's Main Street when many nearer towns have one.
    if (town) {
      addTerms(listExactTerms(joinWords([...words, ...splitWords(town)])), PRIORITY.context);
    }
  }
  if (type === 'street') {
    addTerms(
      postcodes.flatMap((text) => listExactTerms({ text })),
      PRIORITY.context,
    );
  }
  return terms;
}

function isDistinctive(word) {
  return !word.isGeneric && !isNumber(word) && word.text.length >= MIN_DISTINCTIVE_LENGTH;
}

function listPhraseTerms(words) {
  const hasDistinctiveWord = words.some(isDistinctive);
  return listPhrases(words, MAX_PHRASE_WORDS).flatMap((phrase) => {
    const firstWord = words[phrase.start];
    // As a prefix, "st" or "12" would bring in many features that the other words rule out.
    const isFiller =
      hasDistinctiveWord && phrase.end - phrase.start === 1 && !isDistinctive(firstWord);
    if (isFiller) return listExactTerms(phrase);
    return [...listPrefixTerms(phrase), ...(isNumber(firstWord) ? [] : listTypoTerms(phrase))];
  });
}

/** The terms to look up for a query. Any run of its words may be the name. */
export function listQueryTerms(words) {
  const wordsWithoutNumbers = words.filter((word) => !isNumber(word));
  return listDistinct([words, wordsWithoutNumbers].flatMap(listPhraseTerms));
}
