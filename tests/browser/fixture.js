import { expect, test as base } from '@playwright/test';
import initSqlJs from 'sql.js';
import { rowsOf } from '../support/sqlJsFiles.js';
import { newProfile, progressBytes, serve } from './chromium.js';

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
    /** The drill's prompt, as [infinitive, tense, pronoun]. */
    async prompt() {
      const label = await self.page.getByRole('group', { name: / · / }).getAttribute('aria-label');
      return label.split(' · ');
    },
    async type(text) {
      await self.field().fill(text);
      await self.field().press('Enter');
    },
    async openVerb(infinitive) {
      await self.tap(/^Verbs,/);
      await self.page.getByRole('searchbox').fill(infinitive);
      await self.tap(new RegExp(`^${infinitive} `));
    },
    /** These two leave the app, so that its files are at rest. */
    bytes: (replacement) => progressBytes(self.page, origin, replacement),
    async query(source) {
      const { Database } = await initSqlJs();
      return rowsOf(new Database(await self.bytes()), source);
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
