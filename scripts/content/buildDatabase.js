import initSqlJs from 'sql.js';
import { CONTENT_SCHEMA } from '../../src/storage/contentSchema.js';
import { fingerprintOf } from './release.js';

/** Returns the content database's bytes, and the manifest by which the app knows them. */
export async function buildDatabase(content, contentVersion) {
  const rowCount = Object.values(content).flat().length;
  const manifest = { contentVersion, fingerprint: fingerprintOf(content), rowCount };
  const { Database } = await initSqlJs();
  const db = new Database();
  db.run(`PRAGMA foreign_keys = ON; BEGIN; ${CONTENT_SCHEMA}`);
  for (const [table, rows] of Object.entries({ ...content, manifest: [manifest] })) {
    const columns = Object.keys(rows[0]);
    const insert = db.prepare(
      `INSERT INTO ${table} ("${columns.join('", "')}") VALUES (${columns.map(() => '?')})`,
    );
    for (const row of rows) insert.run(columns.map((column) => row[column]));
    insert.free();
  }
  db.run('COMMIT; VACUUM');
  const bytes = db.export();
  db.close();
  return { bytes, manifest };
}
