import { KINDS } from '../study/cards.js';
import { dayOf } from '../study/days.js';

const asJson = (cards) =>
  JSON.stringify(cards.map(({ kind, itemId, tense, person }) => [kind, itemId, tense, person]));

/** Creates the cards that do not exist yet. Their ids keep the order in which they were added. */
export const addCards = ({ progress }, cards, now) =>
  progress.write((sql) =>
    sql.run(
      `INSERT INTO cards (kind, itemId, tense, person, due, createdAt, updatedAt)
       SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ?2, ?3, ?3
       FROM json_each(?1) WHERE true ORDER BY key
       ON CONFLICT DO NOTHING`,
      asJson(cards),
      dayOf(now),
      now.toISOString(),
    ),
  );

/** Deletes the cards, and their logs with them. */
export const removeCards = ({ progress }, cards) =>
  progress.write((sql) =>
    sql.run(
      `DELETE FROM cards WHERE id IN (
         SELECT cards.id FROM json_each(?) CROSS JOIN cards
         WHERE kind = value ->> 0 AND itemId = value ->> 1
           AND tense IS value ->> 2 AND person IS value ->> 3
       )`,
      asJson(cards),
    ),
  );

/** The stored cards of some items. */
export const loadCards = ({ progress }, kind, itemIds) =>
  progress.read((sql) =>
    sql.all(
      `SELECT itemId, tense, state FROM cards
       WHERE kind = ? AND itemId IN (SELECT value FROM json_each(?))`,
      kind,
      JSON.stringify(itemIds),
    ),
  );

/** The ids of a kind's learned items. */
export async function loadLearnedIds({ progress }, kind) {
  const { ids } = await progress.read((sql) =>
    sql.one(
      `SELECT json_group_array(itemId) AS ids FROM cards WHERE kind = ? AND state = 'review'`,
      kind,
    ),
  );
  return new Set(JSON.parse(ids));
}

/** Deletes the cards, logs and stars of one kind, or of "all" with the active days too. */
export const resetProgress = ({ progress }, choice) =>
  progress.write(async (sql) => {
    for (const kind of choice === 'all' ? KINDS : [choice]) {
      await sql.run('DELETE FROM cards WHERE kind = ?', kind);
      await sql.run('DELETE FROM stars WHERE kind = ?', kind);
    }
    if (choice === 'all') await sql.run('DELETE FROM day_activity');
  });
