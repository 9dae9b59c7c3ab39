import { StyleSheet, useWindowDimensions, View } from 'react-native';
import HubCard from '../components/HubCard.js';
import Page from '../components/Page.js';
import { useQuery } from '../hooks/useQuery.js';
import { loadThemeFigures } from '../storage/figures.js';

// Wide enough for the longest word of a theme's name.
const TILE_WIDTH = 160;

export default function PhrasesScreen({ navigation }) {
  const themes = useQuery(loadThemeFigures);
  const { fontScale } = useWindowDimensions();
  return (
    <Page>
      <View style={styles.grid}>
        {themes?.map(({ id, name, count, learned }) => (
          <HubCard
            key={id}
            title={name}
            figures={[`${count} items`, `${learned} learned`]}
            isTile
            style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
            onPress={() => navigation.navigate('Theme', { themeId: id, title: name })}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexShrink: 1 },
});
