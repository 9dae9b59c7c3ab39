/** Opens the app and waits for the end of its background writes, so that its files are at rest. */
export async function finishFormCache(page, origin) {
  await page.goto(origin);
  await page.getByRole('button', { name: /^Verbs,/ }).click();
  await page.getByRole('searchbox').fill('zzz');
  await page.getByText(/^No verb matches/).waitFor({ timeout: 120_000 });
}

/**
 * Returns the bytes of the browser's progress database, after replacing them if given any.
 * expo-sqlite keeps each database in a randomly named file, after a header that holds its name.
 */
export async function progressBytes(page, origin, replacement) {
  await page.goto(`${origin}/blank`);
  const base64 = await page.evaluate(
    async (next) => {
      const HEADER = 4096;
      const folder = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('expo-sqlite');
      for await (const handle of folder.values()) {
        const header = await (await handle.getFile()).slice(0, HEADER).arrayBuffer();
        if (!new TextDecoder().decode(header).includes('progress.db\0')) continue;
        if (next !== undefined) {
          // The app's worker lets go of its files a moment after the page is left.
          let writer;
          for (let tries = 0; !writer && tries < 100; tries += 1) {
            writer = await handle
              .createWritable()
              .catch(() => new Promise((wake) => setTimeout(wake, 50)));
          }
          await writer.write(new Blob([header, Uint8Array.fromBase64(next)]));
          await writer.close();
          return next;
        }
        return new Uint8Array(
          await (await handle.getFile()).slice(HEADER).arrayBuffer(),
        ).toBase64();
      }
      throw new Error('There is no progress database');
    },
    replacement && Buffer.from(replacement).toString('base64'),
  );
  return Buffer.from(base64, 'base64');
}

/** Installs the app, then gives it `bytes` as its progress database. */
export async function seedProgress(page, origin, bytes) {
  await finishFormCache(page, origin);
  await progressBytes(page, origin, bytes);
}
