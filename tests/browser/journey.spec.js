import { expect, test } from './fixture.js';

test('from a fresh install to a streak that survives a restart', async ({ app }) => {
  await app.open();
  await expect(app.text('Nothing due yet. Start with Verbs, Phrases or Words.')).toBeVisible();
  await expect(app.button('Review, 0 due, 0 new')).toBeVisible();
  await expect(app.figure('Streak: 0')).toBeVisible();

  await app.openVerb('essere');
  await expect(app.figure('passato remoto').getByText(/^f/)).toHaveText([
    'fui',
    'fosti',
    'fu',
    'fummo',
    'foste',
    'furono',
  ]);
  await app.tap(
    'Add tense to study: essere, futuro semplice',
    'Back',
    'Back',
    'Review, 0 due, 6 new',
  );

  await app.asked('io');
  await app.page.keyboard.type('sar');
  await app.tap('Insert ò');
  await app.page.keyboard.press('Enter');

  await app.asked('tu');
  await app.type('eri');
  await expect(app.text('eri is the imperfetto, tu.')).toBeVisible();
  await app.tap('Next');

  await app.asked('lui/lei');
  await expect(app.field()).toBeFocused();
  await app.field().fill('sara');
  await app.tap('Check');
  await expect(app.text('Correct, but missing accent')).toBeVisible();
  await expect(app.text('sarà')).toBeVisible();
  await app.tap('Next');

  for (const [pronoun, form] of [
    ['noi', 'saremo'],
    ['voi', 'sarete'],
    ['loro', 'saranno'],
    ['tu', 'sarai'],
  ]) {
    await app.asked(pronoun);
    await app.type(form);
  }
  await expect(app.text('6 cards reviewed')).toBeVisible();
  await expect(app.text('83% correct')).toBeVisible();
  await app.tap('Home');
  await expect(app.figure('Streak: 1')).toBeVisible();

  await app.restart();
  await expect(app.figure('Streak: 1')).toBeVisible();
  const query = await app.stored();
  const logs = query('SELECT grade, typed FROM review_logs ORDER BY id');
  expect(logs.map(({ grade }) => grade)).toEqual([5, 1, 4, 5, 5, 5, 5]);
  expect(logs[2].typed).toBe('sara');
  expect(query('SELECT reps, interval, ef FROM cards WHERE person = 1')).toEqual([
    { reps: 0, interval: 1, ef: 1.96 },
  ]);
});

test('one review mixes verbs, phrases and words, and they fall due the next day', async ({
  app,
}) => {
  await app.context.clock.setFixedTime('2027-01-06T09:00');
  await app.open();
  await app.openVerb('andare');
  await app.tap('Add tense to study: andare, gerundio', 'Back', 'Back');
  await app.tap(/^Phrases,/, /^Idioms,/, /^Add theme to study/, 'Back', 'Back');
  await app.tap(/^Words,/, 'Essentials 1–100', /^Add band to study/, 'Back', 'Back');
  await app.tap('Review, 0 due, 10 new');

  for (let left = 10; left > 0; left -= 1) {
    await expect(app.text(`${left} left`)).toBeVisible();
    await expect(app.button('Check').or(app.button('Show answer'))).toBeVisible();
    if (await app.field().isVisible()) await app.type('andando');
    else await app.tap('Show answer', 'Good');
  }
  await expect(app.text('10 cards reviewed')).toBeVisible();

  await app.context.clock.setFixedTime('2027-01-07T09:00');
  await app.tap('Home');
  await expect(app.button('Review, 10 due, 10 new')).toBeVisible();
  await expect(app.figure('Verbs due: 1')).toBeVisible();
  await expect(app.figure(/^Phrases due: [45]$/)).toBeVisible();
});

test('a new search starts at the top of the list', async ({ app }) => {
  await app.open();
  await app.tap(/^Verbs,/);
  await app.button(/^essere /).hover();
  await app.page.mouse.wheel(0, 600);
  await expect(app.button(/^essere /)).not.toBeInViewport();
  await app.page.getByRole('searchbox').fill('to');
  await expect(app.button(/^tornare /)).toBeInViewport();
});

test('an accent key types at the caret', async ({ app }) => {
  await app.open();
  await app.openVerb('essere');
  await app.tap('Practice now');
  await app.field().pressSequentially('si stata');
  for (let steps = 0; steps < 5; steps += 1) await app.page.keyboard.press('ArrowLeft');
  await app.tap('Insert è');
  await app.page.keyboard.type(' ');
  await expect(app.field()).toHaveValue('si è stata');
});

test('dark stays after a restart, with no light frame on the way', async ({ app }) => {
  await app.open();
  await app.tap('Settings');
  const dark = app.page.getByRole('radio', { name: 'Dark' });
  await dark.click();
  await expect(dark).toBeChecked();

  await app.context.close();
  await app.launch();
  await app.page.addInitScript(() => {
    window.backgrounds = new Set();
    (function sample() {
      for (const node of document.querySelectorAll('html, body, div')) {
        if (node.clientHeight > 400) window.backgrounds.add(getComputedStyle(node).backgroundColor);
      }
      requestAnimationFrame(sample);
    })();
  });
  await app.open();
  await app.page.evaluate(() => new Promise(requestAnimationFrame));
  const backgrounds = await app.page.evaluate(() => [...window.backgrounds]);
  expect(backgrounds).toContain('rgb(15, 24, 38)');
  expect(backgrounds.filter((colour) => Number(colour.match(/\d+/)) > 100)).toEqual([]);
});
