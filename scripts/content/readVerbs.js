import { distinct, oneOf, required, wholeNumber } from './cells.js';
import { readTable } from './readTable.js';

const COLUMNS = [
  'id',
  'infinitive',
  'english',
  'model',
  'auxiliary',
  'subjects',
  'presentParticiple',
];
const AUXILIARIES = ['avere', 'essere', 'avere/essere', 'essere/avere'];

/** Reads the verb table. `complete` may add to each verb, or throw to reject its row. */
export function readVerbs(file = 'content/verbs.tsv', complete = (verb) => verb) {
  const once = distinct();
  return readTable(file, COLUMNS, (row, rank) => {
    const [usual, other] = oneOf(row.auxiliary, 'auxiliary', AUXILIARIES).split('/');
    return complete({
      id: once('id', wholeNumber(row, 'id')),
      infinitive: once('infinitive', required(row, 'infinitive')),
      english: once('english', required(row, 'english')),
      model: required(row, 'model'),
      auxiliary: other ? 'both' : usual,
      usualAuxiliary: usual,
      subjects: oneOf(row.subjects, 'subjects', ['', 'third', 'impersonal']) || 'all',
      presentParticiple: row.presentParticiple || null,
      rank,
    });
  });
}

/** Returns a look-up by infinitive that never guesses. */
export function verbFinder(verbs) {
  const byInfinitive = new Map(verbs.map((verb) => [verb.infinitive, verb]));
  return (infinitive) => {
    const verb = byInfinitive.get(infinitive.trim().toLowerCase());
    if (!verb) throw new Error(`Unknown verb "${infinitive}": it is not in content/verbs.tsv`);
    return verb;
  };
}
