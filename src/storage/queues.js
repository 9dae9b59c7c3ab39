import { FIRST_TENSE, itemCards, KINDS, verbCards } from '../study/cards.js';
import { dayOf } from '../study/days.js';
import { dailyQueue, newCardsLeft, practiceRound, ROUND_SIZE } from '../study/queue.js';
import { addCards, loadCards } from './cards.js';
import { loadItem } from './content.js';
import { loadStarred } from './stars.js';

// A queue holds no content: each card's item is read when its turn comes.
const CARD = 'id, kind, itemId, tense, person, due';

export async function readNewCardsLeft(sql, today) {
  const { newPerDay, introduced } = await sql.one(
    'SELECT newPerDay, (SELECT introduced FROM day_activity WHERE date = ?) AS introduced FROM settings',
    today,
  );
  return newCardsLeft(newPerDay, introduced ?? 0);
}

/** The first new cards of each kind. */
const readUnseen = (sql, { where, params }, limit) =>
  sql.all(
    KINDS.map(
      (kind) => `SELECT * FROM (
        SELECT ${CARD} FROM cards INDEXED BY cards_unseen
        WHERE kind = '${kind}' AND state = 'new' AND ${where} ORDER BY id LIMIT ?
      )`,
    ).join(' UNION ALL '),
    ...KINDS.flatMap(() => [...params, limit]),
  );

const loadDailyQueue = ({ progress }, today) =>
  progress.read(async (sql) => {
    const due = await sql.all(`SELECT ${CARD} FROM cards WHERE state <> 'new' AND due <= ?`, today);
    const newLeft = await readNewCardsLeft(sql, today);
    const unseen = await readUnseen(sql, { where: 'true', params: [] }, newLeft);
    return dailyQueue({ due, unseen, newLeft }, today);
  });

const loadRound = ({ progress }, filter, today) =>
  progress.read(async (sql) => {
    const seen = (source, condition, order) =>
      sql.all(
        `SELECT ${CARD} FROM ${source} WHERE ${filter.where} AND state <> 'new' AND ${condition}
         ORDER BY ${order} LIMIT ?`,
        ...[...filter.params, today, ROUND_SIZE],
      );
    const due = await seen('cards INDEXED BY cards_by_due', 'due <= ?', 'due');
    const unseen = await readUnseen(sql, filter, ROUND_SIZE);
    // The longest unanswered first, so that round after round goes through them all.
    const early =
      due.length + unseen.length < ROUND_SIZE ? await seen('cards', 'due > ?', 'updatedAt') : [];
    return practiceRound({ due, unseen, early }, today);
  });

/** The cards that some verbs need in order to have any. */
async function firstCardsOf(store, verbs) {
  const stored = await loadCards(
    store,
    'verb',
    verbs.map(({ id }) => id),
  );
  const started = new Set(stored.map(({ itemId }) => itemId));
  return verbs.filter(({ id }) => !started.has(id)).flatMap((verb) => verbCards(verb, FIRST_TENSE));
}

/** What a practice covers: a condition on cards, and the cards that it must have. */
async function readScope(store, { starred, verbId, tense }) {
  if (starred) {
    const all = await loadStarred(store);
    const items = (kind) => all.filter((star) => star.kind === kind).map(({ item }) => item);
    const needed = [
      ...(await firstCardsOf(store, items('verb'))),
      ...itemCards('phrase', items('phrase')),
      ...itemCards('word', items('word')),
    ];
    return { where: '(kind, itemId) IN (SELECT kind, itemId FROM stars)', params: [], needed };
  }
  if (!verbId) return { where: 'tense = ?', params: [tense], needed: [] };

  const verb = await loadItem(store, 'verb', verbId);
  const ofVerb = "kind = 'verb' AND itemId = ?";
  if (tense) {
    const needed = verbCards(verb, tense);
    return { where: `${ofVerb} AND tense = ?`, params: [verbId, tense], needed };
  }
  return { where: ofVerb, params: [verbId], needed: await firstCardsOf(store, [verb]) };
}

/**
 * The cards of a session. With no `practice` it is the daily review; otherwise a round on
 * `{ verbId }`, `{ verbId, tense }`, `{ tense }` or `{ starred: true }`.
 */
export async function startQueue(store, practice, now) {
  if (!practice) return loadDailyQueue(store, dayOf(now));
  const { needed, ...filter } = await readScope(store, practice);
  if (needed.length > 0) await addCards(store, needed, now);
  return loadRound(store, filter, dayOf(now));
}
