import { acceptedCells } from '../../src/conjugation/conjugate.js';
import { readTsv, verb } from '../support/verbs.js';
import { settle, SETTLED } from './sources.js';

test('the engine shows and accepts what tables written without it do', () => {
  const rows = readTsv('tests/fixtures/expected-forms.tsv');
  const found = rows.flatMap(({ infinitive, tense, cells }) => {
    const ours = acceptedCells(verb(infinitive), tense);
    return cells.split('; ').flatMap((cell, person) => {
      const theirs = cell === '-' ? [] : cell.split('|');
      return [
        ...theirs.filter((form) => !ours[person].includes(form)),
        ...ours[person].filter((form) => !theirs.includes(form)),
        ...(theirs[0] === ours[person][0] || !theirs[0] ? [] : [theirs[0]]),
      ].map((form) => `${infinitive} ${form}`);
    });
  });
  expect(rows.length).toBeGreaterThan(500);
  expect(settle('expected', found)).toEqual(SETTLED);
});
