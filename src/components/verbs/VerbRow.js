import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { conjugate, isIrregular } from '../../conjugation/conjugate.js';
import { nameCell } from '../../conjugation/pronouns.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Badge from './Badge.js';

const previewOf = (verb, tense) =>
  conjugate(verb, tense)
    .flatMap((cell) => cell.slice(0, 1))
    .join(', ') || '–';

/** `cell` is the conjugated form that a search found, and `tense` the filter's. */
function VerbRow({ verb, cell, tense, onOpen }) {
  return (
    <Row onPress={() => onOpen({ verb, tense, openAt: tense ?? cell?.tense })}>
      <View style={styles.top}>
        <AppText variant="strong" italian>
          {verb.infinitive}
        </AppText>
        <Badge isIrregular={tense ? isIrregular(verb, tense) : verb.isIrregular} />
      </View>
      <AppText tone="accent">{verb.english}</AppText>
      {cell && (
        <AppText variant="small" tone="green" italian>
          {cell.form}: {nameCell(verb, cell.tense, cell.person)}
        </AppText>
      )}
      {tense && (
        <AppText variant="small" tone="blue" italian>
          {previewOf(verb, tense)}
        </AppText>
      )}
    </Row>
  );
}

export default memo(VerbRow);

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
