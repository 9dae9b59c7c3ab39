import { dayNumber } from './days.js';

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Home's one line on what to do now. */
export function outlook({ today, total, newToday, nextDue }) {
  if (total.cards === 0) return 'Nothing due yet. Start with Verbs, Phrases or Words.';
  const ready = total.due + newToday;
  if (ready > 0) return `${plural(ready, 'card')} ready to review.`;
  if (!nextDue) return 'Your new cards are waiting. Raise the daily limit in Settings to start.';
  const days = dayNumber(nextDue) - dayNumber(today);
  return `All done for today. Next review ${days === 1 ? 'tomorrow' : `in ${days} days`}.`;
}
