import { acceptedForms } from '../conjugation/conjugate.js';
import { normalise, withoutAccents } from './normalise.js';

export const MAX_ANSWER_LENGTH = 100;

/**
 * Scores a typed answer as exact, accentless or wrong. `answer` is the text that was compared,
 * and `form` the right form that it matched, if any.
 */
export function checkAnswer({ verb, tense, person }, typed) {
  const forms = acceptedForms(verb, tense, person);
  const answer = normalise(typed, tense);
  if (forms.includes(answer)) return { result: 'exact', answer, form: answer };
  const bare = withoutAccents(answer);
  const form = forms.find((candidate) => withoutAccents(candidate) === bare);
  return { result: form ? 'accentless' : 'wrong', answer, form };
}
