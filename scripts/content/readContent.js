import { join } from 'node:path';
import { isIrregular } from '../../src/conjugation/conjugate.js';
import { IDIOMS, readPhrases, readThemes } from './readPhrases.js';
import { ContentError } from './readTable.js';
import { readVerbs } from './readVerbs.js';
import { readWords } from './readWords.js';

/** Reads and checks all four tables of a content folder. */
export function readContent(folder = 'content') {
  const file = (table) => join(folder, `${table}.tsv`);
  const need = (table, what, count, least) => {
    if (count < least)
      throw new ContentError(file(table), null, `${count} ${what}; needs ${least}`);
  };

  const verbs = readVerbs(file('verbs'), (verb) => ({ ...verb, isIrregular: isIrregular(verb) }));
  const themes = readThemes(file('themes'));
  const phrases = readPhrases(file('phrases'), themes);
  const words = readWords(file('words'));

  need('verbs', 'verbs', verbs.length, 965);
  need('themes', 'themes', themes.length, 24);
  need('themes', `themes named ${IDIOMS}`, themes.filter(({ name }) => name === IDIOMS).length, 1);
  need('phrases', 'phrases', phrases.length, 1001);
  for (const { id, name } of themes) {
    const count = phrases.filter(({ themeId }) => themeId === id).length;
    need('phrases', `phrases in ${name}`, count, name === IDIOMS ? 80 : 30);
  }
  need('words', 'words', words.length, 3801);
  return { verbs, themes, phrases, words };
}
