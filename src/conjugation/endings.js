/** Reads "credetti/credei credesti ...": a space between persons, a slash between variants. */
export const readCells = (text) => (text ? text.split(' ').map((cell) => cell.split('/')) : []);

const endingClass = (tenses) =>
  Object.fromEntries(Object.entries(tenses).map(([name, text]) => [name, readCells(text)]));

// The tenses that are not listed follow from these: see simpleTenses.js.
export const ENDING_CLASSES = {
  are: endingClass({
    presente: 'o i a iamo ate ano',
    imperfetto: 'avo avi ava avamo avate avano',
    remoto: 'ai asti ò ammo aste arono',
    futuro: 'erò',
    participio: 'ato',
    gerundio: 'ando',
  }),
  ere: endingClass({
    presente: 'o i e iamo ete ono',
    imperfetto: 'evo evi eva evamo evate evano',
    remoto: 'etti/ei esti ette/é emmo este ettero/erono',
    futuro: 'erò',
    participio: 'uto',
    gerundio: 'endo',
  }),
  ire: endingClass({
    presente: 'o i e iamo ite ono',
    imperfetto: 'ivo ivi iva ivamo ivate ivano',
    remoto: 'ii isti ì immo iste irono',
    futuro: 'irò',
    participio: 'ito',
    gerundio: 'endo',
  }),
};

/** How a stem is spelt before e and before i, so that an -are verb keeps its sound. */
export function spellStem(stem, className) {
  if (className === 'are') {
    // cerchi, pagherò
    if (/[cg]$/.test(stem)) return { beforeE: `${stem}h`, beforeI: `${stem}h` };
    // mangi, mangerò; studi, but studierò
    if (stem.endsWith('i')) {
      const short = stem.slice(0, -1);
      return { beforeE: /[cg]$/.test(short) ? short : stem, beforeI: short };
    }
  }
  return { beforeE: stem, beforeI: stem };
}
