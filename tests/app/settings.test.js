import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { firings } from '../support/reminderStandIn.js';
import { addItems } from '../support/study.js';
import {
  button,
  device,
  foreground,
  launch,
  openVerb,
  press,
  relaunch,
  reminder,
  speech,
  tap,
  wait,
} from './harness.js';

const nextFiring = () => firings(reminder.pending, 'ios', new Date())[0];

test('the limit and the speech rate take effect at once, stop at their ends, and survive a restart', async () => {
  await addItems(device.store, 'word', [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  await launch();
  await tap('Settings', 'Lower new cards a day', 'Raise speech rate');
  expect(button('Raise speech rate')).toBeDisabled();
  await tap('Back', 'Review, 0 due, 9 new', 'Speak ciao');
  await relaunch();
  await tap('Review, 0 due, 9 new', 'Speak ciao');
  expect(speech.spoken).toEqual([
    ['ciao', 1],
    ['ciao', 1],
  ]);
});

test('speaker icons are disabled, with one hint, until an Italian voice appears', async () => {
  speech.hasVoice = false;
  await launch();
  await openVerb('fare');
  expect(button('Speak fanno')).toBeDisabled();
  expect(screen.getByText(/^No Italian voice/)).toBeVisible();
  speech.hasVoice = true;
  await foreground();
  expect(button('Speak fanno')).toBeEnabled();
  expect(screen.queryByText(/^No Italian voice/)).toBeNull();
});

test('the reminder follows its setting, the first answer of a day, a reset and the foreground', async () => {
  await addItems(device.store, 'word', [1, 2]);
  await launch();
  await tap('Settings');
  await press('switch', 'Daily reminder');
  expect(nextFiring()).toBe('2027-01-06 19:00');

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date('2001-01-15T18:30'),
  );
  await wait();
  expect(nextFiring()).toBe('2027-01-06 18:30');

  await tap('Back', /^Review,/, 'Show answer', 'Good');
  expect(nextFiring()).toBe('2027-01-07 18:30');
  reminder.calls = [];
  await tap('Quit', 'Leave');
  expect(reminder.calls[0]).toBe('cancel');

  await tap('Settings', 'Reset all', 'Reset');
  expect(nextFiring()).toBe('2027-01-06 18:30');

  jest.setSystemTime(new Date('2027-01-08T20:00'));
  await foreground();
  expect(reminder.pending).toEqual([{ at: new Date('2027-01-09T18:30'), repeats: true }]);

  await press('switch', 'Daily reminder');
  expect(reminder.pending).toEqual([]);
});
