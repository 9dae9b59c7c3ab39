import { useEffect, useMemo, useState } from 'react';
import { hasItalianVoice, speak } from '../device/speech.js';
import { onWake } from '../device/wake.js';
import { SpeechContext, useSettings } from '../hooks/contexts.js';

// A speech engine that is still starting lists no voices.
const SECOND_LOOK_MS = 4000;

export default function SpeechProvider({ children }) {
  const { speechRate } = useSettings().settings;
  const [hasVoice, setHasVoice] = useState();

  useEffect(() => {
    const look = () => hasItalianVoice().then(setHasVoice);
    look();
    const timer = setTimeout(look, SECOND_LOOK_MS);
    const stopWaking = onWake(look);
    return () => {
      clearTimeout(timer);
      stopWaking();
    };
  }, []);

  const value = useMemo(
    () => ({ hasVoice, say: (text) => hasVoice && speak(text, speechRate) }),
    [hasVoice, speechRate],
  );
  return <SpeechContext value={value}>{children}</SpeechContext>;
}
