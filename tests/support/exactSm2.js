import { Fraction } from 'fraction.js';

/** SM-2 as published, in exact fractions, sharing no code with the app. */
export function exactSm2({ ef, reps, interval }, q) {
  const oldEf = new Fraction(String(ef));
  const nextReps = q < 3 ? 0 : reps + 1;
  const grown = oldEf.mul(interval).add('1/2').floor().valueOf();
  const nextInterval = Math.min(36500, [1, 1, 6][nextReps] ?? grown);
  const nextEf = oldEf.add('0.1').sub(
    new Fraction('0.02')
      .mul(5 - q)
      .add('0.08')
      .mul(5 - q),
  );
  return {
    ef: nextEf.compare('1.3') < 0 ? 1.3 : nextEf.valueOf(),
    reps: nextReps,
    interval: nextInterval,
    state: nextInterval >= 6 ? 'review' : 'learning',
  };
}

export const daysAfter = (day, count) =>
  new Date(Date.parse(day) + count * 864e5).toISOString().slice(0, 10);
