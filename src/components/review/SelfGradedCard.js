import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { faceOf } from '../../catalog/items.js';
import { SELF_GRADES } from '../../study/grades.js';
import Button from '../Button.js';
import ItemCard from '../ItemCard.js';

export default function SelfGradedCard({ turn, answer, advance, announce }) {
  const [isRevealed, setRevealed] = useState(false);
  const face = faceOf(turn.card.kind, turn.item);

  function reveal() {
    setRevealed(true);
    announce(face.spoken);
  }

  async function choose(grade) {
    if (await answer({ grade })) advance();
  }

  return (
    <>
      <ItemCard face={face} showsMeaning={isRevealed} />
      {isRevealed ? (
        <View style={styles.tiles}>
          {Object.entries(SELF_GRADES).map(([name, grade]) => (
            <Button
              key={name}
              title={name}
              look="tile"
              style={styles.tile}
              onPress={() => choose(grade)}
            />
          ))}
        </View>
      ) : (
        <Button title="Show answer" onPress={reveal} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexBasis: '40%', flexGrow: 1, minHeight: 64 },
});
