import {
  acceptedForms,
  conjugate,
  isIrregular,
  listCells,
} from '../../src/conjugation/conjugate.js';
import { IRREGULAR_MODELS, REGULAR_MODELS } from '../../src/conjugation/models.js';
import { pronounFor } from '../../src/conjugation/pronouns.js';
import { TENSES } from '../../src/conjugation/tenses.js';
import { verb, VERBS } from '../support/verbs.js';

const shown = (infinitive, tense) =>
  conjugate(verb(infinitive), tense)
    .map(([form]) => form ?? '-')
    .join(', ');

test.each([
  ['essere', 'passato_remoto', 'fui, fosti, fu, fummo, foste, furono'],
  ['inviare', 'congiuntivo_presente', 'invii, invii, invii, inviamo, inviate, inviino'],
  ['studiare', 'presente', 'studio, studi, studia, studiamo, studiate, studiano'],
  ['cercare', 'presente', 'cerco, cerchi, cerca, cerchiamo, cercate, cercano'],
  ['ottenere', 'presente', 'ottengo, ottieni, ottiene, otteniamo, ottenete, ottengono'],
  [
    'tradurre',
    'passato_remoto',
    'tradussi, traducesti, tradusse, traducemmo, traduceste, tradussero',
  ],
  ['predire', 'imperativo', '-, predici, predica, prediciamo, predite, predicano'],
  ['andarsene', 'imperativo', '-, vattene, se ne vada, andiamocene, andatevene, se ne vadano'],
  ['potere', 'imperativo', '-, -, -, -, -, -'],
  ['piovere', 'presente', '-, -, piove, -, -, -'],
  ['accadere', 'futuro_semplice', '-, -, accadrà, -, -, accadranno'],
  ['competere', 'passato_prossimo', '-, -, -, -, -, -'],
  ['mangiare', 'participio_presente', '-'],
])('%s, %s', (infinitive, tense, forms) => expect(shown(infinitive, tense)).toBe(forms));

test.each([
  ['essere', 'passato_prossimo', 'sono stato'],
  ['restare', 'passato_prossimo', 'sono restato'],
  ['perdere', 'passato_prossimo', 'ho perso'],
  ['cuocere', 'passato_prossimo', 'ho cotto'],
  ['vedere', 'participio_passato', 'visto'],
  ['dovere', 'presente', 'devo'],
  ['credere', 'passato_remoto', 'credetti'],
  ['sciare', 'futuro_semplice', 'scierò'],
  ['mangiare', 'futuro_semplice', 'mangerò'],
])('%s, %s shows %s first', (infinitive, tense, form) => {
  expect(conjugate(verb(infinitive), tense)[0][0]).toBe(form);
});

test('a table shows both auxiliaries, and leaves the feminine and the rare to the answer check', () => {
  expect(conjugate(verb('correre'), 'passato_prossimo')[3]).toEqual([
    'abbiamo corso',
    'siamo corsi',
  ]);
  expect(acceptedForms(verb('correre'), 'passato_prossimo', 3)).toContain('siamo corse');
  expect(conjugate(verb('vedere'), 'presente')[0]).toEqual(['vedo']);
  expect(acceptedForms(verb('vedere'), 'presente', 0)).toEqual(['vedo', 'veggo']);
});

test('every cell of 965 verbs in 21 tenses is well formed', () => {
  expect([VERBS.length, TENSES.length]).toEqual([965, 21]);
  const malformed = VERBS.flatMap((each) => listCells(each)).filter(
    ({ forms }) =>
      new Set(forms).size < forms.length ||
      forms.some(
        (form) =>
          !/^[a-zàèéìòù']+( [a-zàèéìòù']+)*$/.test(form) ||
          /undefined|null/.test(form.replace('annull', '')),
      ),
  );
  expect(malformed).toEqual([]);
});

test('a reflexive has its clitic in every personal form', () => {
  const reflexives = VERBS.filter(({ infinitive }) => infinitive.endsWith('rsi'));
  const clitics = ['mi', 'ti', 'si', 'ci', 'vi', 'si'];
  const bare = reflexives
    .flatMap((each) => listCells(each))
    .filter(({ tense, person, forms }) => {
      const isJoined = tense === 'imperativo' && [1, 3, 4].includes(person);
      const pattern = new RegExp(isJoined ? `^\\S+${clitics[person]}$` : `^${clitics[person]} `);
      return person !== null && !forms.every((form) => pattern.test(form));
    });
  expect(reflexives.length).toBeGreaterThanOrEqual(70);
  expect(bare).toEqual([]);
});

test('the badge counts spelling changes and -isc- as regular, tense by tense', () => {
  const badges = (...names) => names.map((name) => isIrregular(verb(name)));
  expect(badges('cercare', 'mangiare', 'inviare', 'finire', 'alzarsi', 'credere')).not.toContain(
    true,
  );
  expect(badges('essere', 'fare', 'prendere', 'aprire', 'porre', 'sedersi')).not.toContain(false);
  const prendere = (tense) => isIrregular(verb('prendere'), tense);
  expect(['presente', 'passato_remoto', 'passato_prossimo'].map(prendere)).toEqual([
    false,
    true,
    true,
  ]);
});

test('prompts name the polite imperative, lead the subjunctive with che, and give rain no subject', () => {
  expect([1, 2, 5].map((person) => pronounFor(verb('fare'), 'imperativo', person))).toEqual([
    'tu',
    'Lei',
    'Loro',
  ]);
  expect(pronounFor(verb('fare'), 'congiuntivo_passato', 0)).toBe('che io');
  expect(pronounFor(verb('piovere'), 'presente', 2)).toBe('');
  expect(pronounFor(verb('piovere'), 'congiuntivo_presente', 2)).toBe('che');
});

test.each([
  [{ infinitive: 'Parlo' }, 'an infinitive is in lower case'],
  [{ infinitive: undefined }, 'an infinitive is in lower case'],
  [{ model: 'constructor' }, 'there is no model "constructor"'],
  [{ model: 'tenere' }, 'does not end like its model'],
  [{ infinitive: 'vendere', model: 'tenere' }, 'does not end like its model'],
  [{ infinitive: 'andarsene' }, 'its model must be andare'],
  [{ infinitive: 'cantarsi' }, 'a reflexive takes essere'],
  [{ auxiliary: 'stare' }, 'its auxiliary must be'],
  [{ subjects: 'some' }, 'its subjects must be'],
  [{ presentParticiple: 'yes' }, 'ends in -nte'],
])('a verb with %j is refused', (change, message) => {
  expect(() => conjugate({ ...verb('cantare'), ...change }, 'presente')).toThrow(message);
});

test('an unknown tense or person is refused', () => {
  expect(() => conjugate(verb('fare'), 'futuro')).toThrow('Unknown tense "futuro"');
  expect(() => acceptedForms(verb('fare'), 'gerundio', 0)).toThrow('has no person 0');
  expect(() => acceptedForms(verb('fare'), 'presente', null)).toThrow('needs a person');
});

test('every model is used', () => {
  const used = new Set(VERBS.map(({ model }) => model));
  expect(
    Object.keys({ ...REGULAR_MODELS, ...IRREGULAR_MODELS }).filter((name) => !used.has(name)),
  ).toEqual([]);
});
