// Every row of content/verbs.tsv names its model: a verb below that it conjugates like.
// A model lists only what its ending class gets wrong, as a dictionary does, and lends it to
// its family by swapping the first letters: tenere gives ottenni, condurre gives tradotto.
//
//   like        another model to start from
//   root        the old infinitive that the regular forms come from
//   presente    six persons (imperfetto too)
//   remoto      io, or all six persons
//   futuro      io; the condizionale follows
//   congiuntivo io, where the presente does not give it
//   imperativo  tu, or tu and voi, where the presente does not give them
//   participio  the past participle
//   gerundio    the gerund
//   rare        parts that replace these in dated or rare usage: accepted, never shown
//
// A slash separates variants, the commonest first. An empty string means no such form.

export const REGULAR_MODELS = {
  parlare: {},
  inviare: { presente: 'invio invii invia inviamo inviate inviano', futuro: 'invierò' },
  sognare: { rare: { presente: 'sogno sogni sogna sognamo sognate sognano' } },
  odiare: { rare: { presente: 'odio odii odia odiamo odiate odiano' } },
  credere: {},
  battere: { remoto: 'battei/battetti' },
  competere: { like: 'battere', participio: '' },
  dormire: {},
  finire: { presente: 'finisco finisci finisce finiamo finite finiscono' },
  tossire: { like: 'finire', rare: { presente: 'tosso tossi tosse tossiamo tossite tossono' } },
  mentire: {
    presente: 'mento/mentisco menti/mentisci mente/mentisce mentiamo mentite mentono/mentiscono',
  },
};

