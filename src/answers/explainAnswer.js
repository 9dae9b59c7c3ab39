import { diffChars } from 'diff';
import { standardCells } from '../conjugation/conjugate.js';
import { MAX_ANSWER_LENGTH } from './checkAnswer.js';
import { nameAccentSlip, nameMistake, nameOtherCell } from './nameMistake.js';

/** Aligns two texts, and splits each into runs of letters that the other has or lacks. */
function align(answer, form) {
  const changes = diffChars(answer.slice(0, MAX_ANSWER_LENGTH), form);
  const runs = (otherSide) =>
    changes
      .filter((change) => !change[otherSide])
      .map(({ value, added, removed }) => ({ text: value, differs: added || removed }));
  const distance = changes.reduce((sum, c) => sum + (c.added || c.removed ? c.count : 0), 0);
  return { form, answerRuns: runs('added'), formRuns: runs('removed'), distance };
}

/**
 * What to show for the outcome of `checkAnswer`: the nearest right form, the differing letters
 * of both texts, and the accent slip or the mistake where it has a name.
 */
export function explainAnswer(prompt, { result, answer, form }) {
  if (result === 'exact') return align(answer, form);
  if (result === 'accentless') {
    const mistake = nameOtherCell(prompt, answer);
    return { ...align(answer, form), slip: nameAccentSlip(answer, form), mistake };
  }
  const forms = standardCells(prompt.verb, prompt.tense)[prompt.person ?? 0];
  if (!answer) return align(forms[0], forms[0]);
  const [nearest] = forms
    .map((each) => align(answer, each))
    .sort((a, b) => a.distance - b.distance);
  return { ...nearest, mistake: nameMistake(prompt, answer) };
}
