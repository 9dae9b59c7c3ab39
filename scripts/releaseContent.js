import { readContent } from './content/readContent.js';
import { nextRelease, readRelease, writeRelease } from './content/release.js';
import { runCommand } from './runCommand.js';

await runCommand(() => {
  const release = nextRelease(readContent(), readRelease());
  writeRelease(release);
  process.stdout.write(`contentVersion is ${release.contentVersion}\n`);
});
