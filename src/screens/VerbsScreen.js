import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import AppText from '../components/AppText.js';
import Field from '../components/Field.js';
import List from '../components/List.js';
import TenseFilter from '../components/verbs/TenseFilter.js';
import VerbRow from '../components/verbs/VerbRow.js';
import { useVerbSearch } from '../hooks/useVerbSearch.js';
import { themedStyles } from '../theme/theme.js';

export default function VerbsScreen({ navigation, route }) {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [tense, setTense] = useState(route.params?.tense);
  const search = useVerbSearch(query);
  const open = useCallback((params) => navigation.navigate('VerbDetail', params), [navigation]);

  // A new search starts at the top. Remounting the list for that would lose a tap under way.
  const list = useRef();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search?.query]);

  return (
    <>
      <View style={styles.controls}>
        <Field
          role="searchbox"
          label="Search verb, meaning or form"
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
        <TenseFilter tense={tense} onChange={setTense} />
      </View>
      {search && (
        <List
          ref={list}
          data={search.matches}
          keyExtractor={({ verb }) => verb.infinitive}
          renderItem={({ item }) => (
            <VerbRow verb={item.verb} cell={item.cell} tense={tense} onOpen={open} />
          )}
          ListEmptyComponent={
            <AppText tone="muted" centered>
              {search.isComplete
                ? 'No verb matches. Try an infinitive, its English or one of its forms.'
                : 'Searching…'}
            </AppText>
          }
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ column }) => ({
  controls: { ...column, gap: 10, padding: 10, paddingBottom: 5 },
}));
