import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../../App.js';
import { openStore } from '../../src/storage/openStore.js';
import { freshFiles } from '../support/device.js';
import { standIn as reminder } from '../support/reminderStandIn.js';
import { standIn as speech } from '../support/speechStandIn.js';
import { NOW } from '../support/study.js';

// The whole app, on real SQLite, with stand-ins for the voice and the reminder.
jest.mock('../../src/device/speech.js', () => require('../support/speechStandIn.js'));
jest.mock('../../src/device/reminder.js', () => require('../support/reminderStandIn.js'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));

export { reminder, speech };

/** `files` are the device's databases, and `store` is for setting a scene before `launch`. */
export const device = {};

const appStateListeners = new Set();

beforeEach(async () => {
  device.files = await freshFiles();
  device.store = await openStore(device.files);
  reminder.reset();
  speech.reset();
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => jest.useRealTimers());

/** Lets time pass, and all that was under way finish. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function launch() {
  render(<App opening={openStore(device.files)} />);
  await wait();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

export async function foreground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await wait();
}

export const button = (name) => screen.getByRole('button', { name });

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name })[0]);
    await wait(600);
  }
}

export async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const field = () => screen.getByLabelText('Your answer');

export async function check(text) {
  fireEvent.changeText(field(), text);
  await press('button', 'Check');
}

export async function openVerb(infinitive) {
  await tap(/^Verbs,/);
  fireEvent.changeText(screen.getByLabelText(/^Search/), infinitive);
  await wait();
  await tap(infinitive);
}

export const rows = (table) => device.files.query(`SELECT * FROM ${table}`);

/** Fails the next statement that holds `text`, once. */
export function failOnce(text) {
  device.files.beforeStatement = (source) => {
    if (!source.includes(text)) return;
    device.files.beforeStatement = () => {};
    throw new Error('disk I/O error');
  };
}
