import { parseISO } from 'date-fns/parseISO';
import { addDays, dayOf } from './days.js';

const DATED_DAYS = 30;

/**
 * The reminders to schedule, as `{ at, repeats }`. One daily repeat serves wherever the
 * platform's repeat is right; dated reminders cover the days where it is not.
 */
export function planReminders({ reminderOn, reminderTime, isActiveToday, platform }, now) {
  if (!reminderOn) return [];
  const today = dayOf(now);
  const onDay = (offset) => parseISO(`${addDays(today, offset)}T${reminderTime}`);
  const isAhead = onDay(0) > now;
  const first = isAhead && !isActiveToday ? 0 : 1;
  const times = Array.from({ length: DATED_DAYS }, (_, index) => onDay(first + index));
  const dated = (list) => list.map((at) => ({ at, repeats: false }));

  // iOS ignores a repeat's start date, so a repeat cannot skip today.
  if (platform === 'ios') {
    return isAhead && isActiveToday ? dated(times) : [{ at: times[0], repeats: true }];
  }
  // Android repeats every 24 hours, so the repeat starts after any coming clock change.
  const start = times.findLastIndex(
    (at, index) => index > 0 && at - times[index - 1] !== 86_400_000,
  );
  const repeat = Math.max(0, start);
  return [...dated(times.slice(0, repeat)), { at: times[repeat], repeats: true }];
}
