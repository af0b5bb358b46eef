/**
 * Search across Devanagari and Latin spellings. Each word becomes a phonetic key, so that
 * "Gaikwad", "Gayakvad" and "गायकवाड" are equal. A record matches a query when its search text
 * contains every search term.
 */
import Sanscript from '@indic-transliteration/sanscript';

import { convertToLatinDigits } from './numbers';
import { parsePhone } from './phones';

type Replacement = readonly [pattern: RegExp, replacement: string];

const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const DEVANAGARI_LETTER = /[\u0900-\u097F]/;
/** Latin accents, the nukta, zero-width joiners and apostrophes. */
const IGNORED_MARKS = /[\u0300-\u036F]|\u093C|\u200C|\u200D|['’]/g;

/** Vowel signs for English sounds, which Sanscript does not transliterate. */
const DEVANAGARI_REPLACEMENTS: Replacement[] = [
  [/ॉ/g, 'ो'],
  [/ऑ/g, 'ओ'],
  [/ॅ/g, ''],
  [/[ॲऍ]/g, 'अ'],
];

/** From ITRANS to the spelling that people use. */
const ITRANS_REPLACEMENTS: Replacement[] = [
  [/j~n/g, 'dny'],
  [/RR[iI]/g, 'ri'],
  [/(?:M|\.N)(?=v|$)/g, ''],
  [/(?:M|\.N)(?=[pbm])/g, 'm'],
  [/M|\.N|~[nN]/g, 'n'],
];

/** Each rule keeps the key of a word's prefix a prefix of the word's key, for search as you type. */
const PHONETIC_REPLACEMENTS: Replacement[] = [
  [/aon?/g, 'av'], // Tasgaon, Tasgav
  [/ow(?![aeiou])/g, 'u'], // Chowdhari, Chaudhari
  [/inh/g, 'ing'], // Sinh, Singh
  [/x/g, 'ks'],
  [/w/g, 'v'],
  [/z/g, 'j'],
  [/f/g, 'p'],
  [/q/g, 'k'],
  [/([b-df-hj-np-tv])h+/g, '$1'], // Aspiration is spelled inconsistently.
  [/(.)\1+/g, '$1'],
  [/(?!^)a/g, ''], // Devanagari implies an "a" that speech drops: Deshamukha, Deshmukh.
  [/[eiy]+/g, 'i'],
  [/[ou]+/g, 'u'],
  [/r[iu]+/g, 'ri'], // Krushna, Krishna
];

/** The spellings of ज्ञ start with different letters, so the search text holds all of them. */
const DNYA_SPELLINGS = ['dny', 'gy', 'jn'];
const DNYA_PATTERN = new RegExp(DNYA_SPELLINGS.join('|'));

function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

function splitWords(text: string): string[] {
  const plainText = convertToLatinDigits(text).normalize('NFD').replace(IGNORED_MARKS, '');
  return plainText.toLowerCase().match(WORD) ?? [];
}

function transliterateWord(word: string): string {
  if (!DEVANAGARI_LETTER.test(word)) return word;
  const itrans = Sanscript.t(
    applyReplacements(word, DEVANAGARI_REPLACEMENTS),
    'devanagari',
    'itrans',
  );
  return applyReplacements(itrans, ITRANS_REPLACEMENTS).toLowerCase();
}

function createPhoneticKey(latinWord: string): string {
  return applyReplacements(latinWord, PHONETIC_REPLACEMENTS);
}

function createIndexKeys(word: string): string[] {
  if (/\d/.test(word)) return [word, ...(word.match(/\D+/g) ?? []).flatMap(createIndexKeys)];
  const latinWord = transliterateWord(word);
  const spellings = DNYA_PATTERN.test(latinWord)
    ? DNYA_SPELLINGS.map((spelling) => latinWord.replace(DNYA_PATTERN, spelling))
    : [latinWord];
  return spellings.map(createPhoneticKey);
}

/** Returns the value of a record's search column. */
export function createSearchText(...parts: (string | null | undefined)[]): string {
  const keys = new Set(splitWords(parts.join(' ')).flatMap(createIndexKeys));
  return ` ${[...keys].join(' ')}`;
}

/**
 * Returns the substrings that a search text must contain, as `LIKE '%term%'` with the term escaped.
 * A word's term starts with a space, so it matches only the start of a word. Digits match anywhere.
 */
export function getSearchTerms(query: string): string[] {
  const text = (parsePhone(query) ?? query.replace(/\+(?:91?|$)/, ' ')).trim();
  const words = splitWords(text);
  if (words.length === 0) return text === '' ? [] : [text];
  const terms = words.map((word) =>
    /\d/.test(word) ? (parsePhone(word) ?? word) : ` ${createPhoneticKey(transliterateWord(word))}`,
  );
  return [...new Set(terms)];
}

/** Applies the terms to a list in memory. */
export function matchesSearchTerms(searchText: string, terms: readonly string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
