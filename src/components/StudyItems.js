import { useCallback } from 'react';
import { useQuery } from '../hooks/useQuery.js';
import { loadCards } from '../storage/cards.js';
import { itemCards } from '../study/cards.js';
import StudyButtons from './StudyButtons.js';

/** `StudyButtons` for some phrases or words. `items` must keep its identity between renders. */
export default function StudyItems({ kind, items, ...props }) {
  const stored = useQuery(
    useCallback(
      (store) =>
        loadCards(
          store,
          kind,
          items.map(({ id }) => id),
        ),
      [kind, items],
    ),
  );
  return <StudyButtons {...props} cards={itemCards(kind, items)} stored={stored ?? []} />;
}
