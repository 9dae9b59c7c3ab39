/** Real SQLite from sql.js, behind the part of expo-sqlite that storage uses. */
function connect(db, beforeStatement) {
  return {
    async execAsync(source) {
      await beforeStatement(source);
      db.exec(source);
    },
    async prepareAsync(source) {
      const statement = db.prepare(source);
      return {
        async executeAsync(params) {
          await beforeStatement(source);
          const rows = [];
          statement.bind(params);
          while (statement.step()) rows.push(statement.getAsObject());
          return { changes: db.getRowsModified(), getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.free(),
      };
    },
    // Exporting reopens the file, which drops open transactions and pragmas as a close does.
    closeAsync: async () => db.export(),
  };
}

export function rowsOf(db, source, params = []) {
  const [result] = db.exec(source, params);
  const toRow = (values) =>
    Object.fromEntries(result.columns.map((name, at) => [name, values[at]]));
  return result?.values.map(toRow) ?? [];
}

/** A device's database folder, with `build` as the app's bundled content. */
export function sqlJsFiles(SQL, build) {
  const disk = new Map();
  const files = {
    disk,
    /** Tests replace this to watch, delay or fail statements. */
    beforeStatement: () => {},
    put: (name, bytes) => disk.set(name, new SQL.Database(bytes && Uint8Array.from(bytes))),
    async open(name) {
      if (!disk.has(name)) files.put(name);
      return connect(disk.get(name), (source) => files.beforeStatement(source, name));
    },
    async remove(name) {
      if (!disk.delete(name)) throw new Error(`Database '${name}' not found`);
    },
    bundle({ bytes, manifest }) {
      files.bundledContent = { manifest, copyTo: async (name) => files.put(name, bytes) };
    },
    /** Runs SQL on the progress database, behind the app's back. */
    query: (source, params) => rowsOf(disk.get('progress.db'), source, params),
  };
  files.bundle(build);
  return files;
}
