import { View } from 'react-native';
import { verbCards } from '../../study/cards.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import StudyButtons from '../StudyButtons.js';
import TenseForms from './TenseForms.js';

/** `stored` are the verb's cards in every tense. */
export default function TenseTable({ verb, tense, stored, ...props }) {
  return (
    <Panel role="group" aria-label={tense.name} {...props}>
      <View>
        <AppText role="heading" variant="title" tone="blue" italian>
          {tense.name}
        </AppText>
        <AppText variant="small" tone="green">
          {tense.english}
        </AppText>
        <TenseForms verb={verb} tense={tense} />
      </View>
      <StudyButtons
        noun="tense"
        name={`${verb.infinitive}, ${tense.name}`}
        cards={verbCards(verb, tense.id)}
        stored={stored.filter((card) => card.tense === tense.id)}
      />
    </Panel>
  );
}
