import { existsSync } from 'node:fs';
import * as fc from 'fast-check';
import { checkAnswer } from '../../src/answers/checkAnswer.js';
import { explainAnswer } from '../../src/answers/explainAnswer.js';
import { isBlank } from '../../src/answers/normalise.js';
import { listCells } from '../../src/conjugation/conjugate.js';
import { pronounFor } from '../../src/conjugation/pronouns.js';
import { readTsv, verb, VERBS } from '../support/verbs.js';

const SEED = 20270106;
const resultOf = (infinitive, tense, person, typed) =>
  checkAnswer({ verb: verb(infinitive), tense, person }, typed).result;

describe.each([
  [
    'exact',
    [
      ['venire', 'futuro_semplice', 0, 'verro\u0300'],
      ['venire', 'presente', 2, '\u200b Egli\u2003VIENE?! '],
      ['venire', 'presente', 2, 'lui/lei viene'],
      ['venire', 'presente', 5, 'esse vengono…'],
      ['venire', 'congiuntivo_passato', 5, 'Che loro siano venute'],
      ['venire', 'congiuntivo_presente', 0, 'che venga'],
      ['fare', 'imperativo', 1, 'fa\u2019'],
      ['lavarsi', 'presente', 3, 'noi ci laviamo'],
      ['andarsene', 'passato_prossimo', 2, 'se n\u2019 è andata'],
      ['parlare', 'infinito_passato', null, 'aver parlato'],
    ],
  ],
  [
    'accentless',
    [
      ['venire', 'futuro_semplice', 0, 'verro'],
      ['venire', 'futuro_semplice', 0, 'verro`'],
      ['venire', 'futuro_semplice', 0, 'verró'],
      ['venire', 'futuro_anteriore', 2, "sara' venuta"],
      ['andarsene', 'passato_prossimo', 2, "se n'e' andato"],
      ['stare', 'imperativo', 1, 'sta'],
      ['dire', 'imperativo', 1, 'dì'],
    ],
  ],
  [
    'wrong',
    [
      ['venire', 'presente', 0, 'io'],
      ['venire', 'presente', 0, 'io io vengo'],
      ['venire', 'presente', 0, 'iovengo'],
      ['venire', 'presente', 0, 'che vengo'],
      ['venire', 'futuro_semplice', 3, 'verremmo'],
      ['venire', 'passato_prossimo', 0, 'sono venuti'],
      ['lavarsi', 'presente', 3, 'laviamo'],
      ['lavare', 'presente', 3, 'ci laviamo'],
      ['andarsene', 'passato_prossimo', 2, 'se ne andato'],
      ['piovere', 'passato_prossimo', 2, 'è piovuta'],
    ],
  ],
])('%s', (result, cases) => {
  test.each(cases)('%s, %s, %s: %j', (...typed) => expect(resultOf(...typed)).toBe(result));
});

const REPORTED = '../shared/answer-cases.tsv';
(existsSync(REPORTED) ? test : test.skip)('answers that other apps have misjudged', () => {
  const rows = readTsv(REPORTED);
  const results = rows.map(({ infinitive, tense, person, typed }) =>
    resultOf(infinitive, tense, person ? Number(person) : null, JSON.parse(`"${typed}"`)),
  );
  expect(results).toEqual(rows.map(({ expected }) => expected));
});

test('nothing but spaces and punctuation is blank', () => {
  expect(['', ' \u00a0\u200b', '...', 'io', "'"].map(isBlank)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

test('in every cell, each right form passes however it is typed, and no other cell’s is exact', () => {
  const space = fc.constantFrom(' ', '  ', '\u00a0', '\t', ' \u200b');
  const habit = fc.record({
    space,
    isLoud: fc.boolean(),
    end: fc.constantFrom('', '.', '!', ' ?', ' '),
    pick: fc.nat(),
  });
  const habits = fc.sample(habit, { seed: SEED, numRuns: 997 });
  const faults = [];
  let count = 0;

  for (const each of VERBS) {
    const cells = listCells(each);
    for (const { tense, person, forms } of cells) {
      const expectThat = (typed, isFine) => {
        if (!isFine(checkAnswer({ verb: each, tense, person }, typed).result))
          faults.push([each.infinitive, tense, person, typed]);
      };
      for (const form of forms) {
        const { space: gap, isLoud, end, pick } = habits[count++ % habits.length];
        const untidy = ` ${pronounFor(each, tense, person)} ${form}${end}`.replaceAll(' ', gap);
        const bare = form.normalize('NFD').replace(/\p{M}/gu, '');
        const other = cells[pick % cells.length].forms[0];
        expectThat(form, (result) => result === 'exact');
        expectThat(
          isLoud ? untidy.toUpperCase() : untidy.normalize('NFD'),
          (result) => result === 'exact',
        );
        if (bare !== form)
          expectThat(bare, (result) => result === (forms.includes(bare) ? 'exact' : 'accentless'));
        if (!forms.includes(other)) expectThat(other, (result) => result !== 'exact');
      }
    }
  }
  expect(faults).toEqual([]);
  expect(count).toBeGreaterThan(100_000);
});

test('no pasted text crashes the check or its explanation', () => {
  const prompt = fc.tuple(fc.constantFrom(...VERBS), fc.nat()).map(([each, pick]) => {
    const cells = listCells(each);
    return { verb: each, ...cells[pick % cells.length] };
  });
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({
      unit: fc.constantFrom(
        '\ud800',
        "'",
        '.',
        ' ',
        'io ',
        'che ',
        'mi ',
        'è',
        '\u0300',
        '\0',
        '%',
        '\\',
      ),
    }),
    fc.constantFrom('.'.repeat(200_000) + 'a', 'io '.repeat(50_000), '__proto__'),
  );
  fc.assert(
    fc.property(prompt, text, (asked, typed) => {
      const { form, formRuns } = explainAnswer(asked, checkAnswer(asked, typed));
      expect(asked.forms).toContain(form);
      expect(formRuns.map((run) => run.text).join('')).toBe(form);
    }),
    { seed: SEED, numRuns: 500 },
  );
});
