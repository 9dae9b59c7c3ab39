import { withClitics } from './clitics.js';
import { paradigmOf, regularParadigmOf } from './paradigm.js';
import { SIMPLE_TENSES } from './simpleTenses.js';
import { TENSES, tenseById } from './tenses.js';

// With essere, the participle's endings for a singular, a plural and an unstated subject.
const SHOWN = { singular: ['o'], plural: ['i'], unstated: ['o'] };
const ACCEPTED = { singular: ['o', 'a'], plural: ['i', 'e'], unstated: ['o', 'a', 'i', 'e'] };

const auxiliaryTables = {};

function auxiliaryCells(infinitive, clitic, tense) {
  const byClitic = (auxiliaryTables[infinitive] ??= {});
  const byTense = (byClitic[clitic ?? 'none'] ??= {});
  if (!byTense[tense]) {
    const record = { infinitive, model: infinitive, auxiliary: infinitive, subjects: 'all' };
    const cells = SIMPLE_TENSES[tense](paradigmOf(record));
    if (clitic) byTense[tense] = withClitics(clitic, tense, cells);
    // "aver parlato" is as right as "avere parlato".
    else if (tense === 'infinito_presente')
      byTense[tense] = [[infinitive, infinitive.slice(0, -1)]];
    else byTense[tense] = cells;
  }
  return byTense[tense];
}

function agree(participles, endings) {
  const forms = [];
  for (const ending of endings) {
    for (const participle of participles) forms.push(participle.slice(0, -1) + ending);
  }
  return forms;
}

function compoundCells(paradigm, { auxiliaryTense, persons }, agreement) {
  const [participles] = SIMPLE_TENSES.participio_passato(paradigm);
  const cells = persons.map(() => []);
  for (const auxiliary of paradigm.auxiliaries) {
    const helpers = auxiliaryCells(auxiliary, paradigm.clitic, auxiliaryTense);
    const agreed = (endings) =>
      auxiliary === 'essere' ? agree(participles, endings) : participles;
    const singular = agreed(persons.length === 1 ? agreement.unstated : agreement.singular);
    const plural = agreed(agreement.plural);
    cells.forEach((cell, person) => {
      for (const participle of person < 3 ? singular : plural) {
        for (const helper of helpers[person]) cell.push(`${helper} ${participle}`);
      }
    });
  }
  return cells;
}

function participleCells(paradigm, agreement) {
  const [participles] = SIMPLE_TENSES.participio_passato(paradigm);
  if (!paradigm.auxiliaries.includes('essere')) return [participles];
  const forms = agree(participles, agreement.unstated);
  if (!paradigm.clitic) return [forms];
  return [forms.concat(withClitics(paradigm.clitic, 'participio_passato', [forms])[0])];
}

function cellsOf(paradigm, id, wanted) {
  const tense = tenseById(id);
  const { clitic, persons } = paradigm;
  // An impersonal verb has no subject to agree with.
  const agreement = persons?.length === 1 ? SHOWN : wanted;
  if (id === 'participio_passato') return participleCells(paradigm, agreement);

  let cells;
  if (tense.auxiliaryTense) cells = compoundCells(paradigm, tense, agreement);
  else if (clitic) cells = withClitics(clitic, id, SIMPLE_TENSES[id](paradigm));
  else cells = SIMPLE_TENSES[id](paradigm);

  if (!persons || cells.length === 1) return cells;
  return cells.map((cell, person) => (persons.includes(person) ? cell : []));
}

/**
 * A tense as a table shows it: six cells, or one for a non-finite form. A cell lists its
 * variants, the commonest first, in the masculine. It is empty where the verb has no such form.
 */
export const conjugate = (verb, tense) => cellsOf(paradigmOf(verb), tense, SHOWN);

/** Like `conjugate`, with the feminine too: all that a correction may show. */
export const standardCells = (verb, tense) => cellsOf(paradigmOf(verb), tense, ACCEPTED);

/** Every right answer: the standard forms, then the rare ones. */
export function acceptedCells(verb, tense) {
  const paradigm = paradigmOf(verb);
  const cells = cellsOf(paradigm, tense, ACCEPTED);
  if (!paradigm.rare) return cells;
  const rare = cellsOf(paradigm.rare, tense, ACCEPTED);
  return cells.map((cell, person) => [...new Set([...cell, ...rare[person]])]);
}

/** What the right answers would be if the verb were regular. */
export const regularCells = (verb, tense) => cellsOf(regularParadigmOf(verb), tense, ACCEPTED);

/** The right answers for one person, which is null for a non-finite form. */
export function acceptedForms(verb, tense, person) {
  if (!tenseById(tense).persons.includes(person)) {
    throw new Error(
      `The ${tense} ${person === null ? 'needs a person' : `has no person ${person}`}`,
    );
  }
  return acceptedCells(verb, tense)[person ?? 0];
}

/** Every cell that has a form, as `{ tense, person, forms }`. */
export function listCells(verb, tenses = TENSES) {
  return tenses.flatMap(({ id, persons }) =>
    acceptedCells(verb, id)
      .map((forms, index) => ({ tense: id, person: persons[index], forms }))
      .filter(({ forms }) => forms.length > 0),
  );
}

/** Whether a shown form departs from the ending class, in one tense or in any. */
export function isIrregular(verb, tense) {
  if (!tense) return TENSES.some(({ id }) => isIrregular(verb, id));
  const regular = regularCells(verb, tense);
  return conjugate(verb, tense).some(([form], index) => form && !regular[index].includes(form));
}
