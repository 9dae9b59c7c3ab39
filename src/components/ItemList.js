import { useStars } from '../hooks/useStars.js';
import ItemRow from './ItemRow.js';
import List from './List.js';
import StudyItems from './StudyItems.js';
import VoiceHint from './VoiceHint.js';

/** A theme's phrases or a band's words, under the button that adds them to study. */
export default function ItemList({ kind, items, noun, name, selectedId, onOpen }) {
  const isStarred = useStars(kind);
  if (!items) return null;
  return (
    <List
      data={items}
      ListHeaderComponent={
        <>
          <StudyItems kind={kind} items={items} noun={noun} name={name} />
          <VoiceHint />
        </>
      }
      renderItem={({ item }) => (
        <ItemRow
          kind={kind}
          item={item}
          isStarred={isStarred(item.id)}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      )}
    />
  );
}
