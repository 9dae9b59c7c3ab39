import AppText from '../components/AppText.js';
import HubCard from '../components/HubCard.js';
import Page from '../components/Page.js';
import SlimRow from '../components/SlimRow.js';
import StatsBanner from '../components/StatsBanner.js';
import { useQuery } from '../hooks/useQuery.js';
import { loadHome } from '../storage/figures.js';
import { outlook } from '../study/outlook.js';

const SECTIONS = { Verbs: 'verb', Phrases: 'phrase', Words: 'word' };

export default function HomeScreen({ navigation }) {
  const home = useQuery(loadHome);
  if (!home) return null;
  const { verb, phrase, word, total, newToday, streak, bestStreak } = home;
  const open = (name) => () => navigation.navigate(name);

  return (
    <Page>
      <StatsBanner
        columns={[
          [
            ['Verbs due', verb.due],
            ['Phrases due', phrase.due],
            ['Words due', word.due],
          ],
          [
            ['New today', newToday],
            ['Streak', streak],
            ['Best streak', bestStreak],
          ],
        ]}
      />
      <AppText tone="heading" centered>
        {outlook(home)}
      </AppText>
      <HubCard
        title="Review"
        figures={[`${total.due} due`, `${newToday} new`]}
        isFeatured
        onPress={open('Review')}
      />
      {Object.entries(SECTIONS).map(([name, kind]) => (
        <HubCard
          key={name}
          title={name}
          figures={[`${home[kind].cards} in study`, `${home[kind].learned} learned`]}
          onPress={open(name)}
        />
      ))}
      <HubCard
        title="Mastery"
        figures={[`${verb.studied} studied`, `${verb.mastered} mastered`]}
        onPress={open('Mastery')}
      />
      <SlimRow icon="star" title="Starred" onPress={open('Starred')} />
      <SlimRow icon="settings" title="Settings" onPress={open('Settings')} />
    </Page>
  );
}
