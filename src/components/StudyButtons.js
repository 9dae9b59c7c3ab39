import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSave } from '../hooks/useSave.js';
import { addCards, removeCards } from '../storage/cards.js';
import { countCards } from '../study/cards.js';
import { plural } from '../study/outlook.js';
import Button from './Button.js';
import ConfirmDialog from './ConfirmDialog.js';

/** Adds a group of `cards` to study, or removes those of them that are `stored`. */
export default function StudyButtons({ noun, name, cards, stored }) {
  const save = useSave();
  const [isConfirming, setConfirming] = useState(false);
  const { added, studied } = countCards(stored);
  const remove = () => save((store) => removeCards(store, cards));

  return (
    <View style={styles.buttons}>
      {added < cards.length && (
        <Button
          title={`Add ${noun} to study`}
          label={`Add ${noun} to study: ${name}`}
          style={styles.button}
          onPress={() => save((store, now) => addCards(store, cards, now))}
        />
      )}
      {added > 0 && (
        <Button
          title="Remove from study"
          label={`Remove from study: ${name}`}
          look="outlined"
          style={styles.button}
          onPress={studied > 0 ? () => setConfirming(true) : remove}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={`Remove this ${noun}?`}
          message={`Your progress on ${plural(studied, 'card')} will be deleted: ${name}`}
          action="Remove"
          isDestructive
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
