import { tenseById } from '../conjugation/tenses.js';

const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc\u2032\u00b4`]/g;
// Anchored on the letter before it, so that a long run of dots is scanned once.
const FINAL_PUNCTUATION = /(^|[^.!?\u2026 ])[.!?\u2026 ]+$/;
const SUBJECT = /^(lui ?\/ ?lei|io|tu|lui|lei|noi|voi|loro|egli|ella|ess[oaie]) /;
// Old Hermes throws on \p{M}.
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes the differences that come from the keyboard, not from the learner. */
export const tidy = (text) =>
  text
    .replace(INVISIBLE, '')
    .replace(APOSTROPHES, "'")
    .toLowerCase()
    .normalize('NFC')
    .replace(/[\s\u0085]+/g, ' ')
    .replace(FINAL_PUNCTUATION, '$1')
    .replace(/ n' /, " n'")
    .trim();

export const withoutSubject = (text) => text.replace(SUBJECT, '');

/** A typed answer as it is compared: tidy, and without what the prompt already said. */
export function normalise(typed, tense) {
  const text = tidy(typed);
  return withoutSubject(tenseById(tense).mood === 'congiuntivo' ? text.replace(/^che /, '') : text);
}

/** Drops accents, and a word's final apostrophe, which is typed for an accent or left out. */
export const withoutAccents = (text) =>
  text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/([aeiou])'(?= |$)/g, '$1');

export const isBlank = (typed) => tidy(typed) === '';
