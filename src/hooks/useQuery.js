import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { onWake } from '../device/wake.js';
import { dayOf } from '../study/days.js';
import { StoreContext } from './contexts.js';

/**
 * The result of `load(store, today)`, which must keep its identity between renders. While the
 * screen is in focus, it is read again after each save, on foreground and at midnight.
 */
export function useQuery(load) {
  const { store, listeners } = useContext(StoreContext);
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState();

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const refresh = () =>
        load(store, dayOf(new Date())).then((result) => isCurrent && setData(result), showBoundary);
      refresh();
      listeners.add(refresh);
      const stopWaking = onWake(refresh);
      return () => {
        isCurrent = false;
        listeners.delete(refresh);
        stopWaking();
      };
    }, [load, store, listeners, showBoundary]),
  );
  return data;
}
