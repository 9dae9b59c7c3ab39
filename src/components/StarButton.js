import { useSave } from '../hooks/useSave.js';
import { setStarred } from '../storage/stars.js';
import IconButton from './IconButton.js';

export default function StarButton({ kind, itemId, name, isStarred }) {
  const save = useSave();
  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      tone="accent"
      label={`${isStarred ? 'Unstar' : 'Star'} ${name}`}
      onPress={() => save((store) => setStarred(store, kind, itemId, !isStarred))}
    />
  );
}
