import * as Speech from 'expo-speech';
import { hasItalianVoice, speak } from '../../src/device/speech.js';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
beforeEach(() => jest.clearAllMocks());

const voice = (language, identifier, more) => ({ language, identifier, ...more });

test.each([
  [
    'Android',
    [voice('en-US', 'en-local'), voice('it-IT', 'it-x-network'), voice('it_IT', 'it-x-local')],
    'it-x-local',
  ],
  [
    'a browser',
    [
      voice('it-IT', 'Cloud', { localService: false }),
      voice('it', 'Alice', { localService: true }),
    ],
    'Alice',
  ],
  [
    'iOS',
    [voice('it-IT', 'com.apple.eloquence.it-IT.Eddy'), voice('it-IT', 'com.apple.voice.Alice')],
    'com.apple.voice.Alice',
  ],
])(
  'on %s it names the best local Italian voice, and stops what was being said',
  async (_, voices, identifier) => {
    Speech.getAvailableVoicesAsync.mockResolvedValue(voices);
    expect(await hasItalianVoice()).toBe(true);
    speak('ciao', 0.7);
    expect(Speech.speak).toHaveBeenCalledWith('ciao', {
      language: 'it-IT',
      voice: identifier,
      rate: 0.7,
    });
    expect(Speech.stop.mock.invocationCallOrder[0]).toBeLessThan(
      Speech.speak.mock.invocationCallOrder[0],
    );
  },
);

test.each([
  ['has only other languages', async () => [voice('en-IT', 'a'), voice('es-ES', 'b')]],
  ['is refused', () => Promise.reject(new Error('Unable to get voices'))],
  ['never comes', () => new Promise(() => {})],
])('when the voice list %s, nothing is spoken', async (_, list) => {
  jest.useFakeTimers();
  Speech.getAvailableVoicesAsync.mockImplementation(list);
  const found = hasItalianVoice();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await found).toBe(false);
  speak('ciao', 1);
  expect(Speech.speak).not.toHaveBeenCalled();
});
