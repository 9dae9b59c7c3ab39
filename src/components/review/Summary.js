import { useEffect } from 'react';
import { celebrate } from '../../device/haptic.js';
import { plural } from '../../study/outlook.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Panel from '../Panel.js';

export default function Summary({ score: { reviewed, wrong, correctPercent }, onHome }) {
  useEffect(() => {
    if (reviewed > 0) celebrate();
  }, [reviewed]);

  return (
    <Panel surface="peach">
      <AppText role="heading" variant="banner" tone="heading" centered>
        {reviewed > 0 ? 'Review finished' : 'Nothing to review'}
      </AppText>
      {reviewed > 0 ? (
        <>
          <AppText centered>{plural(reviewed, 'card')} reviewed</AppText>
          <AppText variant="display" tone="accent" centered>
            {correctPercent}% correct
          </AppText>
          <AppText centered>
            {wrong > 0 ? 'What you missed comes back tomorrow.' : 'Every one right first time.'}
          </AppText>
        </>
      ) : (
        <AppText centered>
          No cards are ready. Add or practise some in Verbs, Phrases or Words.
        </AppText>
      )}
      <Button title="Home" onPress={onHome} />
    </Panel>
  );
}
