import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { themedStyles } from '../../theme/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Panel from '../Panel.js';
import SpeakButton from '../SpeakButton.js';
import MarkedText from './MarkedText.js';

const LOOKS = {
  exact: { surface: 'right', icon: 'checkmark-circle', title: 'Correct' },
  accentless: { surface: 'nearly', icon: 'alert-circle', title: 'Correct' },
  wrong: { surface: 'wrong', icon: 'close-circle', title: 'Wrong' },
};

export default function DrillResult({ outcome }) {
  const styles = useStyles();
  const { result, answer, form, formRuns, answerRuns, slip, mistake } = outcome;
  const { surface, icon, title } = LOOKS[result];
  const verdict = answer ? `${title}${slip ? `, but ${slip}` : ''}` : 'The answer';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${verdict}: ${form}. ${mistake ?? ''}`);
  }, [verdict, form, mistake]);

  return (
    <Panel role="alert" surface={surface} style={styles.result}>
      <View style={styles.line}>
        <Icon name={icon} tone="ink" />
        <AppText variant="label" style={styles.verdict}>
          {verdict}
        </AppText>
        <SpeakButton text={form} />
      </View>
      <AppText variant="large" centered italian>
        <MarkedText runs={formRuns} />
      </AppText>
      {result === 'wrong' && answer ? (
        <AppText centered>
          You typed: <MarkedText runs={answerRuns} />
        </AppText>
      ) : null}
      {mistake && <AppText centered>{mistake}</AppText>}
    </Panel>
  );
}

const useStyles = themedStyles(({ line }) => ({
  result: { gap: 5, paddingTop: 0 },
  line: { ...line, marginRight: -10 },
  verdict: { flex: 1 },
}));
