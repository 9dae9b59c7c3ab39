import { KINDS } from './cards.js';
import { dayNumber } from './days.js';

export const ROUND_SIZE = 20;

export const newCardsLeft = (newPerDay, introducedToday) =>
  Math.max(0, newPerDay - introducedToday);

/** A repeatable shuffle key, so that io, tu and lui do not come in table order. */
function scatter(id, seed) {
  let bits = Math.imul(id ^ (seed << 13), 0x9e3779b1);
  bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
  return (bits ^ (bits >>> 13)) >>> 0;
}

function oldestFirst(cards, today) {
  const seed = dayNumber(today);
  return [...cards].sort((a, b) =>
    a.due === b.due ? scatter(a.id, seed) - scatter(b.id, seed) : a.due < b.due ? -1 : 1,
  );
}

/** Takes turns among the kinds. The first turn moves on, so that a limit of 1 starves none. */
function rotateKinds(cards, firstTurn) {
  const taken = Object.fromEntries(KINDS.map((kind) => [kind, 0]));
  const turnOf = (kind) =>
    (KINDS.indexOf(kind) + KINDS.length - (firstTurn % KINDS.length)) % KINDS.length;
  return [...cards]
    .sort((a, b) => a.id - b.id)
    .map((card) => ({ card, place: taken[card.kind]++ * KINDS.length + turnOf(card.kind) }))
    .sort((a, b) => a.place - b.place)
    .map(({ card }) => card);
}

/** The daily review: every due card, then as many new ones as the day has left. */
export const dailyQueue = ({ due, unseen, newLeft }, today) => [
  ...oldestFirst(due, today),
  ...rotateKinds(unseen, dayNumber(today)).slice(0, newLeft),
];

/** A practice round, which the daily limit does not hold back and early cards fill up. */
export const practiceRound = ({ due, unseen, early }, today) =>
  [...dailyQueue({ due, unseen, newLeft: ROUND_SIZE }, today), ...early].slice(0, ROUND_SIZE);
