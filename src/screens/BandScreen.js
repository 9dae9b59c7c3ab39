import BandWords from '../components/BandWords.js';

export default function BandScreen({ route }) {
  return <BandWords band={route.params.band} />;
}
