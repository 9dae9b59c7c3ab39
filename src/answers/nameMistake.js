import { cliticFor } from '../conjugation/clitics.js';
import { acceptedForms, listCells, regularCells } from '../conjugation/conjugate.js';
import { paradigmOf } from '../conjugation/paradigm.js';
import { nameCell } from '../conjugation/pronouns.js';
import { tenseById } from '../conjugation/tenses.js';
import { withoutAccents } from './normalise.js';

const hasAccent = (word) => word !== withoutAccents(word);
const withoutAgreement = (form) => withoutAccents(form).replace(/[oaie]$/, '');
const matches = (forms, answer, simplify = withoutAccents) =>
  forms.some((form) => simplify(form) === simplify(answer));

/** Says how an accentless answer differs from its form. */
export function nameAccentSlip(answer, form) {
  const typedWords = answer.split(' ');
  const rightWords = form.split(' ');
  const index = rightWords.findIndex((word, at) => word !== typedWords[at]);
  const [typed, right] = [typedWords[index], rightWords[index]];
  if (right.endsWith("'")) return 'missing apostrophe';
  if (typed.endsWith("'"))
    return hasAccent(right) ? 'apostrophe for an accent' : 'extra apostrophe';
  if (!hasAccent(right)) return 'extra accent';
  return hasAccent(typed) ? 'wrong accent' : 'missing accent';
}

/** Names the cell of this verb that the answer belongs to, the one nearest the prompt. */
export function nameOtherCell({ verb, tense, person }, answer, simplify = (form) => form) {
  const distance = (cell) => (cell.tense === tense ? 0 : 2) + (cell.person === person ? 0 : 1);
  const [cell] = listCells(verb)
    .filter(({ forms }) => matches(forms, answer, simplify))
    .sort((a, b) => distance(a) - distance(b));
  if (!cell) return null;
  const form = cell.forms.find((candidate) => simplify(candidate) === simplify(answer));
  return `${form} is the ${nameCell(verb, cell.tense, cell.person)}.`;
}

/** The forms that the verb would have with no clitic and the given auxiliary. */
function plainForms({ verb, tense, person }, auxiliary) {
  const { infinitive } = paradigmOf(verb);
  return acceptedForms({ ...verb, infinitive, auxiliary }, tense, person);
}

function nameClitic(prompt, answer) {
  const kind = paradigmOf(prompt.verb).clitic;
  if (!kind) return null;
  const clitic = cliticFor(kind, prompt.person);
  const rest = answer.replace(/^([mtscv][ie] )?(ne )?/, '');
  const forms = [...plainForms(prompt, 'essere'), ...plainForms(prompt, 'avere')];
  if (answer.startsWith(`${clitic} `) || !matches(forms, rest)) return null;
  return `${prompt.verb.infinitive} needs its pronoun here: ${clitic}.`;
}

function nameAuxiliary(prompt, answer) {
  const { infinitive, auxiliary } = prompt.verb;
  if (auxiliary === 'both' || !tenseById(prompt.tense).auxiliaryTense) return null;
  const forms = plainForms(prompt, auxiliary === 'avere' ? 'essere' : 'avere');
  const rest = answer.replace(/^([mtscv]i|[mtscv]e ne) /, '');
  return matches(forms, rest, withoutAgreement) ? `${infinitive} takes ${auxiliary}.` : null;
}

function nameAgreement(prompt, answer) {
  const { verb, tense, person } = prompt;
  if (!tenseById(tense).auxiliaryTense) return null;
  if (!matches(acceptedForms(verb, tense, person), answer, withoutAgreement)) return null;
  if (matches(plainForms(prompt, 'avere'), answer, withoutAgreement)) {
    return 'With avere, the participle ends in -o.';
  }
  if (verb.subjects === 'impersonal') return 'With no subject, the participle ends in -o.';
  return `With essere, the participle agrees with the subject: ${person < 3 ? '-o or -a' : '-i or -e'}.`;
}

function nameRegularEnding({ verb, tense, person }, answer) {
  if (!matches(regularCells(verb, tense)[person ?? 0], answer)) return null;
  return `That would be the regular form, but ${verb.infinitive} is irregular here.`;
}

/** Says what went wrong in a wrong answer, or null when it cannot tell. */
export const nameMistake = (prompt, answer) =>
  nameClitic(prompt, answer) ??
  nameOtherCell(prompt, answer) ??
  nameAuxiliary(prompt, answer) ??
  nameAgreement(prompt, answer) ??
  nameRegularEnding(prompt, answer) ??
  nameOtherCell(prompt, answer, withoutAccents);
