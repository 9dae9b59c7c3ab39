import { addDays } from './days.js';

// Each active day is `{ date, streak }`, where streak is the length of the run that ends on it.
// So no figure needs the whole history.

export const CALENDAR_DAYS = 30;

/**
 * The days to store when `today` becomes active, given the active days from yesterday on.
 * After the clock was set back, today may join a run that lies ahead of it.
 */
export function activateDay(activeDays, today) {
  const streaks = new Map(activeDays.map(({ date, streak }) => [date, streak]));
  const changed = [];
  let streak = streaks.get(addDays(today, -1)) ?? 0;
  for (let date = today; date === today || streaks.has(date); date = addDays(date, 1)) {
    streak += 1;
    changed.push({ date, streak });
  }
  return changed;
}

/** The run that ends today, or yesterday while today has no review. */
export function currentStreak(activeDays, today) {
  const on = (day) => activeDays.find(({ date }) => date === day)?.streak;
  return on(today) ?? on(addDays(today, -1)) ?? 0;
}

export function calendar(activeDays, today) {
  const active = new Set(activeDays.map(({ date }) => date));
  return Array.from({ length: CALENDAR_DAYS }, (_, index) => {
    const date = addDays(today, index + 1 - CALENDAR_DAYS);
    return { date, isActive: active.has(date) };
  });
}
