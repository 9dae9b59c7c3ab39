import { openContent } from './contentUpdate.js';
import { queued } from './database.js';
import { migrate } from './migrate.js';
import { loadSettings } from './settings.js';
import { StorageError } from './StorageError.js';

const PROGRESS_FILE = 'progress.db';

function onFirstUse(open) {
  let opening;
  return {
    read: async (work) => (await (opening ??= open())).read(work),
    close: async () => (await opening)?.close(),
  };
}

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
    const { contentVersion } = settingsAtStart;
    const open = () => openContent(files, progress, contentVersion);
    // Home shows no content, so it waits only for an update, which can change its counts.
    const isUpdate = files.bundledContent.manifest.contentVersion > contentVersion;
    const content = isUpdate ? await open() : onFirstUse(open);
    return { progress, content, settingsAtStart };
  } catch (error) {
    await progress?.close();
    throw StorageError.from(error, 'read');
  }
}
