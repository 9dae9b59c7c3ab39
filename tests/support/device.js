import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { openStore } from '../../src/storage/openStore.js';
import { sqlJsFiles } from './sqlJsFiles.js';

const bundledBuild = () => ({
  bytes: readFileSync('assets/content.db'),
  manifest: JSON.parse(readFileSync('assets/content.json', 'utf8')),
});

/** The files of a fresh install. */
export const freshFiles = async (build = bundledBuild()) => sqlJsFiles(await initSqlJs(), build);

/** A fresh install, opened. */
export async function freshDevice(build) {
  const files = await freshFiles(build);
  return { files, store: await openStore(files) };
}

const LEARNER_TABLES = ['settings', 'cards', 'review_logs', 'day_activity', 'stars', 'card_totals'];

/** All that a learner has stored. */
export const dump = (files) =>
  Object.fromEntries(LEARNER_TABLES.map((table) => [table, files.query(`SELECT * FROM ${table}`)]));

/** Closes the app, if it is open, and opens it again. */
export async function restart(files, store) {
  await store?.progress.close();
  await store?.content.close();
  return openStore(files);
}
