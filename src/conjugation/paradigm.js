import { ENDING_CLASSES, readCells, spellStem } from './endings.js';
import { IRREGULAR_MODELS, REGULAR_MODELS } from './models.js';

const INFINITIVE = /^([a-z]+?)(re|rsi|rsene)$/;
const AUXILIARIES = { avere: ['avere'], essere: ['essere'] };
const BOTH_AUXILIARIES = { avere: ['avere', 'essere'], essere: ['essere', 'avere'] };
// The persons that have a form.
const SUBJECTS = { all: null, third: [2, 5], impersonal: [2] };

const MODELS = { ...REGULAR_MODELS, ...IRREGULAR_MODELS };
const own = (table, key) => (Object.hasOwn(table, key) ? table[key] : undefined);

/** A model's listed parts, respelt for a verb of its family. */
function inheritParts(modelName, infinitive) {
  const model = own(MODELS, modelName);
  if (!model) throw new Error(`there is no model "${modelName}"`);

  let shared = 0;
  while (shared < modelName.length && modelName.at(-1 - shared) === infinitive.at(-1 - shared)) {
    shared += 1;
  }
  const modelHead = modelName.slice(0, modelName.length - shared);
  const head = infinitive.slice(0, infinitive.length - shared);
  const misfit = () => new Error(`it does not end like its model "${modelName}"`);
  const respell = (form) => {
    if (!form.startsWith(modelHead)) throw misfit();
    return head + form.slice(modelHead.length);
  };
  if (shared < 3) throw misfit();

  const readParts = (listed, parts) => {
    for (const name in listed) {
      parts[name] = readCells(listed[name]).map((cell) => cell.map(respell));
    }
    return parts;
  };
  const { like, rare, ...listed } = model;
  const parts = readParts(listed, like ? inheritParts(like, infinitive) : {});
  if (rare) parts.rare = readParts(rare, {});
  return parts;
}

function readInfinitive({ infinitive, model }) {
  const match = typeof infinitive === 'string' && INFINITIVE.exec(infinitive);
  if (!match) throw new Error('an infinitive is in lower case and ends in -re, -rsi or -rsene');
  const [, start, end] = match;
  // porsi comes from porre, not from "pore".
  const isShortened = end !== 're' && String(model).endsWith('rre');
  return {
    plain: start + (isShortened ? 'rre' : 're'),
    clitic: end === 're' ? null : end.slice(1),
  };
}

function readAuxiliaries({ auxiliary, usualAuxiliary }, clitic) {
  const auxiliaries =
    auxiliary === 'both' ? own(BOTH_AUXILIARIES, usualAuxiliary) : own(AUXILIARIES, auxiliary);
  if (!auxiliaries) throw new Error('its auxiliary must be avere, essere or both');
  if (clitic && auxiliary !== 'essere') throw new Error('a reflexive takes essere');
  return auxiliaries;
}

function readPresentParticiple({ presentParticiple }, clitic) {
  const [forms = []] = readCells(presentParticiple);
  if (forms.some((form) => clitic || !/^[a-z]+nte$/.test(form))) {
    throw new Error('a present participle ends in -nte, and a reflexive has none');
  }
  return forms;
}

function readRoot(root) {
  // Only a regularised -rre verb arrives here without a root of its own.
  const className = root.endsWith('rre') ? 'ere' : root.slice(-3);
  const stem = root.slice(0, -3);
  const { beforeE, beforeI } = spellStem(stem, className);
  return { className, endings: ENDING_CLASSES[className], stem, beforeE, beforeI };
}

function build(verb) {
  const { plain, clitic } = readInfinitive(verb);
  if (own(MODELS, plain) && verb.model !== plain) throw new Error(`its model must be ${plain}`);
  const parts = inheritParts(verb.model, plain);
  const persons = own(SUBJECTS, verb.subjects);
  if (persons === undefined) throw new Error('its subjects must be all, third or impersonal');
  const auxiliaries = readAuxiliaries(verb, clitic);
  const presentParticiple = readPresentParticiple(verb, clitic);
  const withParts = (listed, rare) => ({
    infinitive: plain,
    clitic,
    auxiliaries,
    persons,
    presentParticiple,
    parts: listed,
    root: readRoot(listed.root?.[0][0] ?? plain),
    rare,
  });
  return withParts(parts, parts.rare ? withParts({ ...parts, ...parts.rare }, null) : null);
}

const paradigms = new WeakMap();

/** Checks a verb's record and gathers all that its forms are made from. */
export function paradigmOf(verb) {
  let paradigm = paradigms.get(verb);
  if (!paradigm) {
    try {
      paradigm = build(verb);
    } catch (cause) {
      throw new Error(`Cannot conjugate "${verb?.infinitive}": ${cause.message}`, { cause });
    }
    paradigms.set(verb, paradigm);
  }
  return paradigm;
}

/** The paradigm that the verb would have if it were regular. */
export function regularParadigmOf(verb) {
  const paradigm = paradigmOf(verb);
  if (verb.model in REGULAR_MODELS) return paradigm;
  return { ...paradigm, parts: {}, root: readRoot(paradigm.infinitive), rare: null };
}
