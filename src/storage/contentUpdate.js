import { acceptedForms } from '../conjugation/conjugate.js';
import { loadVerbs } from './content.js';
import { assertIntact, queued } from './database.js';
import { StorageError } from './StorageError.js';

// Each version has its own file, so the old one stays whole until the new one is adopted.
const fileOf = (contentVersion) => `content-${contentVersion}.db`;

/** Opens a content file, and throws unless it is whole and has the expected manifest values. */
async function openChecked(files, expected) {
  const content = queued(await files.open(fileOf(expected.contentVersion)));
  try {
    await content.read(async (sql) => {
      await sql.exec('PRAGMA query_only = ON');
      await assertIntact(sql);
      const manifest = await sql.one(
        `SELECT * FROM manifest WHERE rowCount > 0 AND rowCount =
           (SELECT count(*) FROM verbs) + (SELECT count(*) FROM themes) +
           (SELECT count(*) FROM phrases) + (SELECT count(*) FROM words)`,
      );
      if (Object.keys(expected).some((key) => manifest?.[key] !== expected[key])) {
        throw new Error('The content does not match its manifest');
      }
    });
    return content;
  } catch (error) {
    await content.close();
    throw error;
  }
}

async function itemsById(content) {
  const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
  return {
    verb: byId(await loadVerbs({ content })),
    phrase: byId(await content.read((sql) => sql.all('SELECT id FROM phrases'))),
    word: byId(await content.read((sql) => sql.all('SELECT id FROM words'))),
  };
}

/** Drops what the new content has no item or form for, and records its version. */
const adopt = (progress, content, contentVersion) =>
  progress.write(async (sql) => {
    await assertIntact(sql);
    const cards = await sql.all('SELECT id, kind, itemId, tense, person FROM cards');
    const stars = await sql.all('SELECT id, kind, itemId FROM stars');
    // A first start has nothing to match, and should not wait for the items.
    if (cards.length + stars.length > 0) {
      const items = await itemsById(content);
      const isOrphan = ({ kind, itemId, tense, person }) => {
        const item = items[kind].get(itemId);
        return !item || (tense && acceptedForms(item, tense, person).length === 0);
      };
      const orphans = (rows) => JSON.stringify(rows.filter(isOrphan).map(({ id }) => id));
      await sql.run(
        'DELETE FROM cards WHERE id IN (SELECT value FROM json_each(?))',
        orphans(cards),
      );
      await sql.run(
        'DELETE FROM stars WHERE id IN (SELECT value FROM json_each(?))',
        orphans(stars),
      );
    }
    await sql.run('DELETE FROM conjugation_forms');
    await sql.run('UPDATE settings SET contentVersion = ?', contentVersion);
  });

// A file that is missing or already gone needs no removing.
const discard = (files, contentVersion) => files.remove(fileOf(contentVersion)).catch(() => {});

async function copyBundled(files) {
  const { manifest, copyTo } = files.bundledContent;
  // A copy is not atomic, so an interrupted one may lie there.
  await discard(files, manifest.contentVersion);
  await copyTo(fileOf(manifest.contentVersion));
  return openChecked(files, manifest);
}

/** Opens the content to study: the bundled one if it is whole and not older, else the stored. */
export async function openContent(files, progress, storedVersion) {
  const { manifest } = files.bundledContent;
  let cause;
  const attempt = (opening) =>
    opening.catch((error) => {
      cause = error;
    });

  if (manifest.contentVersion === storedVersion) {
    const content = await attempt(openChecked(files, manifest));
    if (content) return content;
  }

  if (manifest.contentVersion >= storedVersion) {
    const content = await attempt(copyBundled(files));
    if (content) {
      await adopt(progress, content, manifest.contentVersion).catch(async (error) => {
        await content.close();
        throw error;
      });
      if (manifest.contentVersion > storedVersion) await discard(files, storedVersion);
      return content;
    }
    await discard(files, manifest.contentVersion);
  }

  const hasOther = storedVersion > 0 && storedVersion !== manifest.contentVersion;
  const stored = hasOther && (await attempt(openChecked(files, { contentVersion: storedVersion })));
  if (!stored) throw new StorageError('content', cause);
  return stored;
}
