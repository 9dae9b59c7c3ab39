import { Fragment, useCallback, useDeferredValue, useRef } from 'react';
import Heading from '../components/Heading.js';
import Page from '../components/Page.js';
import PinnedButton from '../components/PinnedButton.js';
import TenseTable from '../components/verbs/TenseTable.js';
import VerbHeader from '../components/verbs/VerbHeader.js';
import VoiceHint from '../components/VoiceHint.js';
import { MOODS, tenseById, TENSES } from '../conjugation/tenses.js';
import { useQuery } from '../hooks/useQuery.js';
import { loadCards } from '../storage/cards.js';
import { verbCards } from '../study/cards.js';

const TINTS = ['bandA', 'bandB', 'bandC'];

export default function VerbDetailScreen({ navigation, route }) {
  const { verb, tense: filter, openAt } = route.params;
  const practised = filter && verbCards(verb, filter).length > 0 ? filter : undefined;
  const stored = useQuery(useCallback((store) => loadCards(store, 'verb', [verb.id]), [verb]));
  // What is in view comes first, and the other tables in a render that a tap can interrupt.
  const count = useDeferredValue(TENSES.length, TENSES.findIndex(({ id }) => id === openAt) + 3);

  const page = useRef();
  const hasScrolled = useRef(false);
  function scrollTo({ nativeEvent }) {
    if (!hasScrolled.current)
      page.current?.scrollTo({ y: nativeEvent.layout.y - 10, animated: false });
    hasScrolled.current = true;
  }

  return (
    <>
      <Page ref={page}>
        <VerbHeader verb={verb} />
        <VoiceHint />
        {TENSES.slice(0, count).map((tense, index) => (
          <Fragment key={tense.id}>
            {tense.mood !== TENSES[index - 1]?.mood && <Heading>{MOODS[tense.mood]}</Heading>}
            <TenseTable
              verb={verb}
              tense={tense}
              stored={stored ?? []}
              surface={TINTS[index % TINTS.length]}
              onLayout={tense.id === openAt ? scrollTo : undefined}
            />
          </Fragment>
        ))}
      </Page>
      <PinnedButton
        title={practised ? `Practice now: ${tenseById(practised).name}` : 'Practice now'}
        onPress={() =>
          navigation.navigate('Review', { practice: { verbId: verb.id, tense: practised } })
        }
      />
    </>
  );
}
