import { memo } from 'react';
import { View } from 'react-native';
import { conjugate } from '../../conjugation/conjugate.js';
import { pronounFor } from '../../conjugation/pronouns.js';
import { themedStyles, TOUCH } from '../../theme/theme.js';
import AppText from '../AppText.js';
import SpeakButton from '../SpeakButton.js';

function TenseForms({ verb, tense }) {
  const styles = useStyles();
  return conjugate(verb, tense.id).map(([form, ...variants], index) => (
    <View key={index} style={styles.person}>
      <AppText tone="muted" italian style={styles.pronoun}>
        {pronounFor(verb, tense.id, tense.persons[index])}
      </AppText>
      <AppText variant="strong" italian style={styles.forms}>
        {form ?? '–'}
        {variants.length > 0 && (
          <AppText tone="muted" style={styles.variants}>{` / ${variants.join(' / ')}`}</AppText>
        )}
      </AppText>
      {form && <SpeakButton text={form} />}
    </View>
  ));
}

export default memo(TenseForms);

const useStyles = themedStyles(({ line }) => ({
  person: { ...line, gap: 5, minHeight: TOUCH, marginRight: -10 },
  pronoun: { width: '24%' },
  forms: { flex: 1 },
  variants: { fontWeight: 'normal' },
}));
