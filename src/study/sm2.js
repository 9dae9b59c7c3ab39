import { addDays } from './days.js';
import { isPass } from './grades.js';

const MAX_INTERVAL = 36_500;
const REVIEW_INTERVAL = 6;
// EF is worked in hundredths, where its steps are exact: floats round 25 × 2.3 down to 57.
const MIN_EF = 130;

function nextInterval(reps, interval, ef) {
  if (reps <= 1) return 1;
  if (reps === 2) return 6;
  return Math.min(MAX_INTERVAL, Math.floor((interval * ef + 50) / 100));
}

/** One SM-2 step. The interval uses the EF from before the answer. */
export function sm2(card, grade, today) {
  const ef = Math.round(card.ef * 100);
  const miss = 5 - grade;
  const reps = isPass(grade) ? card.reps + 1 : 0;
  const interval = nextInterval(reps, card.interval, ef);
  return {
    ...card,
    ef: Math.max(MIN_EF, ef + 10 - miss * (8 + miss * 2)) / 100,
    reps,
    interval,
    due: addDays(today, interval),
    state: interval >= REVIEW_INTERVAL ? 'review' : 'learning',
  };
}

/** The card after an answer. `isRetry` marks a card that already failed in this session. */
export function scheduleAnswer(card, { grade, isRetry }, today) {
  if (isRetry) return card;
  if (isPass(grade)) {
    // Otherwise four quick answers would "master" a card.
    const isEarly = card.state !== 'new' && card.due > today;
    return isEarly ? card : sm2(card, grade, today);
  }
  const lapsed = { ...sm2(card, grade, today), lapsedOn: today };
  return card.lapsedOn === today ? { ...lapsed, ef: card.ef } : lapsed;
}
