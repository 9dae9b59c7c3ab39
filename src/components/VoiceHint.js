import { useSpeech } from '../hooks/contexts.js';
import AppText from './AppText.js';

export default function VoiceHint() {
  if (useSpeech().hasVoice !== false) return null;
  return (
    <AppText variant="small" tone="muted">
      No Italian voice is installed. Add one in your device settings, under Text-to-speech or Spoken
      Content. On an iPhone, turn silent mode off too.
    </AppText>
  );
}
