import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from './contexts.js';

/** The result of `load(store)`, read once for each `load`, since no save changes content. */
export function useContent(load) {
  const store = useStore();
  const { showBoundary } = useErrorBoundary();
  const [data, setData] = useState();

  useEffect(() => {
    let isCurrent = true;
    load(store).then((result) => isCurrent && setData(result), showBoundary);
    return () => {
      isCurrent = false;
    };
  }, [load, store, showBoundary]);
  return data;
}
