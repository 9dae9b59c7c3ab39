import { StorageError } from './StorageError.js';

const EDITABLE = ['theme', 'newPerDay', 'reminderOn', 'reminderTime', 'speechRate'];

async function readSettings(sql) {
  const row = await sql.one('SELECT * FROM settings');
  if (!row) throw new StorageError('damaged');
  return { ...row, reminderOn: row.reminderOn === 1 };
}

export const loadSettings = ({ progress }) => progress.read(readSettings);

/** Stores one setting and returns them all. The table refuses a value out of range. */
export const saveSetting = ({ progress }, name, value) =>
  progress.write(async (sql) => {
    if (!EDITABLE.includes(name)) throw new Error(`There is no setting "${name}"`);
    await sql.run(`UPDATE settings SET ${name} = ?`, value);
    return readSettings(sql);
  });
