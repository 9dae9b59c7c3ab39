// Each function gives a tense's cells, without clitics. A cell is a list of forms.

const FUTURO = ['ò', 'ai', 'à', 'emo', 'ete', 'anno'];
const CONDIZIONALE = ['ei', 'esti', 'ebbe', 'emmo', 'este', 'ebbero'];
const CONGIUNTIVO_IMPERFETTO = ['ssi', 'ssi', 'sse', 'ssimo', 'ste', 'ssero'];

function regular({ root }, part) {
  const { endings, stem, beforeE, beforeI } = root;
  const attach = (ending) =>
    (ending[0] === 'e' ? beforeE : ending[0] === 'i' ? beforeI : stem) + ending;
  return endings[part].map((cell) => cell.map(attach));
}

const listedOrRegular = (paradigm, part) => paradigm.parts[part] ?? regular(paradigm, part);

/** Puts `ending` in place of each form's last `cut` letters. */
const swap = (cell, cut, ending) => cell.map((form) => form.slice(0, form.length - cut) + ending);

function swapEach(cell, cut, endings) {
  const stems = swap(cell, cut, '');
  return endings.map((ending) => stems.map((stem) => stem + ending));
}

const presente = (paradigm) => listedOrRegular(paradigm, 'presente');

/** The lui and loro forms that go with a passato remoto's io: potei, aprii or presi. */
function remotoThirdPersons(io) {
  if (io.endsWith('ei')) return [`${io.slice(0, -2)}é`, `${io.slice(0, -1)}rono`];
  if (io.endsWith('ii')) return [`${io.slice(0, -2)}ì`, `${io.slice(0, -1)}rono`];
  return [`${io.slice(0, -1)}e`, `${io.slice(0, -1)}ero`];
}

function passatoRemoto(paradigm) {
  const listed = paradigm.parts.remoto;
  if (listed?.length === 6) return listed;
  const cells = regular(paradigm, 'remoto');
  if (listed) {
    const thirds = listed[0].map(remotoThirdPersons);
    cells[0] = listed[0];
    cells[2] = thirds.map(([lui]) => lui);
    cells[5] = thirds.map(([, loro]) => loro);
  }
  return cells;
}

function congiuntivoPresente(paradigm, [io, tu, , noi] = presente(paradigm)) {
  const singular =
    paradigm.parts.congiuntivo?.[0] ?? (paradigm.root.className === 'are' ? tu : swap(io, 1, 'a'));
  // sognamo is tolerated, but voi is always sogniate.
  const voi = swap(
    noi.filter((form) => form.endsWith('iamo')),
    2,
    'te',
  );
  return [singular, singular, singular, noi, voi, swap(singular, 0, 'no')];
}

function imperativo(paradigm) {
  const listed = paradigm.parts.imperativo;
  if (listed?.length === 0 || paradigm.persons) return [[], [], [], [], [], []];
  const present = presente(paradigm);
  const subjunctive = congiuntivoPresente(paradigm, present);
  const tu = listed?.[0] ?? present[paradigm.root.className === 'are' ? 2 : 1];
  return [[], tu, subjunctive[2], subjunctive[3], listed?.[1] ?? present[4], subjunctive[5]];
}

const fromFuturo = (endings) => (paradigm) =>
  swapEach(listedOrRegular(paradigm, 'futuro')[0], 1, endings);

export const SIMPLE_TENSES = {
  presente,
  imperfetto: (paradigm) => listedOrRegular(paradigm, 'imperfetto'),
  passato_remoto: passatoRemoto,
  futuro_semplice: fromFuturo(FUTURO),
  condizionale_presente: fromFuturo(CONDIZIONALE),
  congiuntivo_presente: congiuntivoPresente,
  // From the passato remoto's tu: fosti gives fossi, and desti gives dessi.
  congiuntivo_imperfetto: (paradigm) =>
    swapEach(passatoRemoto(paradigm)[1], 3, CONGIUNTIVO_IMPERFETTO),
  imperativo,
  infinito_presente: (paradigm) => [[paradigm.infinitive]],
  participio_presente: (paradigm) => [paradigm.presentParticiple],
  participio_passato: (paradigm) => [listedOrRegular(paradigm, 'participio')[0] ?? []],
  gerundio: (paradigm) => listedOrRegular(paradigm, 'gerundio'),
};
