import { View } from 'react-native';
import { paradigmOf } from '../../conjugation/paradigm.js';
import { useStars } from '../../hooks/useStars.js';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Panel from '../Panel.js';
import SpeakButton from '../SpeakButton.js';
import StarButton from '../StarButton.js';
import Badge from './Badge.js';

export default function VerbHeader({ verb }) {
  const styles = useStyles();
  const isStarred = useStars('verb');
  return (
    <Panel surface="tile">
      <AppText variant="display" italian>
        {verb.infinitive}
      </AppText>
      <AppText tone="accent">{verb.english}</AppText>
      <View style={styles.facts}>
        <Badge isIrregular={verb.isIrregular} />
        <AppText variant="small" tone="green" style={styles.auxiliary}>
          takes {paradigmOf(verb).auxiliaries.join(' or ')}
        </AppText>
        <View style={styles.buttons}>
          <SpeakButton text={verb.infinitive} />
          <StarButton
            kind="verb"
            itemId={verb.id}
            name={verb.infinitive}
            isStarred={isStarred(verb.id)}
          />
        </View>
      </View>
    </Panel>
  );
}

const useStyles = themedStyles(({ line }) => ({
  facts: { ...line, marginVertical: -10, marginRight: -10 },
  auxiliary: { flex: 1 },
  buttons: { flexDirection: 'row' },
}));
