import { checkAnswer } from '../../src/answers/checkAnswer.js';
import { explainAnswer } from '../../src/answers/explainAnswer.js';
import { verb } from '../support/verbs.js';

function explain(infinitive, tense, person, typed) {
  const prompt = { verb: verb(infinitive), tense, person };
  return explainAnswer(prompt, checkAnswer(prompt, typed));
}
const marked = (runs) => runs.map(({ text, differs }) => (differs ? `[${text}]` : text)).join('');

test.each([
  ['venire', 'passato_remoto', 5, 'venero', 'ven[n]ero', 'venero'],
  ['parlare', 'futuro_semplice', 3, 'parleremmo', 'parleremo', 'parlerem[m]o'],
  ['vedere', 'passato_prossimo', 0, 'ho vedutto', 'ho veduto', 'ho vedut[t]o'],
  ['andare', 'passato_prossimo', 0, 'sono andatta', 'sono andata', 'sono andat[t]a'],
  ['vedere', 'presente', 0, 'vego', 've[d]o', 've[g]o'],
  ['essere', 'futuro_semplice', 2, 'sara', 'sar[à]', 'sar[a]'],
])(
  '%s, %s, %s: %s is aligned with the nearest standard form',
  (infinitive, tense, person, typed, form, answer) => {
    const { formRuns, answerRuns } = explain(infinitive, tense, person, typed);
    expect([marked(formRuns), marked(answerRuns)]).toEqual([form, answer]);
  },
);

test.each([
  ['essere', 'futuro_semplice', 2, 'sara', 'missing accent'],
  ['essere', 'futuro_semplice', 2, 'sará', 'wrong accent'],
  ['essere', 'passato_prossimo', 2, "e' stata", 'apostrophe for an accent'],
  ['parlare', 'presente', 0, 'parlò', 'extra accent'],
  ['andare', 'presente', 2, "va'", 'extra apostrophe'],
  ['andare', 'imperativo', 1, 'va', 'missing apostrophe'],
])('%s, %s, %s: %s has a slip: %s', (infinitive, tense, person, typed, slip) => {
  expect(explain(infinitive, tense, person, typed).slip).toBe(slip);
});

test.each([
  ['parlare', 'presente', 0, 'parlò', 'parlò is the passato remoto, lui/lei.'],
  ['parlare', 'presente', 0, 'parlavo', 'parlavo is the imperfetto, io.'],
  ['parlare', 'presente', 0, 'parli', 'parli is the presente, tu.'],
  ['parlare', 'presente', 0, 'parlero', 'parlerò is the futuro semplice, io.'],
  ['andare', 'passato_prossimo', 3, 'abbiamo andato', 'andare takes essere.'],
  ['parlare', 'passato_prossimo', 0, 'sono parlata', 'parlare takes avere.'],
  ['alzarsi', 'passato_prossimo', 0, 'mi ho alzato', 'alzarsi takes essere.'],
  [
    'andare',
    'passato_prossimo',
    3,
    'siamo andato',
    'With essere, the participle agrees with the subject: -i or -e.',
  ],
  ['correre', 'passato_prossimo', 0, 'ho corsa', 'With avere, the participle ends in -o.'],
  ['alzarsi', 'presente', 0, 'alzo', 'alzarsi needs its pronoun here: mi.'],
  ['alzarsi', 'presente', 3, 'si alziamo', 'alzarsi needs its pronoun here: ci.'],
  ['alzarsi', 'imperativo', 4, 'alzate', 'alzarsi needs its pronoun here: vi.'],
  ['alzarsi', 'imperativo', 1, 'ti alza', null],
  [
    'prendere',
    'passato_prossimo',
    0,
    'ho prenduto',
    'That would be the regular form, but prendere is irregular here.',
  ],
  [
    'andare',
    'presente',
    0,
    'ando',
    'That would be the regular form, but andare is irregular here.',
  ],
  ['parlare', 'presente', 0, 'xyz', null],
  ['essere', 'futuro_semplice', 2, 'sara', null],
])('%s, %s, %s: %s is named as %j', (infinitive, tense, person, typed, mistake) => {
  expect(explain(infinitive, tense, person, typed).mistake).toBe(mistake);
});
