import { pronounFor } from '../../conjugation/pronouns.js';
import { tenseById } from '../../conjugation/tenses.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';

export default function VerbPrompt({ prompt: { verb, tense, person } }) {
  const { name, english } = tenseById(tense);
  const pronoun = pronounFor(verb, tense, person);
  const wanted = pronoun ? `${name} · ${pronoun}` : name;
  return (
    <Panel
      accessible
      role="group"
      aria-label={`${verb.infinitive} · ${wanted}`}
      accessibilityHint={verb.english}
    >
      <AppText variant="display" centered italian>
        {verb.infinitive}
      </AppText>
      <AppText tone="accent" centered>
        {verb.english}
      </AppText>
      <AppText variant="strong" tone="blue" centered italian>
        {wanted}
      </AppText>
      <AppText variant="small" tone="green" centered>
        {english}
      </AppText>
    </Panel>
  );
}
