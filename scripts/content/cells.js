// Checks on single cells. Each returns the value to store, or throws the cause.

export function required(row, column) {
  if (!row[column]) throw new Error(`${column} is empty`);
  return row[column];
}

export function oneOf(value, column, allowed) {
  // A spreadsheet may capitalise a cell.
  if (allowed.includes(value.toLowerCase())) return value.toLowerCase();
  const choices = allowed.map((choice) => choice || 'empty').join(', ');
  throw new Error(`${column} is "${value}", but must be one of: ${choices}`);
}

export function wholeNumber(row, column) {
  if (/^[1-9]\d{0,8}$/.test(row[column])) return Number(row[column]);
  throw new Error(`${column} is "${row[column]}", but must be a whole number from 1`);
}

/** Returns a check that lets each value of a column pass once. */
export function distinct() {
  const seen = new Set();
  return (column, value, key = value) => {
    if (seen.has(`${column} ${key}`)) throw new Error(`duplicate ${column} "${value}"`);
    seen.add(`${column} ${key}`);
    return value;
  };
}
