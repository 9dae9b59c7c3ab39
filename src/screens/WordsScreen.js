import { useState } from 'react';
import AppText from '../components/AppText.js';
import BandWords from '../components/BandWords.js';
import List from '../components/List.js';
import Row from '../components/Row.js';
import TwoPanes from '../components/TwoPanes.js';
import { useContent } from '../hooks/useContent.js';
import { useTwoPanes } from '../hooks/useTwoPanes.js';
import { loadBands } from '../storage/content.js';

export default function WordsScreen({ navigation }) {
  const bands = useContent(loadBands);
  const hasTwoPanes = useTwoPanes();
  const [chosen, setChosen] = useState();
  const shown = hasTwoPanes ? (chosen ?? bands?.[0]) : undefined;
  const open = (band) =>
    hasTwoPanes ? setChosen(band) : navigation.navigate('Band', { band, title: band.name });

  return (
    <TwoPanes detail={shown && <BandWords key={shown.first} band={shown} />}>
      <List
        data={bands}
        keyExtractor={({ name }) => name}
        renderItem={({ item: band }) => (
          <Row
            label={band.name}
            isSelected={band.first === shown?.first}
            onPress={() => open(band)}
          >
            <AppText variant="strong">{band.name}</AppText>
            <AppText variant="small" tone="muted" italian>
              {band.preview}…
            </AppText>
          </Row>
        )}
      />
    </TwoPanes>
  );
}
