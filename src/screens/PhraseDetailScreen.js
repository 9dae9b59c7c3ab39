import PhraseDetail from '../components/PhraseDetail.js';

export default function PhraseDetailScreen({ route }) {
  return <PhraseDetail phrase={route.params.phrase} />;
}
