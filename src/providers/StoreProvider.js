import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { StoreContext } from '../hooks/contexts.js';
import { fillFormCache } from '../storage/formCache.js';

const FORM_CACHE_DELAY_MS = 1500;

export default function StoreProvider({ opening, children }) {
  const { showBoundary } = useErrorBoundary();
  const [value, setValue] = useState();

  useEffect(() => {
    opening.then((store) => setValue({ store, listeners: new Set() }), showBoundary);
  }, [opening, showBoundary]);

  useEffect(() => {
    if (!value) return undefined;
    // After the first screen. A failure is reported by verb search, which tries again.
    const timer = setTimeout(() => fillFormCache(value.store).catch(() => {}), FORM_CACHE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return value ? <StoreContext value={value}>{children}</StoreContext> : null;
}
