import Heading from '../components/Heading.js';
import Calendar from '../components/mastery/Calendar.js';
import MasteryRow from '../components/mastery/MasteryRow.js';
import Page from '../components/Page.js';
import { useQuery } from '../hooks/useQuery.js';
import { loadMastery } from '../storage/figures.js';

export default function MasteryScreen({ navigation }) {
  const mastery = useQuery(loadMastery);
  if (!mastery) return null;
  const open = ({ tense, cards }) =>
    cards > 0
      ? navigation.navigate('Review', { practice: { tense: tense.id } })
      : navigation.navigate('Verbs', { tense: tense.id });

  return (
    <Page>
      {mastery.tenses.map((figures) => (
        <MasteryRow key={figures.tense.id} figures={figures} onPress={() => open(figures)} />
      ))}
      <Heading>Last 30 days</Heading>
      <Calendar days={mastery.days} />
    </Page>
  );
}
