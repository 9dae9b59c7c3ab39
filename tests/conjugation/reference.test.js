import { existsSync } from 'node:fs';
import { readTsv, VERBS } from '../support/verbs.js';
import { morphItForm, settle, SETTLED, simpleCells } from './sources.js';

// Tables compiled from Wiktionary, verbecc, Morph-it! and Apertium, which are not part of the project.
const FOLDER = '../shared/reference';
const split = (forms) => (forms ? forms.split('|') : []);
const keyOf = (infinitive, { tense, person }) => `${infinitive} ${tense} ${person ?? ''}`;

(existsSync(FOLDER) ? describe : describe.skip)('against the reference tables', () => {
  const ours = new Map(
    VERBS.flatMap((verb) =>
      simpleCells(verb).map((cell) => [keyOf(verb.infinitive, cell), { verb, ...cell }]),
    ),
  );
  const verbs = new Map(VERBS.map((verb) => [verb.infinitive, verb]));
  let rows;
  beforeAll(() => {
    rows = readTsv(`${FOLDER}/conjugations.tsv`).filter(({ infinitive }) => verbs.has(infinitive));
  });

  test('every form that we accept is attested, and every standard form is accepted', () => {
    // We give no present participle that nobody uses, and no "io piovo".
    const isLeftOut = (row) =>
      !ours.has(keyOf(row.infinitive, row)) &&
      (row.tense === 'participio_presente' || verbs.get(row.infinitive).subjects !== 'all');
    const compared = rows.filter((row) => !isLeftOut(row));
    const differences = compared.map((row) => {
      const forms = ours.get(keyOf(row.infinitive, row))?.forms ?? [];
      const attested = [...split(row.forms), ...split(row.also)];
      return [
        ...forms.filter((form) => !attested.includes(form)),
        ...split(row.forms).filter((form) => !forms.includes(form)),
      ].map((form) => `${row.infinitive} ${form}`);
    });

    expect(settle('reference', differences.flat())).toEqual(SETTLED);
    const differing = differences.filter((found) => found.length > 0).length;
    process.stdout.write(
      `Reference: ${compared.length} cells compared, ${differing} differ, ${rows.length - compared.length} left out\n`,
    );
  });

  test('each simple cell that it lacks is in Morph-it! or in the expected tables', () => {
    const covered = new Set(rows.map((row) => keyOf(row.infinitive, row)));
    const expected = new Set(
      readTsv('tests/fixtures/expected-forms.tsv').map((row) => `${row.infinitive} ${row.tense}`),
    );
    const unchecked = [...ours]
      .filter(([key]) => !covered.has(key))
      .filter(([, { verb, tense }]) => !expected.has(`${verb.infinitive} ${tense}`))
      .filter(
        ([, { verb, tense, person, forms }]) =>
          !forms.includes(morphItForm(verb.infinitive, tense, person)),
      );
    expect(unchecked.map(([key, { forms }]) => `${key} ${forms}`)).toEqual([]);
  });

  test('every auxiliary agrees, or its difference is listed', () => {
    const differing = readTsv(`${FOLDER}/auxiliaries.tsv`).filter(
      ({ infinitive, auxiliary }) =>
        verbs.has(infinitive) && verbs.get(infinitive).auxiliary !== auxiliary,
    );
    expect(
      settle(
        'auxiliary',
        differing.map((row) => `${row.infinitive} ${row.auxiliary}`),
      ),
    ).toEqual(SETTLED);
  });
});
