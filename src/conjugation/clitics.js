// By person; a non-finite form takes the third person's.
const CLITICS = {
  si: ['mi', 'ti', 'si', 'ci', 'vi', 'si'],
  sene: ['me ne', 'te ne', 'se ne', 'ce ne', 've ne', 'se ne'],
};

export const cliticFor = (kind, person) => CLITICS[kind][person ?? 2];

function before(clitic, form) {
  const whole = `${clitic} ${form}`;
  if (!clitic.endsWith('ne') || !/^[eè]/.test(form)) return [whole];
  // "se n'è andato" is the rule, "me n'ero andato" an option.
  const elided = `${clitic.slice(0, -1)}'${form}`;
  return form === 'è' ? [elided, whole] : [whole, elided];
}

function after(clitic, cell) {
  const suffix = clitic.replace(' ', '');
  // Only the clipped imperative takes a clitic, and doubles it: fatti, vattene.
  const clipped = cell.find((form) => form.endsWith("'"));
  if (clipped) return [clipped.slice(0, -1) + suffix[0] + suffix];
  return cell.map((form) => form + suffix);
}

/** Adds a reflexive's clitic to the cells of a simple tense. */
export function withClitics(kind, tense, cells) {
  if (tense === 'infinito_presente') return [[cells[0][0].replace(/r+e$/, `r${kind}`)]];
  if (cells.length === 1) return [after(cliticFor(kind, null), cells[0])];
  return cells.map((cell, person) => {
    const clitic = cliticFor(kind, person);
    const isPolite = person === 2 || person === 5;
    return tense === 'imperativo' && !isPolite
      ? after(clitic, cell)
      : cell.flatMap((form) => before(clitic, form));
  });
}
