import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DRILLED_TENSES } from '../../conjugation/tenses.js';
import Choice from '../Choice.js';

const OPTIONS = [{ id: undefined, name: 'all tenses' }, ...DRILLED_TENSES];

export default function TenseFilter({ tense, onChange }) {
  const scroller = useRef();
  const bringIntoView = ({ nativeEvent }) =>
    scroller.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 60), animated: false });

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="radiogroup"
      aria-label="Tense filter"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.options}
    >
      {OPTIONS.map(({ id, name }) => (
        <Choice
          key={name}
          title={name}
          isChosen={id === tense}
          onLayout={(event) => id === tense && bringIntoView(event)}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { gap: 5 },
});
