import { saveAnswer } from '../../src/storage/answers.js';
import { addCards } from '../../src/storage/cards.js';
import { itemCards, verbCards } from '../../src/study/cards.js';
import { verb } from './verbs.js';

export const NOW = new Date('2027-01-06T10:00');

export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

export const cardsOf = (kind, ids) =>
  itemCards(
    kind,
    ids.map((id) => ({ id })),
  );

export const addTense = (store, infinitive, tense, now = NOW) =>
  addCards(store, verbCards(verb(infinitive), tense), now);

export const addItems = (store, kind, ids, now = NOW) => addCards(store, cardsOf(kind, ids), now);

/** Grades a card at a local time such as "2027-01-06T10:00". */
export const grade = (store, cardId, value, time = NOW) =>
  saveAnswer(store, { cardId, grade: value }, new Date(time));
