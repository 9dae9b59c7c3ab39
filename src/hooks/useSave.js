import { useCallback, useContext, useRef } from 'react';
import { StorageError } from '../storage/StorageError.js';
import { StoreContext, useToast } from './contexts.js';

/**
 * Returns `save(write)`, which runs `write(store, now)`. It resolves to `{ value }`, or tells
 * the learner why not and resolves to null.
 */
export function useSave() {
  const { store, listeners } = useContext(StoreContext);
  const showToast = useToast();
  const hasFailed = useRef(false);
  return useCallback(
    async (write) => {
      try {
        const value = await write(store, new Date());
        if (hasFailed.current) showToast(null);
        hasFailed.current = false;
        listeners.forEach((refresh) => refresh());
        return { value };
      } catch (error) {
        hasFailed.current = true;
        showToast(StorageError.from(error, 'save').message);
        return null;
      }
    },
    [store, listeners, showToast],
  );
}
