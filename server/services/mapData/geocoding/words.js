import anyAscii from 'any-ascii';
import { sumBy } from '../../collections.js';
import {
  COMPOUND_ENDINGS,
  DISTINCTIVE_WORDS,
  GENERIC_WORDS,
  ORDINAL_WORDS,
  PARTICLES,
} from './vocabulary.js';

/**
 * @typedef {object} Word
 * @property {string} original Lower case, in its own script.
 * @property {string} plain `original` without accents. A typo is one edit here even in a letter
 *   such as "ß" or "щ", which is several letters in `text`.
 * @property {string} text In ASCII, so that matching does not depend on the database's locale.
 * @property {string} short `text` as it is abbreviated: "st" for "street", "5" for "fifth".
 * @property {boolean} isGeneric A street type, direction, title or particle.
 * @property {number} clauseIndex The number of commas before the word.
 */

// These scripts are written without spaces, so each character counts as a word.
const UNSPACED_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const NAME_BEFORE_NUMBER = /[\p{L}\p{M}]{3}(?=\p{N})/gu;
// Normalization alone would turn "12½" into "121/2".
const FRACTION = /[¼½¾]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const ACCENT = /\p{M}/gu;
const ORDINAL_NUMBER = /^(\d+)(?:st|nd|rd|th|e|de|ste|er|eme)$/;

export function transliterateText(text) {
  return anyAscii(text)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

function splitEntry(entry) {
  return entry.split(' ').map(transliterateText);
}

const abbreviations = new Map(
  [...GENERIC_WORDS, ...DISTINCTIVE_WORDS].flatMap((entry) => {
    const texts = splitEntry(entry);
    return texts.map((text) => [text, texts[0]]);
  }),
);
const ordinals = new Map(
  ORDINAL_WORDS.flatMap((entry, index) =>
    entry.split(' ').map((text) => [text, String(index + 1)]),
  ),
);
const genericTexts = new Set([...GENERIC_WORDS.flatMap(splitEntry), ...PARTICLES]);

function abbreviateWord(text) {
  const wholeWord = abbreviations.get(text) ?? ordinals.get(text) ?? ORDINAL_NUMBER.exec(text)?.[1];
  if (wholeWord) return wholeWord;
  const [ending, abbreviation] = COMPOUND_ENDINGS.find(([suffix]) => text.endsWith(suffix)) ?? [];
  return ending ? text.slice(0, -ending.length) + abbreviation : text;
}

/**
 * Names and queries both pass through this function.
 *
 * @returns {Word[]}
 */
export function splitWords(input) {
  const clauses = input
    .replace(FRACTION, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(UNSPACED_CHARACTER, ' $& ')
    .replace(NAME_BEFORE_NUMBER, '$& ')
    .split(',');
  return clauses
    .flatMap((clause, clauseIndex) =>
      (clause.match(WORD) ?? []).map((original) => {
        const text = transliterateText(original);
        return {
          original,
          plain: original.normalize('NFD').replace(ACCENT, ''),
          text,
          short: abbreviateWord(text),
          isGeneric: genericTexts.has(text),
          clauseIndex,
        };
      }),
    )
    .filter((word) => word.text !== '');
}

/**
 * Every run of up to `maxLength` consecutive words, joined without spaces so that "Oude Gracht"
 * equals "Oudegracht". A phrase covers the words from index `start` up to, but not including, `end`.
 */
export function listPhrases(words, maxLength) {
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    let phrase = { start, end: start, original: '', plain: '', text: '', short: '' };
    for (const word of words.slice(start, start + maxLength)) {
      phrase = {
        start,
        end: phrase.end + 1,
        original: phrase.original + word.original,
        plain: phrase.plain + word.plain,
        text: phrase.text + word.text,
        short: phrase.short + word.short,
        lastWordOffset: phrase.text.length,
      };
      phrases.push(phrase);
    }
  }
  return phrases;
}

export function countLetters(words) {
  return sumBy(words, (word) => word.text.length);
}

export function isNumber(word) {
  return /^\d+$/.test(word.text);
}

export function hasDigit(text) {
  return /\d/.test(text);
}

const EXPANDED_UMLAUTS = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** The spelling for a keyboard that lacks these letters: "Mueller" for "Müller". */
export function expandUmlauts(name) {
  return name.replace(/[äöüøå]/gi, (letter) => EXPANDED_UMLAUTS[letter.toLowerCase()]);
}
