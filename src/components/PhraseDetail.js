import { useMemo } from 'react';
import { faceOf } from '../catalog/items.js';
import { useStars } from '../hooks/useStars.js';
import ItemCard from './ItemCard.js';
import Page from './Page.js';
import StarButton from './StarButton.js';
import StudyItems from './StudyItems.js';

export default function PhraseDetail({ phrase }) {
  const isStarred = useStars('phrase');
  const items = useMemo(() => [phrase], [phrase]);
  return (
    <Page>
      <ItemCard face={faceOf('phrase', phrase)} showsMeaning>
        <StarButton
          kind="phrase"
          itemId={phrase.id}
          name={phrase.italian}
          isStarred={isStarred(phrase.id)}
        />
      </ItemCard>
      <StudyItems kind="phrase" items={items} noun="phrase" name={phrase.italian} />
    </Page>
  );
}
