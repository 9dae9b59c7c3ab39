import { useCallback, useEffect, useState } from 'react';
import { searchVerbs } from '../catalog/verbSearch.js';
import { loadVerbs } from '../storage/content.js';
import { fillFormCache, findForms } from '../storage/formCache.js';
import { useStore, useToast } from './contexts.js';
import { useContent } from './useContent.js';

/** The matches for a query. `isComplete` is false while forms may be missing from the cache. */
export function useVerbSearch(query) {
  const store = useStore();
  const showToast = useToast();
  const [isComplete, setComplete] = useState(false);

  useEffect(() => {
    fillFormCache(store).then(
      () => setComplete(true),
      (error) => showToast(error.message),
    );
  }, [store, showToast]);

  return useContent(
    useCallback(async () => {
      const [verbs, cells] = await Promise.all([
        loadVerbs(store),
        query ? findForms(store, query) : [],
      ]);
      return { query, matches: searchVerbs(verbs, query, cells), isComplete };
    }, [store, query, isComplete]),
  );
}