export const IRREGULAR_MODELS = {
  // The auxiliaries
  essere: {
    presente: 'sono sei è siamo siete sono',
    imperfetto: 'ero eri era eravamo eravate erano',
    remoto: 'fui fosti fu fummo foste furono',
    futuro: 'sarò',
    congiuntivo: 'sia',
    imperativo: 'sii siate',
    participio: 'stato',
  },
  avere: {
    presente: 'ho hai ha abbiamo avete hanno',
    remoto: 'ebbi',
    futuro: 'avrò',
    congiuntivo: 'abbia',
    imperativo: 'abbi abbiate',
  },
  riavere: { like: 'avere', presente: 'riò riai rià riabbiamo riavete rianno' },

  // -are
  andare: {
    presente: 'vado vai va andiamo andate vanno',
    futuro: 'andrò',
    congiuntivo: 'vada',
    imperativo: "va'/vai",
    rare: { presente: 'vo vai va andiamo andate vanno' },
  },
  dare: {
    presente: 'do dai dà diamo date danno',
    remoto: 'diedi/detti desti diede/dette demmo deste diedero/dettero',
    futuro: 'darò',
    congiuntivo: 'dia',
    imperativo: "da'/dai",
  },
  ridare: { like: 'dare', presente: 'ridò ridai ridà ridiamo ridate ridanno' },
  stare: {
    presente: 'sto stai sta stiamo state stanno',
    remoto: 'stetti stesti stette stemmo steste stettero',
    futuro: 'starò',
    congiuntivo: 'stia',
    imperativo: "sta'/stai",
  },

  // Shortened infinitives
  fare: {
    root: 'facere',
    presente: 'faccio fai fa facciamo fate fanno',
    remoto: 'feci',
    futuro: 'farò',
    congiuntivo: 'faccia',
    imperativo: "fa'/fai",
    participio: 'fatto',
    rare: { presente: 'fo fai fa facciamo fate fanno' },
  },
  rifare: {
    like: 'fare',
    presente: 'rifaccio rifai rifà rifacciamo rifate rifanno',
    rare: { presente: 'rifò rifai rifà rifacciamo rifate rifanno' },
  },
  soddisfare: {
    like: 'fare',
    presente:
      'soddisfo/soddisfaccio soddisfi/soddisfai soddisfa/soddisfà soddisfacciamo/soddisfiamo ' +
      'soddisfate soddisfano/soddisfanno',
    futuro: 'soddisfarò/soddisferò',
    congiuntivo: 'soddisfi/soddisfaccia',
    imperativo: "soddisfa/soddisfai/soddisfa'",
    rare: { presente: 'soddisfò soddisfai soddisfà soddisfacciamo soddisfate soddisfanno' },
  },
  predire: {
    root: 'predicere',
    presente: 'predico predici predice prediciamo predite predicono',
    remoto: 'predissi',
    futuro: 'predirò',
    participio: 'predetto',
  },
  dire: { like: 'predire', imperativo: "di'" },
  benedire: {
    like: 'predire',
    rare: {
      imperfetto: 'benedivo benedivi benediva benedivamo benedivate benedivano',
      remoto: 'benedii',
    },
  },
  bere: { root: 'bevere', remoto: 'bevvi/bevetti', futuro: 'berrò', rare: { remoto: 'bevei' } },
  porre: {
    root: 'ponere',
    presente: 'pongo poni pone poniamo ponete pongono',
    remoto: 'posi',
    futuro: 'porrò',
    participio: 'posto',
  },
  condurre: { root: 'conducere', remoto: 'condussi', futuro: 'condurrò', participio: 'condotto' },
  trarre: {
    root: 'traere',
    presente: 'traggo trai trae traiamo traete traggono',
    remoto: 'trassi',
    futuro: 'trarrò',
    participio: 'tratto',
  },

  // -ere with an irregular presente or futuro
  potere: {
    presente: 'posso puoi può possiamo potete possono',
    remoto: 'potei/potetti',
    futuro: 'potrò',
    imperativo: '',
  },
  dovere: {
    presente: 'devo/debbo devi deve dobbiamo dovete devono/debbono',
    futuro: 'dovrò',
    congiuntivo: 'debba/deva',
    imperativo: '',
  },
  volere: {
    presente: 'voglio vuoi vuole vogliamo volete vogliono',
    remoto: 'volli',
    futuro: 'vorrò',
    imperativo: 'vogli vogliate',
  },
  sapere: {
    presente: 'so sai sa sappiamo sapete sanno',
    remoto: 'seppi',
    futuro: 'saprò',
    congiuntivo: 'sappia',
    imperativo: 'sappi sappiate',
  },
  tenere: {
    presente: 'tengo tieni tiene teniamo tenete tengono',
    remoto: 'tenni',
    futuro: 'terrò',
  },
  rimanere: {
    presente: 'rimango rimani rimane rimaniamo rimanete rimangono',
    remoto: 'rimasi',
    futuro: 'rimarrò',
    participio: 'rimasto',
  },
  valere: {
    presente: 'valgo vali vale valiamo valete valgono',
    remoto: 'valsi',
    futuro: 'varrò',
    participio: 'valso',
  },
  parere: {
    presente: 'paio pari pare paiamo parete paiono',
    remoto: 'parvi',
    futuro: 'parrò',
    imperativo: '',
    participio: 'parso',
    rare: { presente: 'paio pari pare pariamo parete paiono' },
  },
  piacere: {
    presente: 'piaccio piaci piace piacciamo piacete piacciono',
    remoto: 'piacqui',
    participio: 'piaciuto',
    rare: { presente: 'piaccio piaci piace piaciamo piacete piacciono' },
  },
  sedere: {
    presente: 'siedo siedi siede sediamo sedete siedono',
    futuro: 'siederò/sederò',
    rare: { presente: 'seggo siedi siede sediamo sedete seggono' },
  },
  cogliere: {
    presente: 'colgo cogli coglie cogliamo cogliete colgono',
    remoto: 'colsi',
    participio: 'colto',
  },
  scegliere: {
    presente: 'scelgo scegli sceglie scegliamo scegliete scelgono',
    remoto: 'scelsi',
    participio: 'scelto',
  },
  spegnere: {
    presente: 'spengo spegni spegne spegniamo spegnete spengono',
    remoto: 'spensi',
    participio: 'spento',
    rare: { presente: 'spengo spegni spegne spegnamo spegnete spengono' },
  },
  cuocere: {
    presente: 'cuocio cuoci cuoce cuociamo cuocete cuociono',
    remoto: 'cossi',
    participio: 'cotto',
    rare: { root: 'cocere', presente: 'cuocio cuoci cuoce cociamo cocete cuociono' },
  },
  nuocere: {
    presente: 'nuoccio nuoci nuoce nuociamo nuocete nuocciono',
    remoto: 'nocqui',
    participio: 'nuociuto/nociuto',
    rare: { root: 'nocere', presente: 'noccio nuoci nuoce nociamo nocete nocciono' },
  },
  compiere: {
    root: 'compire',
    presente: 'compio compi compie compiamo compite compiono',
    participio: 'compiuto',
    gerundio: 'compiendo',
    rare: {
      root: 'compiere',
      presente: 'compisco compisci compisce compiamo compiete compiscono',
      remoto: 'compiei',
      participio: 'compito',
    },
  },
  vedere: {
    remoto: 'vidi',
    futuro: 'vedrò',
    participio: 'visto/veduto',
    rare: { presente: 'veggo vedi vede vediamo vedete veggono' },
  },
  prevedere: { remoto: 'previdi', futuro: 'prevederò/prevedrò', participio: 'previsto/preveduto' },
  provvedere: {
    remoto: 'provvidi',
    futuro: 'provvederò/provvedrò',
    participio: 'provveduto/provvisto',
  },
  cadere: { remoto: 'caddi', futuro: 'cadrò' },
  godere: { futuro: 'godrò' },
  vivere: { remoto: 'vissi', futuro: 'vivrò', participio: 'vissuto' },
  sopravvivere: { like: 'vivere', futuro: 'sopravvivrò/sopravviverò' },

  // -ere, irregular only in the passato remoto or the participle
  sorgere: { remoto: 'sorsi', participio: 'sorto' },
  assistere: { remoto: 'assistetti/assistei', participio: 'assistito' },
  assumere: { remoto: 'assunsi', participio: 'assunto' },
  chiedere: { remoto: 'chiesi', participio: 'chiesto' },
  chiudere: { remoto: 'chiusi', participio: 'chiuso' },
  concedere: {
    remoto: 'concessi',
    participio: 'concesso',
    rare: { remoto: 'concedetti/concedei', participio: 'conceduto' },
  },
  connettere: { remoto: 'connettei/connessi', participio: 'connesso' },
  conoscere: { remoto: 'conobbi', participio: 'conosciuto' },
  correre: { remoto: 'corsi', participio: 'corso' },
  crescere: { remoto: 'crebbi', participio: 'cresciuto' },
  dirigere: { remoto: 'diressi', participio: 'diretto' },
  discutere: { remoto: 'discussi', participio: 'discusso' },
  distinguere: { remoto: 'distinsi', participio: 'distinto' },
  emergere: { remoto: 'emersi', participio: 'emerso' },
  esigere: { participio: 'esatto' },
  esplodere: { remoto: 'esplosi', participio: 'esploso' },
  esprimere: { remoto: 'espressi', participio: 'espresso' },
  confondere: { remoto: 'confusi', participio: 'confuso' },
  friggere: { remoto: 'frissi', participio: 'fritto' },
  distruggere: { remoto: 'distrussi', participio: 'distrutto' },
  piangere: { remoto: 'piansi', participio: 'pianto' },
  invadere: { remoto: 'invasi', participio: 'invaso' },
  leggere: { remoto: 'lessi', participio: 'letto' },
  mettere: { remoto: 'misi', participio: 'messo' },
  mordere: { remoto: 'morsi', participio: 'morso' },
  muovere: {
    remoto: 'mossi',
    participio: 'mosso',
    rare: { root: 'movere', presente: 'muovo muovi muove moviamo movete muovono' },
  },
  nascere: { remoto: 'nacqui', participio: 'nato' },
  perdere: { remoto: 'persi/perdetti/perdei', participio: 'perso/perduto' },
  piovere: { remoto: 'piovvi' },
  prendere: { remoto: 'presi', participio: 'preso' },
  ridere: { remoto: 'risi', participio: 'riso' },
  riflettere: {
    remoto: 'riflettei/riflettetti',
    participio: 'riflettuto/riflesso',
    rare: { remoto: 'riflessi' },
  },
  risolvere: { remoto: 'risolsi', participio: 'risolto', rare: { remoto: 'risolvetti/risolvei' } },
  rispondere: { remoto: 'risposi', participio: 'risposto' },
  rompere: { remoto: 'ruppi', participio: 'rotto' },
  scrivere: { remoto: 'scrissi', participio: 'scritto' },
  scuotere: {
    remoto: 'scossi',
    participio: 'scosso',
    rare: { root: 'scotere', presente: 'scuoto scuoti scuote scotiamo scotete scuotono' },
  },
  stringere: { remoto: 'strinsi', participio: 'stretto' },
  vincere: { remoto: 'vinsi', participio: 'vinto' },
  succedere: {
    remoto: 'successi/succedetti',
    participio: 'successo/succeduto',
    rare: { remoto: 'succedei' },
  },
  svolgere: { remoto: 'svolsi', participio: 'svolto' },

  // -ire
  venire: {
    presente: 'vengo vieni viene veniamo venite vengono',
    remoto: 'venni',
    futuro: 'verrò',
    participio: 'venuto',
  },
  svenire: { like: 'venire', futuro: 'sverrò/svenirò' },
  uscire: { presente: 'esco esci esce usciamo uscite escono' },
  salire: { presente: 'salgo sali sale saliamo salite salgono' },
  morire: {
    presente: 'muoio muori muore moriamo morite muoiono',
    futuro: 'morirò/morrò',
    participio: 'morto',
  },
  udire: { presente: 'odo odi ode udiamo udite odono', futuro: 'udirò/udrò' },
  apparire: {
    presente: 'appaio appari appare appariamo apparite appaiono',
    remoto: 'apparvi/apparii',
    participio: 'apparso',
    rare: {
      presente: 'apparisco apparisci apparisce appariamo apparite appariscono',
      remoto: 'apparsi',
      participio: 'apparito',
    },
  },
  sparire: { like: 'finire', rare: { remoto: 'sparvi' } },
  cucire: { presente: 'cucio cuci cuce cuciamo cucite cuciono' },
  riempire: {
    presente: 'riempio riempi riempie riempiamo riempite riempiono',
    gerundio: 'riempiendo',
    rare: { remoto: 'riempiei' },
  },
  aprire: { participio: 'aperto', rare: { remoto: 'apersi' } },
  offrire: { participio: 'offerto', rare: { remoto: 'offersi' } },
  seppellire: { like: 'finire', participio: 'sepolto/seppellito' },
};
