import { KINDS } from '../study/cards.js';
import { loadItems } from './content.js';

export const setStarred = ({ progress }, kind, itemId, isStarred) =>
  progress.write((sql) =>
    sql.run(
      isStarred
        ? 'INSERT INTO stars (kind, itemId) VALUES (?, ?) ON CONFLICT DO NOTHING'
        : 'DELETE FROM stars WHERE kind = ? AND itemId = ?',
      kind,
      itemId,
    ),
  );

/** The ids of a kind's starred items, in the order starred. */
export async function loadStarredIds({ progress }, kind) {
  const rows = await progress.read((sql) =>
    sql.all('SELECT itemId FROM stars WHERE kind = ? ORDER BY id', kind),
  );
  return rows.map(({ itemId }) => itemId);
}

/** Every starred item, as `{ kind, item }`. */
export async function loadStarred(store) {
  const starred = [];
  for (const kind of KINDS) {
    const items = await loadItems(store, kind, await loadStarredIds(store, kind));
    starred.push(...items.map((item) => ({ kind, item })));
  }
  return starred;
}
