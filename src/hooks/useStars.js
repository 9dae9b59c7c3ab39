import { useCallback } from 'react';
import { loadStarredIds } from '../storage/stars.js';
import { useQuery } from './useQuery.js';

/** Returns a test of whether an item of this kind is starred. */
export function useStars(kind) {
  const ids = useQuery(useCallback((store) => loadStarredIds(store, kind), [kind]));
  return useCallback((id) => Boolean(ids?.includes(id)), [ids]);
}
