import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { expect, test } from './fixture.js';

/** Runs in the page: answers cards as fast as it can, and reports each result that it sees. */
function answerForever(round) {
  const setValue = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set;
  let count = 0;
  setInterval(() => {
    const field = document.querySelector('[aria-label="Your answer"]');
    const hasResult = document.querySelector('[role=alert]');
    if (hasResult) console.info(`shown ${field.value}`);
    if (!hasResult && field.value === '') {
      setValue.call(field, `answer ${round} ${(count += 1)}`);
      field.dispatchEvent(new Event('input', { bubbles: true }));
    } else {
      field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    }
  }, 2);
}

test('after a kill at any point, each answer whose result was shown is stored once', async ({
  app,
}) => {
  const shown = new Set();
  // Half of the kills fall around a Check, and the rest anywhere.
  const delays = fc.sample(fc.noBias(fc.nat(2000)), { seed: 6, numRuns: 12 });

  for (const [round, delay] of delays.entries()) {
    await app.open();
    await app.openVerb('essere');
    await app.tap('Practice now');
    await expect(app.field()).toBeVisible();
    app.page.on(
      'console',
      (message) => message.text().startsWith('shown ') && shown.add(message.text().slice(6)),
    );
    const devtools = await app.context.newCDPSession(app.page);
    await app.page.evaluate(answerForever, round);
    await app.page.waitForTimeout(round % 2 ? delay : delay % 25);

    const crashed = app.page.waitForEvent('crash');
    devtools.send('Page.crash').catch(() => {});
    await crashed;
    app.page = await app.context.newPage();
  }

  const query = await app.stored();
  const stored = query('SELECT typed FROM review_logs').map(({ typed }) => typed);
  expect(shown.size).toBeGreaterThan(5);
  expect(stored).toEqual(expect.arrayContaining([...shown]));
  expect(new Set(stored).size).toBe(stored.length);
  expect(query('SELECT sum(reviews) AS count FROM day_activity')).toEqual([
    { count: stored.length },
  ]);
  expect(query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test('a second tab says so, and works once the first is closed', async ({ app }) => {
  await app.open();
  const first = app.page;
  const second = await app.context.newPage();
  await second.goto(app.origin);
  await expect(second.getByText(/already open in another tab/)).toBeVisible();

  await first.bringToFront();
  await app.tap(/^Words,/, 'Essentials 1–100', 'Star ciao');
  await expect(app.button('Unstar ciao')).toBeVisible();
  await first.close();
  app.page = second;
  // The closed tab lets go of its files a moment later.
  await expect(async () => {
    if (await app.button('Try again').isVisible()) await app.tap('Try again');
    await expect(app.button('Starred')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await app.tap('Starred');
  await expect(app.button('Unstar ciao')).toBeVisible();
});

test('reloading again and again never locks the learner out', async ({ app }) => {
  await app.open();
  for (let count = 0; count < 10; count += 1) {
    await app.page.reload();
    await expect(app.button('Settings')).toBeVisible();
  }
});

const kept = () => readFileSync('tests/fixtures/progress-v1.db');

test('a format 1 database opens', async ({ app }) => {
  await app.seed(kept());
  await app.open();
  await expect(app.button('Verbs, 7 in study, 2 learned')).toBeVisible();
  await expect(app.figure('Best streak: 3')).toBeVisible();
});

for (const [name, bytes, message] of [
  ['junk', Buffer.alloc(8192, 'junk'), /damaged/],
  ['cut short', kept().subarray(0, 12_288), /damaged/],
  ['broken inside', kept().fill(7, 12_288), /damaged/],
  ['from a newer app', kept().fill(99, 63, 64), /newer version/],
]) {
  test(`a progress file that is ${name} gets a plain message and is left alone`, async ({
    app,
  }) => {
    await app.seed(bytes);
    await app.page.goto(app.origin);
    await expect(app.text(message)).toBeVisible();
    expect((await app.bytes()).equals(bytes)).toBe(true);
  });
}
