import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

// An import would scan Papa Parse's source for its exports, which costs more than parsing.
const Papa = createRequire(resolve('package.json'))('papaparse');

export class ContentError extends Error {
  constructor(file, line, cause) {
    super(`${file}${line ? `:${line}` : ''}: ${cause}`);
  }
}

const tidyCell = (cell) =>
  cell
    .trim()
    .replace(/[^\S\n]{2,}|[^\S \n]/g, ' ')
    .replaceAll('\u2019', "'");

function decode(file) {
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ContentError(file, null, 'this is not UTF-8 text; save it as UTF-8');
  }
}

/**
 * Reads a tab-separated table that has the given columns, and passes each row to `readRow`
 * with its position. What `readRow` throws is reported with the file and the line.
 */
export function readTable(file, columns, readRow) {
  const { data, errors } = Papa.parse(decode(file).replaceAll('\r\n', '\n'), { delimiter: '\t' });
  if (errors.length > 0) throw new ContentError(file, errors[0].row + 1, errors[0].message);

  let header;
  let places;
  const rows = [];
  data.forEach((rawCells, index) => {
    const cells = rawCells.map(tidyCell);
    if (!cells.some(Boolean)) return;
    try {
      if (!header) {
        header = cells.map((name) => name.toLowerCase());
        places = columns.map((name) => header.indexOf(name.toLowerCase()));
        if (places.includes(-1)) {
          throw new Error(`the header needs these columns, tab-separated: ${columns.join(', ')}`);
        }
        return;
      }
      if (cells.some((cell, at) => cell && !header[at])) throw new Error('a cell has no column');
      const text = cells.join('');
      if (text.includes('\n')) throw new Error('a cell holds a line break');
      if (text !== text.normalize('NFC')) throw new Error('the text is not in Unicode NFC form');
      const row = {};
      columns.forEach((name, at) => (row[name] = cells[places[at]] ?? ''));
      rows.push(readRow(row, rows.length + 1));
    } catch (error) {
      throw new ContentError(file, index + 1, error.message);
    }
  });
  return rows;
}
