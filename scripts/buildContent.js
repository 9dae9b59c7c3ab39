import { writeFileSync } from 'node:fs';
import { buildDatabase } from './content/buildDatabase.js';
import { readContent } from './content/readContent.js';
import { readRelease } from './content/release.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const { bytes, manifest } = await buildDatabase(readContent(), readRelease().contentVersion);
  writeFileSync('assets/content.db', bytes);
  writeFileSync('assets/content.json', `${JSON.stringify(manifest)}\n`);
});
