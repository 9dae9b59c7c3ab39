import { expect, test as base } from '@playwright/test';
import initSqlJs from 'sql.js';
import { rowsOf } from '../support/sqlJsFiles.js';
import { newProfile, serve } from './chromium.js';
import { finishFormCache, progressBytes, seedProgress } from './progressFile.js';

/** The exported app in its own browser profile. Any other origin or page error fails the test. */
async function app({ browserOptions }, run) {
  const { origin, close } = await serve('dist/web');
  const profile = newProfile();
  const faults = [];

  const self = {
    origin,
    async launch() {
      self.context = await profile.launch(browserOptions);
      self.context.on('request', (request) => {
        if (new URL(request.url()).origin !== origin) faults.push(request.url());
      });
      self.context.on('weberror', (error) => faults.push(error.error().message));
      [self.page] = self.context.pages();
    },
    async open() {
      await self.page.goto(origin);
      await expect(self.button('Settings')).toBeVisible();
    },
    async restart() {
      await self.context.close();
      await self.launch();
      await self.open();
    },
    button: (name) => self.page.getByRole('button', { name, exact: true }),
    async tap(...names) {
      for (const name of names) await self.button(name).first().click();
    },
    text: (text) => self.page.getByText(text, { exact: true }).filter({ visible: true }),
    figure: (label) => self.page.getByRole('group', { name: label, exact: true }),
    field: () => self.page.getByRole('textbox', { name: 'Your answer' }),
    /** Waits for an unanswered drill card with this pronoun. */
    async asked(pronoun) {
      await expect(self.figure(new RegExp(` · ${pronoun}$`))).toBeVisible();
      await expect(self.button('Check')).toBeVisible();
    },
    async type(text) {
      await self.field().fill(text);
      await self.field().press('Enter');
    },
    async openVerb(infinitive) {
      await self.tap(/^Verbs,/);
      // The rows move when the results come, which is when avere leaves the list.
      await expect(self.button(/^avere /)).toBeVisible();
      await self.page.getByRole('searchbox').fill(infinitive);
      await expect(self.button(/^avere /)).toBeHidden();
      await self.tap(new RegExp(`^${infinitive} `));
    },
    bytes: () => progressBytes(self.page, origin),
    /** These two leave the app. */
    seed: (bytes) => seedProgress(self.page, origin, bytes),
    async stored() {
      await finishFormCache(self.page, origin);
      const db = new (await initSqlJs()).Database(await self.bytes());
      return (source) => rowsOf(db, source);
    },
  };

  await self.launch();
  await run(self);
  await self.context.close();
  close();
  profile.remove();
  expect(faults).toEqual([]);
}

export const test = base.extend({ browserOptions: [{}, { option: true }], app });
export { expect };
