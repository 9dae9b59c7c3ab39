import { useEffect, useRef, useState } from 'react';
import { checkAnswer } from '../answers/checkAnswer.js';
import { explainAnswer } from '../answers/explainAnswer.js';
import { isBlank } from '../answers/normalise.js';
import { RESULT_GRADES } from '../study/grades.js';

const EXACT_PAUSE_MS = 1000;
// Check turns into Next, so a double tap would skip a correction unread.
const DOUBLE_TAP_MS = 300;

const FRESH = { typed: '', outcome: null, isLocked: false };

/** One typed card after another: the text, its outcome, and when to move on. */
export function useDrill({ turn, answer, advance, announce }) {
  const [state, setState] = useState({ ...FRESH, turn });
  // The field outlives each card, so that the keyboard stays up.
  const { typed, outcome, isLocked } = state.turn === turn ? state : FRESH;
  const change = (changes) =>
    setState((old) => ({ ...(old.turn === turn ? old : FRESH), ...changes, turn }));
  const prompt = { verb: turn.item, tense: turn.card.tense, person: turn.card.person };

  const timer = useRef();
  useEffect(() => () => clearTimeout(timer.current), [turn]);

  /** Null stands for "I don't know". */
  async function check(text) {
    const checked = checkAnswer(prompt, text ?? '');
    const { result } = checked;
    if (!(await answer({ grade: RESULT_GRADES[result], typed: text, result }))) return;
    const explained = { ...checked, ...explainAnswer(prompt, checked) };
    change({ typed: text ?? '', outcome: explained, isLocked: result !== 'exact' });
    announce(explained.form);
    timer.current =
      result === 'exact'
        ? setTimeout(advance, EXACT_PAUSE_MS)
        : setTimeout(change, DOUBLE_TAP_MS, { isLocked: false });
  }

  const canSubmit = outcome ? !isLocked : !isBlank(typed);
  return {
    prompt,
    typed,
    outcome,
    canSubmit,
    type: (text) => !outcome && change({ typed: text }),
    submit: () => canSubmit && (outcome ? advance() : check(typed)),
    giveUp: () => check(null),
  };
}
