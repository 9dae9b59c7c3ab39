import { useCallback, useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { saveAnswer } from '../storage/answers.js';
import { loadItem } from '../storage/content.js';
import { startQueue } from '../storage/queues.js';
import { afterGrade, currentCard, isRetry, scoreOf, startSession } from '../study/session.js';
import { useRefreshReminders, useStore } from './contexts.js';
import { useSave } from './useSave.js';

async function turnOf(store, session) {
  const card = currentCard(session);
  return {
    number: session.turn,
    card,
    item: card && (await loadItem(store, card.kind, card.itemId)),
  };
}

/**
 * Runs a review. `turn` is what the screen shows, and has no card at the end. It stays after
 * `answer`, so that the result can be read, until `advance`.
 */
export function useSession(practice, onFailedStart) {
  const store = useStore();
  const save = useSave();
  const refreshReminders = useRefreshReminders();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState();
  const [turn, setTurn] = useState();
  const answeredTurn = useRef();
  const upcoming = useRef();

  const prepare = useCallback(
    (next) => {
      setSession(next);
      upcoming.current = turnOf(store, next).catch(showBoundary);
    },
    [store, showBoundary],
  );
  const advance = useCallback(() => upcoming.current.then(setTurn), []);

  useEffect(() => {
    save((_, now) => startQueue(store, practice, now)).then((saved) => {
      if (!saved) return onFailedStart();
      prepare(startSession(saved.value));
      return advance();
    });
  }, [store, save, practice, onFailedStart, prepare, advance]);

  useEffect(() => refreshReminders, [refreshReminders]);

  /** Resolves to whether this call stored the answer: a second tap or a failed write does not. */
  async function answer(given) {
    if (answeredTurn.current === turn.number) return false;
    answeredTurn.current = turn.number;
    const record = { ...given, cardId: turn.card.id, isRetry: isRetry(session) };
    const saved = await save((_, now) => saveAnswer(store, record, now));
    if (!saved) {
      answeredTurn.current = undefined;
      return false;
    }
    prepare(afterGrade(session, given.grade));
    if (saved.value.isFirstOfDay) refreshReminders();
    return true;
  }

  return { turn, score: session && scoreOf(session), answer, advance };
}
