import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { dump } from '../support/device.js';
import { addItems } from '../support/study.js';
import { button, device, failOnce, launch, relaunch, tap } from './harness.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const SAVE_FAILED = "Couldn't save progress. Try again.";

test.each([
  ['adding', [/^Words,/, 'Essentials 1–100'], [/^Add band/]],
  ['removing', [/^Words,/, 'Essentials 1–100'], [/^Remove from study/]],
  ['starring', [/^Words,/, 'Essentials 1–100'], ['Star ciao']],
  ['starting a practice', [/^Verbs,/, 'fare'], ['Practice now']],
  ['a setting', ['Settings'], ['Raise speech rate']],
  ['a reset', ['Settings'], ['Reset words', 'Reset']],
])('when %s fails, the learner is told and can try again', async (_, way, action) => {
  await addItems(device.store, 'word', [1]);
  await launch();
  await tap(...way);
  const before = dump(device.files);
  await tap(...action.slice(0, -1));
  failOnce('COMMIT');
  await tap(action.at(-1));
  expect(screen.getByText(SAVE_FAILED)).toBeVisible();
  expect(dump(device.files)).toEqual(before);
  await tap(...action);
  expect(dump(device.files)).not.toEqual(before);
});

describe('in place of a blank screen', () => {
  // React logs what an error boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test.each(['CREATE TABLE settings', 'SET contentVersion'])(
    'a start that fails at %s offers a retry',
    async (statement) => {
      device.files.disk.clear();
      failOnce(statement);
      await launch();
      expect(screen.getByText(SAVE_FAILED)).toBeVisible();
      await tap('Try again');
      expect(reloadAppAsync).toHaveBeenCalled();
      await relaunch();
      expect(button('Settings')).toBeVisible();
    },
  );

  test('a rendering error shows the recovery screen', async () => {
    device.files.query(
      "INSERT INTO cards (kind, itemId, tense, due, createdAt, updatedAt) VALUES ('verb', 1, 'aoristo', '2027-01-06', '', '')",
    );
    await launch();
    await tap(/^Review,/);
    expect(screen.getByText(/Your answers so far are saved/)).toBeVisible();
    expect(button('Try again')).toBeVisible();
  });
});
