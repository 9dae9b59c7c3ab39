import { openContent } from './contentUpdate.js';
import { queued } from './database.js';
import { migrate } from './migrate.js';
import { loadSettings } from './settings.js';
import { StorageError } from './StorageError.js';

export const PROGRESS_FILE = 'progress.db';

/**
 * Opens the two databases, one after the other, since parallel first opens can fail.
 * `files` opens and removes database files, and carries the bundled content.
 */
export async function openStore(files) {
  let progress;
  try {
    progress = queued(await files.open(PROGRESS_FILE));
    await migrate(progress);
    const { contentVersion } = await loadSettings({ progress });
    return { progress, content: await openContent(files, progress, contentVersion) };
  } catch (error) {
    await progress?.close();
    throw StorageError.from(error, 'read');
  }
}
