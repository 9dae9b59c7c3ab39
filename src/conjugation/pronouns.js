import { tenseById } from './tenses.js';

const SUBJECTS = ['io', 'tu', 'lui/lei', 'noi', 'voi', 'loro'];
const ADDRESSEES = ['', 'tu', 'Lei', 'noi', 'voi', 'Loro'];

/** What stands before a form in a prompt or a table: "noi", "che io", "Lei". May be empty. */
export function pronounFor(verb, tense, person) {
  if (person === null) return '';
  if (tense === 'imperativo') return ADDRESSEES[person];
  const lead = tenseById(tense).mood === 'congiuntivo' ? 'che ' : '';
  const hasNoSubject = verb.subjects === 'impersonal' && person === 2;
  return (lead + (hasNoSubject ? '' : SUBJECTS[person])).trim();
}

/** "passato remoto, lui/lei", or just the tense where there is no pronoun. */
export const nameCell = (verb, tense, person) =>
  [tenseById(tense).name, pronounFor(verb, tense, person)].filter(Boolean).join(', ');
