import * as fc from 'fast-check';
import { scheduleAnswer, sm2 } from '../../src/study/sm2.js';
import { daysAfter, exactSm2 } from '../support/exactSm2.js';

const TODAY = '2027-01-06';
const NEW = { ef: 2.5, reps: 0, interval: 0, due: TODAY, state: 'new', lapsedOn: null };
const MATURE = { ...NEW, reps: 3, interval: 15, state: 'review' };

function onTime(grades) {
  let card = NEW;
  return grades.map((grade) => (card = scheduleAnswer(card, { grade }, card.due)));
}

test('any run of grades matches exact arithmetic', () => {
  const step = fc.record({
    grade: fc.constantFrom(0, 1, 2, 3, 3, 4, 4, 5, 5, 5),
    day: fc.nat(4000),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      let card = NEW;
      for (const { grade, day } of steps) {
        const today = daysAfter(TODAY, day);
        const expected = exactSm2(card, grade);
        card = sm2(card, grade, today);
        expect(card).toMatchObject({ ...expected, due: daysAfter(today, expected.interval) });
      }
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('known sequences', () => {
  expect(onTime([5, 5, 5, 5, 5]).map(({ interval }) => interval)).toEqual([1, 6, 16, 45, 131]);
  expect(onTime([4, 4, 4, 4, 4]).map(({ interval }) => interval)).toEqual([1, 6, 15, 38, 95]);
  expect(onTime([1, 1, 1]).map(({ ef }) => ef)).toEqual([1.96, 1.42, 1.3]);
  expect(onTime([4, 4]).map(({ state }) => state)).toEqual(['learning', 'review']);
});

test('the interval uses the old EF, rounds a half up, and stops at 36,500 days', () => {
  expect(sm2({ ...MATURE, reps: 2, interval: 6 }, 5, TODAY)).toMatchObject({
    interval: 15,
    ef: 2.6,
  });
  expect(sm2({ ...MATURE, interval: 25, ef: 2.3 }, 4, TODAY).interval).toBe(58);
  expect(sm2({ ...MATURE, interval: 30_000 }, 4, TODAY).interval).toBe(36_500);
});

test('a late review counts from today', () => {
  expect(scheduleAnswer({ ...MATURE, due: '2026-11-01' }, { grade: 4 }, TODAY).due).toBe(
    '2027-02-13',
  );
});

test('an early pass changes nothing, and an early failure costs EF once a day', () => {
  const early = { ...MATURE, due: '2027-01-20' };
  expect(scheduleAnswer(early, { grade: 5 }, TODAY)).toEqual(early);
  const once = scheduleAnswer(early, { grade: 1 }, TODAY);
  expect(once).toMatchObject({
    reps: 0,
    interval: 1,
    ef: 1.96,
    due: '2027-01-07',
    state: 'learning',
  });
  expect(scheduleAnswer(once, { grade: 1 }, TODAY)).toEqual(once);
  expect(scheduleAnswer(once, { grade: 1 }, '2027-01-07').ef).toBe(1.42);
});

test.each([1, 5])('a retry graded %i changes nothing, even after midnight', (grade) => {
  const failed = scheduleAnswer(MATURE, { grade: 1 }, TODAY);
  expect(scheduleAnswer(failed, { grade, isRetry: true }, failed.due)).toEqual(failed);
});
