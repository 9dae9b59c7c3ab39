import { useSpeech } from '../hooks/contexts.js';
import IconButton from './IconButton.js';

export default function SpeakButton({ text }) {
  const { hasVoice, say } = useSpeech();
  return (
    <IconButton
      icon="volume-high"
      tone="heading"
      label={`Speak ${text}`}
      disabled={!hasVoice}
      onPress={() => say(text)}
    />
  );
}
