import { assertIntact } from './database.js';
import { MIGRATIONS } from './migrations.js';
import { StorageError } from './StorageError.js';

/** Brings a progress database to the current format, whole or not at all. */
export async function migrate(progress, migrations = MIGRATIONS) {
  const { format, objects } = await progress.read(async (sql) => {
    // Temporary tables would use up the browser's six file slots.
    await sql.exec('PRAGMA foreign_keys = ON; PRAGMA temp_store = MEMORY');
    return sql.one(
      `SELECT user_version AS format, (SELECT count(*) FROM sqlite_schema) AS objects
       FROM pragma_user_version`,
    );
  });
  if (format > migrations.length) throw new StorageError('newer');
  if (format < 0 || (format === 0) !== (objects === 0)) throw new StorageError('damaged');
  if (format === migrations.length) return;

  await progress.write(async (sql) => {
    await assertIntact(sql);
    for (const migration of migrations.slice(format)) await sql.exec(migration);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
