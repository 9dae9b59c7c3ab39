const BAND_SIZE = 100;
const GENDERS = { m: 'm.', f: 'f.', 'm/f': 'm. or f.', 'm pl': 'm. pl.', 'f pl': 'f. pl.' };

export const bandsFor = (wordCount) =>
  Array.from({ length: Math.ceil(wordCount / BAND_SIZE) }, (_, index) => {
    const first = index * BAND_SIZE + 1;
    const last = Math.min(wordCount, first + BAND_SIZE - 1);
    return { first, last, name: `Essentials ${first}–${last}` };
  });

const withArticle = ({ article, italian }) =>
  `${article}${article.endsWith("'") ? '' : ' '}${italian}`;

const isMainlyNoun = ({ pos }) => pos.startsWith('noun');

/** "lo zaino", but plain "essere", where the noun is not the main use. */
export const headword = (word) => (isMainlyNoun(word) ? withArticle(word) : word.italian);

/** The headword, unless that would have the voice read out "il/la". */
export const spokenWord = (word) => (word.article?.includes('/') ? word.italian : headword(word));

/** "noun, f.", or "verb · noun, m. (l'essere)". */
export const grammarOf = (word) =>
  word.pos
    .split(', ')
    .map((part) => {
      if (part !== 'noun') return part;
      return `noun, ${GENDERS[word.gender]}${isMainlyNoun(word) ? '' : ` (${withArticle(word)})`}`;
    })
    .join(' · ');
