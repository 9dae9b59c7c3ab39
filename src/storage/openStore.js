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
    const settingsAtStart = await loadSettings({ progress });
    const content = await openContent(files, progress, settingsAtStart.contentVersion);
    return { progress, content, settingsAtStart };
  } catch (error) {
    await progress?.close();
    throw StorageError.from(error, 'read');
  }
}
