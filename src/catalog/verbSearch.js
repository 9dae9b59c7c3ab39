import { tidy, withoutAccents, withoutSubject } from '../answers/normalise.js';

const fold = (text) => withoutAccents(tidy(text));

/** A form is cached under its last word, so that "accorgo" finds "mi accorgo" too. */
export const searchKey = (form) => withoutAccents(form.slice(form.lastIndexOf(' ') + 1));

/** The conjugated form that a query may be. */
export const formIn = (query) => withoutSubject(fold(query).replace(/^che /, ''));

const senses = new WeakMap();

function sensesOf(verb) {
  if (!senses.has(verb)) {
    const english = fold(verb.english);
    const list = english.replace(/ ?\(.*?\)/g, '').split(/[,;] /);
    senses.set(verb, { english, list: list.map((sense) => sense.replace(/^to /, '')) });
  }
  return senses.get(verb);
}

/** Lower is better; -1 is no match. */
function closeness(verb, text, hasForm) {
  const { english, list } = sensesOf(verb);
  const meaning = text.replace(/^to /, '');
  return [
    verb.infinitive === text,
    hasForm || list.includes(meaning),
    verb.infinitive.startsWith(text),
    english.includes(` ${meaning}`),
    verb.infinitive.includes(text) || english.includes(text),
  ].indexOf(true);
}

/**
 * The verbs that match by infinitive, English or conjugated form, the closest first, as
 * `{ verb, cell }`. `cells` are the cached forms that share the query's search key.
 */
export function searchVerbs(verbs, query, cells) {
  // Tidying drops final punctuation, but a query of nothing else should find nothing.
  const text = fold(query) || query.trim();
  if (!text) return verbs.map((verb) => ({ verb }));
  const ending = ` ${formIn(query)}`;
  const found = cells.filter(({ form }) => ` ${withoutAccents(form)}`.endsWith(ending));
  // The shortest form is the nearest: "andato" is the participle before it is "sono andato".
  found.sort((a, b) => a.form.length - b.form.length);
  return verbs
    .map((verb) => {
      const cell = found.find(({ verbId, form }) => verbId === verb.id && form !== verb.infinitive);
      return { verb, cell, place: closeness(verb, text, Boolean(cell)) };
    })
    .filter(({ place }) => place >= 0)
    .sort((a, b) => a.place - b.place);
}
