import { useCallback, useState } from 'react';
import ItemList from '../components/ItemList.js';
import PhraseDetail from '../components/PhraseDetail.js';
import TwoPanes from '../components/TwoPanes.js';
import { useContent } from '../hooks/useContent.js';
import { useTwoPanes } from '../hooks/useTwoPanes.js';
import { loadPhrases } from '../storage/content.js';

export default function ThemeScreen({ navigation, route }) {
  const { themeId, title } = route.params;
  const phrases = useContent(useCallback((store) => loadPhrases(store, themeId), [themeId]));
  const hasTwoPanes = useTwoPanes();
  const [chosen, setChosen] = useState();
  const shown = hasTwoPanes ? (chosen ?? phrases?.[0]) : undefined;
  const openScreen = useCallback(
    (phrase) => navigation.navigate('PhraseDetail', { phrase }),
    [navigation],
  );

  return (
    <TwoPanes detail={shown && <PhraseDetail key={shown.id} phrase={shown} />}>
      <ItemList
        kind="phrase"
        items={phrases}
        noun="theme"
        name={title}
        selectedId={shown?.id}
        onOpen={hasTwoPanes ? setChosen : openScreen}
      />
    </TwoPanes>
  );
}
