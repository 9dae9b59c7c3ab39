const PERSONS = [0, 1, 2, 3, 4, 5];
const NO_PERSON = [null];

export const MOODS = {
  indicativo: 'indicative',
  congiuntivo: 'subjunctive',
  condizionale: 'conditional',
  imperativo: 'imperative',
  'modi indefiniti': 'non-finite forms',
};

// id, mood, English name and, for a compound tense, the tense of its auxiliary.
// prettier-ignore
const ROWS = [
  ['presente',               'indicativo',      'present'],
  ['passato_prossimo',       'indicativo',      'present perfect',        'presente'],
  ['imperfetto',             'indicativo',      'imperfect'],
  ['trapassato_prossimo',    'indicativo',      'past perfect',           'imperfetto'],
  ['passato_remoto',         'indicativo',      'past historic'],
  ['trapassato_remoto',      'indicativo',      'past anterior',          'passato_remoto'],
  ['futuro_semplice',        'indicativo',      'future'],
  ['futuro_anteriore',       'indicativo',      'future perfect',         'futuro_semplice'],
  ['congiuntivo_presente',   'congiuntivo',     'present subjunctive'],
  ['congiuntivo_passato',    'congiuntivo',     'perfect subjunctive',    'congiuntivo_presente'],
  ['congiuntivo_imperfetto', 'congiuntivo',     'imperfect subjunctive'],
  ['congiuntivo_trapassato', 'congiuntivo',     'pluperfect subjunctive', 'congiuntivo_imperfetto'],
  ['condizionale_presente',  'condizionale',    'conditional'],
  ['condizionale_passato',   'condizionale',    'past conditional',       'condizionale_presente'],
  ['imperativo',             'imperativo',      'imperative'],
  ['infinito_presente',      'modi indefiniti', 'infinitive'],
  ['infinito_passato',       'modi indefiniti', 'past infinitive',        'infinito_presente'],
  ['participio_presente',    'modi indefiniti', 'present participle'],
  ['participio_passato',     'modi indefiniti', 'past participle'],
  ['gerundio',               'modi indefiniti', 'gerund'],
  ['gerundio_passato',       'modi indefiniti', 'past gerund',            'gerundio'],
];

export const TENSES = ROWS.map(([id, mood, english, auxiliaryTense = null]) => ({
  id,
  name: id.replace('_', ' '),
  mood,
  english,
  auxiliaryTense,
  persons: mood === 'modi indefiniti' ? NO_PERSON : PERSONS,
  // The prompt shows the present infinitive, so there is nothing to ask.
  isDrilled: id !== 'infinito_presente',
}));

export const DRILLED_TENSES = TENSES.filter((tense) => tense.isDrilled);

const byId = new Map(TENSES.map((tense) => [tense.id, tense]));

export function tenseById(id) {
  const tense = byId.get(id);
  if (!tense) throw new Error(`Unknown tense "${id}"`);
  return tense;
}
