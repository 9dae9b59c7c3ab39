import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { addCards } from '../../src/storage/cards.js';
import { saveSetting } from '../../src/storage/settings.js';
import { PALETTES } from '../../src/theme/palettes.js';
import { addItems, addTense, grade, NOW, range } from '../support/study.js';
import {
  button,
  check,
  device,
  launch,
  openVerb,
  press,
  relaunch,
  reminder,
  rows,
  tap,
  wait,
} from './harness.js';

const SARA = { kind: 'verb', itemId: 1, tense: 'futuro_semplice', person: 2 };

test('1. Empty start', async () => {
  const request = jest.spyOn(globalThis, 'fetch');
  device.files.disk.clear();
  await launch();
  expect(button('Review, 0 due, 0 new')).toBeVisible();
  expect(screen.getByLabelText('Streak: 0')).toBeVisible();
  expect(screen.getByText('Nothing due yet. Start with Verbs, Phrases or Words.')).toBeVisible();
  expect(request).not.toHaveBeenCalled();
});

test('2. Irregular table', async () => {
  await launch();
  await openVerb('essere');
  const forms = within(screen.getByLabelText('passato remoto')).getAllByText(/^f/);
  expect(forms.map(({ children }) => children[0])).toEqual([
    'fui',
    'fosti',
    'fu',
    'fummo',
    'foste',
    'furono',
  ]);
});

test('3. Accent leniency', async () => {
  await addCards(device.store, [SARA], NOW);
  await launch();
  await tap(/^Review,/);
  await check('sara');
  expect(screen.getByText('Correct, but missing accent')).toBeVisible();
  expect(screen.getByText('sarà')).toBeVisible();
  expect(rows('review_logs')).toMatchObject([{ grade: 4, typed: 'sara', result: 'accentless' }]);
});

test('4. Wrong answer scheduling', async () => {
  await addCards(device.store, [SARA, { ...SARA, person: 0 }], NOW);
  device.files.query("UPDATE cards SET reps = 3, interval = 15, state = 'review' WHERE id = 1");
  await launch();
  await tap(/^Review,/);
  await check('essera');
  const lapsed = { reps: 0, interval: 1, ef: 1.96, due: '2027-01-07' };
  expect(rows('cards')[0]).toMatchObject(lapsed);

  await wait(500);
  await tap('Next');
  await check('sarò');
  await wait(1000);
  expect(screen.getByLabelText('essere · futuro semplice · lui/lei')).toBeVisible();
  await check('sarà');
  await wait(1000);
  expect(screen.getByText('2 cards reviewed')).toBeVisible();
  expect(screen.getByText('50% correct')).toBeVisible();
  expect(rows('cards')[0]).toMatchObject(lapsed);
});

test('5. Good interval', async () => {
  await addItems(device.store, 'word', [1]);
  await launch();
  await tap(/^Review,/, 'Show answer', 'Good', 'Home');
  expect(rows('cards')).toMatchObject([{ interval: 1 }]);
  jest.setSystemTime(new Date('2027-01-07T09:00'));
  await relaunch();
  await tap('Review, 1 due, 0 new', 'Show answer', 'Good');
  expect(rows('cards')).toMatchObject([{ interval: 6 }]);
});

test('6. New limit', async () => {
  await launch();
  await tap(
    /^Words,/,
    'Essentials 1–100',
    /^Add band to study/,
    'Back',
    'Back',
    'Review, 0 due, 10 new',
  );
  expect(rows('cards')).toHaveLength(100);
  expect(screen.getByText('10 left')).toBeVisible();
  await tap(...range(1, 10).flatMap(() => ['Show answer', 'Good']));
  expect(screen.getByText('10 cards reviewed')).toBeVisible();
  await tap('Home');
  expect(button('Review, 0 due, 0 new')).toBeVisible();
});

test('7. Idiom gloss', async () => {
  await launch();
  await tap(/^Phrases,/, /^Idioms,/, 'Sono al verde.');
  for (const text of ['Sono al verde.', "I'm broke.", /^Literally: .*green/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('8. Streak', async () => {
  await addItems(device.store, 'word', range(1, 5));
  for (const day of range(2, 5)) await grade(device.store, day, 4, `2027-01-0${day}T20:00`);
  await launch();
  expect(screen.getByLabelText('Streak: 4')).toBeVisible();
  await tap(/^Review,/, 'Show answer', 'Good', 'Quit', 'Leave');
  expect(screen.getByLabelText('Streak: 5')).toBeVisible();
});

test('9. Mastery', async () => {
  await addTense(device.store, 'fare', 'congiuntivo_presente');
  device.files.query('DELETE FROM cards WHERE id > 4');
  device.files.query("UPDATE cards SET interval = 21, state = 'review' WHERE id = 1");
  await launch();
  await tap(/^Mastery,/);
  expect(within(button(/^congiuntivo presente: /)).getByText('25%')).toBeVisible();
});

test('10. Denied reminder', async () => {
  reminder.permission = 'denied';
  await launch();
  await tap('Settings');
  await press('switch', 'Daily reminder');
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Notifications are turned off/);
  expect([rows('settings')[0].reminderOn, reminder.pending]).toEqual([0, []]);
});

test('11. Reset', async () => {
  await addCards(device.store, [SARA], NOW);
  await addItems(device.store, 'word', [1]);
  await addItems(device.store, 'phrase', [1, 2]);
  for (const id of range(1, 4)) await grade(device.store, id, 4);
  const before = rows('cards');
  await launch();
  await tap('Settings', 'Reset phrases', 'Cancel');
  expect(rows('cards')).toEqual(before);
  await tap('Reset phrases', 'Reset', 'Back');
  expect(button('Phrases, 0 in study, 0 learned')).toBeVisible();
  expect(rows('cards')).toEqual(before.slice(0, 2));
});

test('12. Dark theme', async () => {
  const colours = () =>
    screen.root
      .findAll(({ type }) => typeof type === 'string')
      .map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);
  const lightOnly = ['page', 'stage', 'paper', 'row', 'tile', 'bar', 'peach'].map(
    (name) => PALETTES.light[name],
  );
  function expectDark() {
    expect(colours()).toContain(PALETTES.dark.page);
    expect(colours().filter((colour) => lightOnly.includes(colour))).toEqual([]);
  }

  await saveSetting(device.store, 'theme', 'light');
  await launch();
  await tap('Settings');
  expect(colours()).toContain(PALETTES.light.page);
  await press('radio', 'Dark');
  expectDark();
  await tap('Back');
  for (const name of [/^Verbs,/, /^Phrases,/, /^Words,/, /^Mastery,/, 'Starred']) {
    await tap(name);
    expectDark();
    await tap('Back');
  }
  await relaunch();
  await openVerb('fare');
  await tap('Practice now');
  expectDark();
});
