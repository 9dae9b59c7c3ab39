import { distinct, oneOf, required, wholeNumber } from './cells.js';
import { readTable } from './readTable.js';

const COLUMNS = ['id', 'themeId', 'italian', 'english', 'register', 'isIdiom', 'literal'];
export const IDIOMS = 'Idioms';

export function readThemes(file) {
  const once = distinct();
  return readTable(file, ['id', 'name'], (row, order) => ({
    id: once('id', wholeNumber(row, 'id')),
    name: once('name', required(row, 'name')),
    order,
  }));
}

export function readPhrases(file, themes) {
  const once = distinct();
  return readTable(file, COLUMNS, (row, rank) => {
    const theme = themes.find(({ id }) => id === wholeNumber(row, 'themeId'));
    if (!theme) throw new Error(`there is no theme ${row.themeId}`);
    const italian = required(row, 'italian');
    if (/[/()[\]_]/.test(italian))
      throw new Error('italian is read aloud, so it has no / ( ) [ ] _');
    const isIdiom = oneOf(row.isIdiom, 'isIdiom', ['yes', '']) === 'yes';
    if (isIdiom && !row.literal) throw new Error('an idiom needs a literal gloss');
    if (!isIdiom && (row.literal || theme.name === IDIOMS)) {
      throw new Error(`isIdiom must be "yes" with a literal gloss, and in ${IDIOMS}`);
    }
    return {
      id: once('id', wholeNumber(row, 'id')),
      themeId: theme.id,
      italian: once('italian', italian, italian.toLowerCase().replace(/\P{L}/gu, '')),
      english: required(row, 'english'),
      register: oneOf(row.register, 'register', ['formal', 'informal', '']) || null,
      isIdiom,
      literal: row.literal || null,
      rank,
    };
  });
}
