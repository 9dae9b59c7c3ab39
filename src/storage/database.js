import { StorageError } from './StorageError.js';

const ignore = () => {};

/** `exec`, `run`, `all` and `one` on a connection. Each statement is prepared once. */
function statementsOn(connection) {
  const prepared = new Map();

  async function execute(source, params, readResult) {
    if (!prepared.has(source)) prepared.set(source, await connection.prepareAsync(source));
    const statement = prepared.get(source);
    try {
      return await readResult(await statement.executeAsync(params));
    } catch (error) {
      // A failed statement keeps its error, so a retry gets a fresh one.
      prepared.delete(source);
      await statement.finalizeAsync().catch(ignore);
      throw error;
    }
  }

  // Reads run to their end, since an unfinished one would keep its lock.
  const all = (source, ...params) => execute(source, params, (result) => result.getAllAsync());
  return {
    exec: (source) => connection.execAsync(source),
    run: (source, ...params) => execute(source, params, (result) => result.changes),
    all,
    one: async (source, ...params) => (await all(source, ...params))[0],
  };
}

/**
 * Puts all use of an expo-sqlite connection in one queue. Its own transactions are not
 * isolated: any statement that runs meanwhile joins them.
 */
export function queued(connection) {
  const sql = statementsOn(connection);
  let tail = Promise.resolve();
  let damage;

  function enqueue(reason, work) {
    const result = tail.then(async () => {
      // Writing to a damaged file could destroy what can still be rescued from it.
      if (damage) throw damage;
      try {
        return await work(sql);
      } catch (cause) {
        const error = StorageError.from(cause, reason);
        if (error.reason === 'damaged') damage = error;
        throw error;
      }
    });
    tail = result.catch(ignore);
    return result;
  }

  async function transact(work) {
    try {
      await sql.exec('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.exec('COMMIT');
      return result;
    } catch (error) {
      // After some failures, such as a full disk, SQLite has already rolled back.
      await sql.exec('ROLLBACK').catch(ignore);
      throw error;
    }
  }

  return {
    read: (work) => enqueue('read', work),
    write: (work) => enqueue('save', () => transact(work)),
    // A file is closed because of a fault, which a second one must not hide.
    close: () => tail.then(() => connection.closeAsync()).catch(ignore),
  };
}

/** Reads every page, so its time grows with the file. */
export async function assertIntact(sql) {
  const { quick_check: verdict } = await sql.one('PRAGMA quick_check(1)');
  if (verdict !== 'ok') throw new StorageError('damaged', new Error(verdict));
}
