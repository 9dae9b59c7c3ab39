import { planReminders } from '../../src/study/reminders.js';
import { daysAfter } from '../support/exactSm2.js';
import { firings } from '../support/reminderStandIn.js';

describe.each(['ios', 'android'])('on %s', (platform) => {
  const plan = (now, reminderTime, isActiveToday) =>
    planReminders({ reminderOn: true, reminderTime, isActiveToday, platform }, new Date(now));

  test.each([
    ['before the time', '2027-01-06T08:00', '19:00', false, '2027-01-06'],
    ['after a review today', '2027-01-06T08:00', '19:00', true, '2027-01-07'],
    ['after the time', '2027-01-06T15:00', '14:00', false, '2027-01-07'],
    ['at the very time', '2027-01-06T14:00', '14:00', false, '2027-01-07'],
    ['before the clocks go forward', '2027-03-20T08:00', '19:00', true, '2027-03-21'],
    ['before the clocks go back', '2026-10-24T08:00', '19:00', false, '2026-10-24'],
  ])('%s, it fires daily from the right day', (_, now, time, isActiveToday, firstDay) => {
    const reminders = plan(now, time, isActiveToday);
    const expected = Array.from(
      { length: 30 },
      (__, days) => `${daysAfter(firstDay, days)} ${time}`,
    );
    expect(firings(reminders, platform, new Date(now))).toEqual(expected);
    expect(reminders.every(({ at }) => at > new Date(now))).toBe(true);
    expect(reminders.length).toBeLessThanOrEqual(50);
  });

  test('one repeat serves where it is right, and nothing is set when off', () => {
    expect(plan('2027-01-06T08:00', '19:00', false)).toEqual([
      { at: new Date('2027-01-06T19:00'), repeats: true },
    ]);
    expect(
      planReminders({ reminderOn: false, reminderTime: '19:00', platform }, new Date()),
    ).toEqual([]);
  });
});
