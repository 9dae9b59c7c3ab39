import { deleteDatabaseAsync, importDatabaseFromAssetAsync, openDatabaseAsync } from 'expo-sqlite';
import assetId from '../../assets/content.db';
import manifest from '../../assets/content.json';

export const databaseFiles = {
  open: (name) => openDatabaseAsync(name),
  remove: (name) => deleteDatabaseAsync(name),
  bundledContent: {
    manifest,
    // The call behind SQLiteProvider's assetSource. The file's name depends on the stored
    // contentVersion and a bad copy is retried, and a provider allows neither.
    copyTo: (name) => importDatabaseFromAssetAsync(name, { assetId, forceOverwrite: true }),
  },
};
