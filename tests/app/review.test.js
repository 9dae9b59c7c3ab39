import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { addItems, addTense } from '../support/study.js';
import {
  button,
  check,
  device,
  failOnce,
  field,
  foreground,
  launch,
  press,
  rows,
  speech,
  tap,
  wait,
} from './harness.js';

const asks = (pronoun) =>
  expect(screen.getByLabelText(`essere · futuro semplice · ${pronoun}`)).toBeVisible();

function slowWrites() {
  device.files.beforeStatement = (source) =>
    source === 'COMMIT' && new Promise((done) => setTimeout(done, 200));
}

describe('a verb card', () => {
  let onBack;
  beforeEach(async () => {
    onBack = jest.spyOn(BackHandler, 'addEventListener');
    await addTense(device.store, 'essere', 'futuro_semplice');
    await launch();
    await tap(/^Review,/);
  });

  test('takes no empty answer, and leaves the typing alone', async () => {
    fireEvent.changeText(field(), '  ');
    fireEvent(field(), 'submitEditing');
    await wait();
    expect(button('Check')).toBeDisabled();
    expect(rows('review_logs')).toEqual([]);
    expect(field().props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
      maxLength: 100,
      submitBehavior: 'submit',
    });
  });

  test('is spoken only after Check, and moves on by itself when exact', async () => {
    const before = field();
    expect(speech.spoken).toEqual([]);
    await check('Io sarò');
    expect(speech.spoken).toEqual([['sarò', 0.9]]);
    await wait(1000);
    asks('tu');
    expect(field()).toBe(before);
    expect(field()).toHaveDisplayValue('');
  });

  test('keeps a correction until Enter, names the mistake and announces it', async () => {
    await check('ero');
    fireEvent(field(), 'submitEditing');
    await wait(5000);
    expect(screen.getByText('ero is the imperfetto, io.')).toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Wrong: sarò. ero is the imperfetto, io.',
    );
    fireEvent(field(), 'submitEditing');
    await wait();
    asks('tu');
  });

  test('puts an accent key at the caret', async () => {
    fireEvent.changeText(field(), 'sar!');
    fireEvent(field(), 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });
    await tap('Insert ò', "Insert '");
    expect(field()).toHaveDisplayValue("sarò'!");
  });

  test('"I don\'t know" grades 1 with nothing typed, and mute silences it', async () => {
    await tap('Turn sound off', "I don't know");
    expect(screen.getByText('sarò')).toBeVisible();
    expect(rows('review_logs')).toMatchObject([{ grade: 1, typed: null }]);
    expect(speech.spoken).toEqual([]);
    await tap('Speak sarò');
    expect(speech.spoken).toHaveLength(1);
  });

  test('is graded once by Enter twice during a slow write', async () => {
    slowWrites();
    fireEvent.changeText(field(), 'sarò');
    fireEvent(field(), 'submitEditing');
    fireEvent(field(), 'submitEditing');
    await wait(100);
    expect(screen.queryByText('Correct')).toBeNull();
    await wait(1200);
    asks('tu');
    expect(rows('review_logs')).toHaveLength(1);
  });

  test('keeps its text after a failed write, and can be tried again', async () => {
    failOnce('UPDATE day_activity');
    await check('sarò');
    expect(screen.getByText("Couldn't save progress. Try again.")).toBeVisible();
    expect(field()).toHaveDisplayValue('sarò');
    expect([rows('review_logs'), speech.spoken]).toEqual([[], []]);
    await press('button', 'Check');
    expect(rows('review_logs')).toHaveLength(1);
    expect(screen.queryByText(/Couldn't save/)).toBeNull();
  });

  test("Android's Back leaves with the grades kept", async () => {
    await check('sarò');
    act(() => onBack.mock.lastCall[1]());
    await wait(600);
    expect(button('Review, 0 due, 5 new')).toBeVisible();
  });
});

test('two taps on Good during a slow write grade one card', async () => {
  await addItems(device.store, 'word', [1, 2]);
  await launch();
  await tap(/^Review,/);
  expect(screen.queryByText(/hello/)).toBeNull();
  await tap('Show answer');
  slowWrites();
  fireEvent.press(button('Good'));
  fireEvent.press(button('Good'));
  await wait(500);
  expect(rows('review_logs')).toMatchObject([{ cardId: 1, grade: 4, typed: null, result: null }]);
  expect(screen.getByText('grazie')).toBeVisible();
  expect(button('Show answer')).toBeVisible();
});

test('Home moves on to the new day at midnight, and on foreground', async () => {
  await addItems(device.store, 'word', [1]);
  jest.setSystemTime(new Date('2027-01-06T23:59:50'));
  await launch();
  await tap(/^Review,/, 'Show answer', 'Hard', 'Home');
  expect(screen.getByLabelText('Words due: 0')).toBeVisible();
  await wait(10_000);
  expect(screen.getByLabelText('Words due: 1')).toBeVisible();
  jest.setSystemTime(new Date('2027-01-09T08:00'));
  await foreground();
  expect(screen.getByLabelText('Streak: 0')).toBeVisible();
});

test('a review with no cards says what to do', async () => {
  await launch();
  await tap(/^Review,/);
  expect(screen.getByText(/^No cards are ready/)).toBeVisible();
});
