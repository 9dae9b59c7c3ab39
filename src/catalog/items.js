import { grammarOf, headword, spokenWord } from './words.js';

const FACES = {
  verb: ({ infinitive }) => ({ italian: infinitive, spoken: infinitive, note: 'verb' }),
  phrase: ({ italian, isIdiom, register, literal }) => ({
    italian,
    spoken: italian,
    note: [isIdiom && 'idiom', register].filter(Boolean).join(' · '),
    literal,
  }),
  word: (word) => ({ italian: headword(word), spoken: spokenWord(word), note: grammarOf(word) }),
};

/** How any item reads on a row or a card: `{ italian, spoken, note, english, literal }`. */
export const faceOf = (kind, item) => ({ english: item.english, ...FACES[kind](item) });
