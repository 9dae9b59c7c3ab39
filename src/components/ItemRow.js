import { memo, useState } from 'react';
import { faceOf } from '../catalog/items.js';
import AppText from './AppText.js';
import Row from './Row.js';
import SpeakButton from './SpeakButton.js';
import StarButton from './StarButton.js';

/** A verb, phrase or word in a list. With no `onOpen`, a tap shows or hides its meaning. */
function ItemRow({ kind, item, isStarred, isSelected, onOpen }) {
  const [isRevealed, setRevealed] = useState(false);
  const { italian, spoken, note, english } = faceOf(kind, item);
  return (
    <Row
      isSelected={isSelected}
      aria-expanded={onOpen ? undefined : isRevealed}
      onPress={() => (onOpen ? onOpen(item) : setRevealed(!isRevealed))}
      actions={
        <>
          <SpeakButton text={spoken} />
          <StarButton kind={kind} itemId={item.id} name={italian} isStarred={isStarred} />
        </>
      }
    >
      <AppText variant="strong" italian>
        {italian}
      </AppText>
      {note ? (
        <AppText variant="small" tone="green">
          {note}
        </AppText>
      ) : null}
      {(onOpen || isRevealed) && <AppText tone="accent">{english}</AppText>}
    </Row>
  );
}

export default memo(ItemRow);
