import { fireEvent, screen, within } from '@testing-library/react-native';
import { addTense, grade } from '../support/study.js';
import { button, device, launch, openVerb, press, rows, speech, tap, wait } from './harness.js';

test('search finds a verb by a conjugated form, and the filter sets badge, preview and practice', async () => {
  await launch();
  await tap(/^Verbs,/);
  fireEvent.changeText(screen.getByLabelText(/^Search/), 'presero');
  await wait();
  expect(screen.getByText('presero: passato remoto, loro')).toBeVisible();
  expect(screen.getByText('irregular')).toBeVisible();
  await press('radio', 'imperfetto');
  expect(screen.getByText('regular')).toBeVisible();
  expect(screen.getByText(/^prendevo, prendevi, /)).toBeVisible();
  await tap('prendere', 'Practice now: imperfetto');
  expect(screen.getByLabelText('prendere · imperfetto · io')).toBeVisible();
});

test('a table shows variants and dashes, and speaks one form', async () => {
  await launch();
  await openVerb('dovere');
  expect(screen.getByText('devo / debbo')).toBeVisible();
  const imperative = within(screen.getByLabelText('imperativo'));
  expect(imperative.getAllByText('–')).toHaveLength(6);
  expect(imperative.queryByRole('button')).toBeNull();
  await tap('Speak devo');
  expect(speech.spoken).toEqual([['devo', 0.9]]);
});

test('removing asks first only when there is progress to lose', async () => {
  await addTense(device.store, 'essere', 'gerundio');
  await grade(device.store, 1, 5);
  await launch();
  await openVerb('essere');
  await tap('Add tense to study: essere, presente');
  expect(rows('cards')).toHaveLength(7);
  await tap('Remove from study: essere, presente', 'Remove from study: essere, gerundio');
  expect(rows('cards')).toHaveLength(1);
  await tap('Remove');
  expect(rows('cards')).toEqual([]);
});

test('a word shows its gloss on tap, and can be starred, studied and unstarred', async () => {
  await launch();
  await tap(/^Words,/, 'Essentials 1–100');
  expect(screen.queryByText('thank you, thanks')).toBeNull();
  await tap('grazie');
  expect(screen.getByText('thank you, thanks')).toBeVisible();
  await tap('Star grazie', 'Back', 'Back', 'Starred', 'Study starred');
  expect(screen.getByText('1 left')).toBeVisible();
  await tap('Quit', 'Leave', 'Unstar grazie');
  expect(screen.getByText(/^Nothing starred yet/)).toBeVisible();
});

test('a Mastery row drills its tense, or opens Verbs on it when not started', async () => {
  await addTense(device.store, 'fare', 'imperativo');
  await launch();
  await tap(/^Mastery,/, 'imperfetto: Not started');
  expect(screen.getByRole('radio', { name: 'imperfetto' })).toBeChecked();
  await tap('Back', /^imperativo: 0% mastered/);
  expect(screen.getByLabelText('fare · imperativo · tu')).toBeVisible();
  expect(button('Check')).toBeDisabled();
});
