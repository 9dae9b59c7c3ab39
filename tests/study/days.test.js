import { addDays, dayOf, millisecondsToMidnight } from '../../src/study/days.js';
import { calendar } from '../../src/study/streak.js';
import { daysAfter } from '../support/exactSm2.js';

describe.each([
  'Europe/Rome',
  'America/Los_Angeles',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'America/Santiago',
])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test('every hour of a year falls on its local date, and ends at local midnight', () => {
    const local = new Intl.DateTimeFormat('sv', { timeZone });
    for (let time = Date.UTC(2026, 8, 1, 0, 10); time < Date.UTC(2027, 8, 1); time += 3_600_000) {
      const day = dayOf(new Date(time));
      const midnight = time + millisecondsToMidnight(new Date(time));
      expect([day, local.format(midnight - 1), local.format(midnight)]).toEqual([
        local.format(time),
        day,
        daysAfter(day, 1),
      ]);
    }
  });

  test('days are counted on the calendar', () => {
    for (let offset = 0; offset < 366; offset += 1) {
      const day = daysAfter('2026-09-01', offset);
      const steps = [-29, -1, 1, 6, 36_500];
      expect(steps.map((step) => addDays(day, step))).toEqual(
        steps.map((step) => daysAfter(day, step)),
      );
    }
  });

  test('the calendar has 30 distinct dates across a clock change', () => {
    const days = calendar([{ date: '2026-10-25' }], '2026-11-01');
    expect(days.map(({ date }) => date)).toEqual(days.map((_, at) => daysAfter('2026-10-03', at)));
    expect([days.length, days.filter(({ isActive }) => isActive)]).toEqual([
      30,
      [{ date: '2026-10-25', isActive: true }],
    ]);
  });
});
