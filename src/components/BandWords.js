import { useCallback } from 'react';
import { useContent } from '../hooks/useContent.js';
import { loadWords } from '../storage/content.js';
import ItemList from './ItemList.js';

export default function BandWords({ band: { first, last, name } }) {
  const words = useContent(
    useCallback((store) => loadWords(store, { first, last }), [first, last]),
  );
  return <ItemList kind="word" items={words} noun="band" name={name} />;
}
