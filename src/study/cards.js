import { listCells } from '../conjugation/conjugate.js';
import { tenseById } from '../conjugation/tenses.js';

export const KINDS = ['verb', 'phrase', 'word'];

/** The tense that a verb is practised in when the learner has not chosen one. */
export const FIRST_TENSE = 'presente';

/** One card for each person that has a form. */
export function verbCards(verb, tenseId) {
  const tense = tenseById(tenseId);
  if (!tense.isDrilled) return [];
  return listCells(verb, [tense]).map(({ person }) => ({
    kind: 'verb',
    itemId: verb.id,
    tense: tenseId,
    person,
  }));
}

export const itemCards = (kind, items) =>
  items.map(({ id }) => ({ kind, itemId: id, tense: null, person: null }));

/** Sums up stored cards. */
export const countCards = (cards) => ({
  added: cards.length,
  studied: cards.filter(({ state }) => state !== 'new').length,
});
