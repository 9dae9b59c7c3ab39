import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ANSWER_LENGTH } from '../../answers/checkAnswer.js';
import { caretOf } from '../../device/caret';
import { useDrill } from '../../hooks/useDrill.js';
import Button from '../Button.js';
import Field from '../Field.js';
import AccentKeys from './AccentKeys.js';
import DrillResult from './DrillResult.js';
import VerbPrompt from './VerbPrompt.js';

export default function ConjugationDrill(props) {
  const { prompt, typed, outcome, canSubmit, type, submit, giveUp } = useDrill(props);
  const field = useRef();
  const lastSelection = useRef();
  // Set only to put the caret after an inserted letter.
  const [selection, setSelection] = useState();

  useEffect(() => {
    field.current.focus();
  }, [props.turn, outcome, selection]);

  function insert(key) {
    const { start, end } = caretOf(field.current, lastSelection.current, typed);
    const text = typed.slice(0, start) + key + typed.slice(end);
    if (text.length > MAX_ANSWER_LENGTH) return;
    type(text);
    lastSelection.current = { start: start + 1, end: start + 1 };
    setSelection(lastSelection.current);
  }

  return (
    <>
      <VerbPrompt prompt={prompt} />
      <View style={styles.entry}>
        <Field
          ref={field}
          label="Your answer"
          value={typed}
          selection={selection}
          maxLength={MAX_ANSWER_LENGTH}
          submitBehavior="submit"
          blurOnSubmit={false}
          enterKeyHint="go"
          style={[styles.field, typed !== '' && styles.typed]}
          onChangeText={(text) => {
            setSelection(undefined);
            type(text);
          }}
          onSelectionChange={({ nativeEvent }) => {
            lastSelection.current = nativeEvent.selection;
            setSelection(undefined);
          }}
          onSubmitEditing={submit}
        />
        <Button
          title={outcome ? 'Next' : 'Check'}
          disabled={!canSubmit}
          style={styles.submit}
          onPress={submit}
        />
      </View>
      {outcome ? (
        <DrillResult outcome={outcome} />
      ) : (
        <AccentKeys onKey={insert}>
          <Button title="I don't know" look="outlined" style={styles.giveUp} onPress={giveUp} />
        </AccentKeys>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 10 },
  field: { flex: 1, fontSize: 20, textAlign: 'center' },
  typed: { fontWeight: 'bold' },
  submit: { minWidth: 90 },
  giveUp: { flexGrow: 4 },
});
