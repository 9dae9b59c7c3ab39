import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import sirv from 'sirv';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1024, height: 768 };

const QUIET = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).map((folder) => join(folder, 'chromium'));
  const found = process.env.CHROMIUM ?? onPath.find((path) => existsSync(path));
  if (!found) throw new Error('Install chromium, or set CHROMIUM to the path of a Chrome binary');
  return found;
}

/** Serves a folder as a plain static server does. /blank is a page without the app. */
export async function serve(folder) {
  const files = sirv(folder, { etag: true });
  const server = createServer((request, response) =>
    request.url === '/blank'
      ? response.setHeader('content-type', 'text/html').end()
      : files(request, response),
  );
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { origin: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}

/** A browser profile that outlives restarts, as a learner's does. */
export function newProfile() {
  const folder = mkdtempSync(join(tmpdir(), 'italian-profile-'));
  return {
    launch: (options) =>
      chromium.launchPersistentContext(folder, {
        executablePath: findChromium(),
        args: QUIET,
        viewport: PHONE,
        ...options,
      }),
    remove: () => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }),
  };
}
