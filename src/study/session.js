import { isPass } from './grades.js';

/** `turn` counts answers, `right` and `wrong` count first attempts, and `failed` waits its turn. */
export const startSession = (cards) => ({ cards, turn: 0, right: 0, wrong: 0, failed: [] });

export const isRetry = ({ cards, turn }) => turn >= cards.length;

/** The card to answer, or undefined when the session is over. */
export const currentCard = (session) =>
  isRetry(session) ? session.failed[0] : session.cards[session.turn];

export function afterGrade(session, grade) {
  const passed = isPass(grade);
  const waiting = isRetry(session) ? session.failed.slice(1) : session.failed;
  const first = isRetry(session) ? 0 : 1;
  return {
    ...session,
    turn: session.turn + 1,
    right: session.right + (passed ? first : 0),
    wrong: session.wrong + (passed ? 0 : first),
    failed: passed ? waiting : [...waiting, currentCard(session)],
  };
}

export function scoreOf({ cards, right, wrong, failed }) {
  const reviewed = right + wrong;
  const remaining = cards.length - reviewed + failed.length;
  return {
    right,
    wrong,
    reviewed,
    remaining,
    correctPercent: reviewed === 0 ? 0 : Math.round((right * 100) / reviewed),
    // Only a pass moves it, so it never runs backwards.
    progressPercent: cards.length === 0 ? 0 : ((cards.length - remaining) * 100) / cards.length,
  };
}
