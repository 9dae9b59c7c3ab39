import { formIn, searchKey } from '../catalog/verbSearch.js';
import { listCells } from '../conjugation/conjugate.js';
import { loadVerbs } from './content.js';

// Small enough that an answer never waits long behind one.
const VERBS_PER_WRITE = 12;

const fills = new WeakMap();

const rowsOf = (verb) =>
  listCells(verb).flatMap(({ tense, person, forms }) =>
    forms.map((form) => [verb.id, tense, person, form, searchKey(form)]),
  );

async function fill(store) {
  // The verbs come first: opening the content can replace it, which clears the cache.
  const verbs = await loadVerbs(store);
  const last = await store.progress.read((sql) =>
    sql.one('SELECT verbId FROM conjugation_forms ORDER BY id DESC LIMIT 1'),
  );
  const resumeAt = verbs.findIndex(({ id }) => id === last?.verbId) + 1;
  for (let start = resumeAt; start < verbs.length; start += VERBS_PER_WRITE) {
    const rows = verbs.slice(start, start + VERBS_PER_WRITE).flatMap(rowsOf);
    await store.progress.write((sql) =>
      sql.run(
        `INSERT INTO conjugation_forms (verbId, tense, person, form, searchKey)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
        JSON.stringify(rows),
      ),
    );
  }
}

/** Completes the form cache, commonest verbs first, from where an earlier run stopped. */
export function fillFormCache(store) {
  if (!fills.has(store)) {
    const filling = fill(store);
    fills.set(store, filling);
    filling.catch(() => fills.delete(store));
  }
  return fills.get(store);
}

/** The cached forms that a search query may mean. */
export const findForms = ({ progress }, query) =>
  progress.read((sql) =>
    sql.all(
      'SELECT verbId, tense, person, form FROM conjugation_forms WHERE searchKey = ? ORDER BY id',
      searchKey(formIn(query)),
    ),
  );
