import { distinct, oneOf, required, wholeNumber } from './cells.js';
import { readTable } from './readTable.js';

const COLUMNS = ['id', 'italian', 'pos', 'article', 'gender', 'english'];
const PARTS_OF_SPEECH =
  'noun verb adjective adverb pronoun preposition conjunction article numeral interjection'.split(
    ' ',
  );

// Before a consonant, before an "impure" sound such as s + consonant or z, and before a vowel.
const ARTICLES = {
  m: ['il', 'lo', "l'"],
  f: ['la', 'la', "l'"],
  'm/f': ['il/la', 'lo/la', "l'"],
  'm pl': ['i', 'gli', 'gli'],
  'f pl': ['le', 'le', 'le'],
};

function articleFor(noun, gender) {
  const [plain, impure, vowel] = ARTICLES[gender];
  if (/^(s[^aeiouàèéìòù]|[zxy]|gn|p[sn]|i[aeou])/i.test(noun)) return impure;
  return /^[aeiouhàèéìòù]/i.test(noun) ? vowel : plain;
}

export function readWords(file) {
  const once = distinct();
  return readTable(file, COLUMNS, (row, rank) => {
    const italian = required(row, 'italian');
    const parts = required(row, 'pos')
      .split(/ ?, ?/)
      .map((part) => oneOf(part, 'pos', PARTS_OF_SPEECH));
    const isNoun = parts.includes('noun');
    const gender = oneOf(row.gender, 'gender', isNoun ? Object.keys(ARTICLES) : ['']);
    const article = oneOf(row.article, 'article', [isNoun ? articleFor(italian, gender) : '']);
    return {
      id: once('id', wholeNumber(row, 'id')),
      italian: once('italian', italian, italian.toLowerCase()),
      english: required(row, 'english'),
      pos: parts.join(', '),
      article: article || null,
      gender: gender || null,
      rank,
    };
  });
}
