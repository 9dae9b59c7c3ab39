import { useRef, useState } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import ConfirmDialog from '../components/ConfirmDialog.js';
import Header from '../components/Header.js';
import IconButton from '../components/IconButton.js';
import Page from '../components/Page.js';
import ProgressBar from '../components/ProgressBar.js';
import ConjugationDrill from '../components/review/ConjugationDrill.js';
import ScoreStrip from '../components/review/ScoreStrip.js';
import SelfGradedCard from '../components/review/SelfGradedCard.js';
import Summary from '../components/review/Summary.js';
import ScreenFrame from '../components/ScreenFrame.js';
import { useSpeech } from '../hooks/contexts.js';
import { useSession } from '../hooks/useSession.js';
import { themedStyles } from '../theme/theme.js';

export default function ReviewScreen({ navigation, route }) {
  const styles = useStyles();
  const practice = route.params?.practice;
  const { turn, score, answer, advance } = useSession(practice, navigation.goBack);
  const { hasVoice, say } = useSpeech();
  const [isMuted, setMuted] = useState(false);
  const [isQuitting, setQuitting] = useState(false);

  // The controls come last, so this keeps them in view when the keyboard takes the room.
  const page = useRef();
  const showControls = () => page.current?.scrollToEnd({ animated: false });

  const card = { turn, answer, advance, announce: (text) => !isMuted && say(text) };
  const isSounding = hasVoice && !isMuted;

  // The header is inside, so that the keyboard's overlap is measured from the top of the window.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={practice ? 'Practice' : 'Review'}>
        <IconButton
          icon={isSounding ? 'volume-high' : 'volume-mute'}
          label={isSounding ? 'Turn sound off' : 'Turn sound on'}
          disabled={!hasVoice}
          onPress={() => setMuted(!isMuted)}
        />
        <IconButton
          icon="close"
          label="Quit"
          onPress={() => (turn?.card ? setQuitting(true) : navigation.goBack())}
        />
      </Header>
      <ScreenFrame>
        <Page ref={page} onLayout={showControls} onContentSizeChange={showControls}>
          {turn?.card && (
            <>
              <ScoreStrip score={score} />
              <ProgressBar label="Review progress" percent={score.progressPercent} />
              {turn.card.kind === 'verb' ? (
                <ConjugationDrill {...card} />
              ) : (
                <SelfGradedCard key={turn.number} {...card} />
              )}
            </>
          )}
          {turn && !turn.card && <Summary score={score} onHome={() => navigation.popToTop()} />}
        </Page>
      </ScreenFrame>
      {isQuitting && (
        <ConfirmDialog
          title="Leave this review?"
          message="Your grades so far are kept."
          action="Leave"
          onConfirm={navigation.goBack}
          onClose={() => setQuitting(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.stage },
}));
