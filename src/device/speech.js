import * as Speech from 'expo-speech';

// In a browser with no voices, the list never comes.
const VOICE_WAIT_MS = 3000;

let voice;

const isItalian = ({ language }) => /^it([-_]it)?$/i.test(language);
const isRemote = ({ localService, identifier }) =>
  localService === false || identifier.endsWith('-network');
const isLocal = ({ localService, identifier }) => localService || identifier.endsWith('-local');
// Apple lists its robotic Eloquence voices before the natural one.
const isRobotic = ({ identifier }) => identifier.includes('eloquence');
const drawback = (each) =>
  (isRemote(each) ? 4 : 0) + (isRobotic(each) ? 2 : 0) + (isLocal(each) ? 0 : 1);

export async function hasItalianVoice() {
  let timer;
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise((resolve) => (timer = setTimeout(resolve, VOICE_WAIT_MS, []))),
  ]);
  clearTimeout(timer);
  [voice] = voices.filter(isItalian).sort((a, b) => drawback(a) - drawback(b));
  return Boolean(voice);
}

/** Says nothing until `hasItalianVoice` has found a voice: another language's would mislead. */
export function speak(text, rate) {
  if (!voice) return;
  // Utterances queue, and Android needs the voice named, since it cannot parse "it-IT".
  Speech.stop();
  Speech.speak(text, { language: 'it-IT', voice: voice.identifier, rate });
}
