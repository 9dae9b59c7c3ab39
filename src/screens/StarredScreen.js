import AppText from '../components/AppText.js';
import ItemRow from '../components/ItemRow.js';
import List from '../components/List.js';
import PinnedButton from '../components/PinnedButton.js';
import { useQuery } from '../hooks/useQuery.js';
import { loadStarred } from '../storage/stars.js';

export default function StarredScreen({ navigation }) {
  const starred = useQuery(loadStarred);
  if (!starred) return null;
  const openers = {
    verb: (verb) => navigation.navigate('VerbDetail', { verb }),
    phrase: (phrase) => navigation.navigate('PhraseDetail', { phrase }),
  };

  return (
    <>
      <List
        data={starred}
        keyExtractor={({ kind, item }) => `${kind} ${item.id}`}
        renderItem={({ item: { kind, item } }) => (
          <ItemRow kind={kind} item={item} isStarred onOpen={openers[kind]} />
        )}
        ListEmptyComponent={
          <AppText tone="muted" centered>
            Nothing starred yet. Tap the star on a verb, phrase or word to keep it here.
          </AppText>
        }
      />
      {starred.length > 0 && (
        <PinnedButton
          title="Study starred"
          onPress={() => navigation.navigate('Review', { practice: { starred: true } })}
        />
      )}
    </>
  );
}
