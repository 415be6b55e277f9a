import { STOP_WORDS, SYNONYMS } from './vocabulary';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['\u2018\u2019]/g;

/** Whitespace and ASCII, Latin-1, general and CJK punctuation. Letters of any script remain. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2000-\u206f\u3000-\u303f]+/;

/** Kana and Han are written without spaces, so each character is a term. */
const UNSPACED_CHARACTERS = /[\u3040-\u30ff\u4e00-\u9fff]/g;

/** Returns the lowercase, unaccented, singular terms of `text`, with shorthand expanded. */
export function extractTerms(text: string): string[] {
  const terms = splitWords(text).flatMap(normalizeWord);
  const significantTerms = terms.filter((term) => !STOP_WORDS.has(term));
  // A stop word on its own may be a prefix: "to" of "toes".
  return significantTerms.length > 0 ? significantTerms : terms;
}

/** Returns each term concatenated with its successor: `['pull', 'up']` gives `['pullup']`. */
export function joinAdjacentTerms(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => `${terms[index]}${term}`);
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(UNSPACED_CHARACTERS, ' $& ')
    .split(SEPARATORS)
    .filter((word) => word !== '');
}

function normalizeWord(word: string): string[] {
  const singular = removePluralSuffix(word);
  return (SYNONYMS.get(word) ?? SYNONYMS.get(singular) ?? singular).split(' ');
}

function removePluralSuffix(word: string): string {
  if (/(ss|ch|sh|x)es$/.test(word)) return word.slice(0, -2);
  return /.[^s]s$/.test(word) ? word.slice(0, -1) : word;
}
