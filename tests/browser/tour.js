import { expect } from './fixture.js';

/** Walks through every screen and state, and calls `stop(name)` on each. */
export async function tour(app, stop) {
  const { page } = app;
  const at = async (name, locator) => {
    await expect(locator.first()).toBeVisible();
    await stop(name);
  };
  const hasTwoPanes = page.viewportSize().width >= 700;

  await app.open();
  await at('home-empty', app.text(/^Nothing due yet/));
  await app.tap(/^Verbs,/);
  await at('verbs', app.button(/^essere /));
  await page.getByRole('searchbox').fill('vengo');
  await page.getByRole('radio', { name: 'passato remoto', exact: true }).click();
  await at('verbs-search', app.text('vengo: presente, io'));
  await app.tap(/^venire /, 'Add tense to study: venire, passato remoto');
  await at('verb-detail-tense', app.button('Remove from study: venire, passato remoto'));
  await app.tap('Star venire');
  await at('verb-detail', app.button('Unstar venire'));

  await app.tap('Practice now: passato remoto');
  await at('drill', app.field());
  await app.type('venii');
  await expect(app.button('Next')).toBeEnabled();
  await at('drill-wrong', app.text('Wrong'));
  await app.tap('Next');
  await app.type('venìsti');
  await at('drill-accent', app.text(/extra accent/));
  await app.tap('Quit');
  await at('dialog', app.button('Leave'));
  await app.tap('Leave', 'Back', 'Back', /^Phrases,/);

  await at('phrases', app.button(/^Idioms,/));
  await app.tap(/^Idioms,/, /^Star /);
  await at('theme', app.button(/^Unstar /));
  await page.getByText('idiom', { exact: true }).nth(2).click();
  await at('phrase-detail', app.text(/^Literally:/));
  if (!hasTwoPanes) await app.tap('Back');
  await app.tap('Back', 'Back', /^Words,/);

  await at('words', app.button('Essentials 101–200'));
  await app.tap('Essentials 101–200');
  await expect(app.button('Add band to study: Essentials 101–200')).toBeVisible();
  await app.tap(/^Star /);
  await page.getByRole('button', { expanded: false }).first().click();
  await at('band', app.button(/^Unstar /));
  if (!hasTwoPanes) await app.tap('Back');
  await app.tap('Back', 'Starred');

  await at('starred', app.button('Study starred'));
  await app.tap('Unstar venire');
  await expect(app.button('Unstar venire')).toBeHidden();
  await app.tap('Study starred', 'Show answer');
  await at('card', app.button('Good'));
  await app.tap('Good', 'Show answer', 'Easy');
  await at('summary', app.text('Review finished'));
  await app.tap('Home');
  await at('home', app.figure('Streak: 1'));
  await app.tap(/^Mastery,/);
  await at('mastery', app.text('Not started'));
  await app.text('Last 30 days').scrollIntoViewIfNeeded();
  await page.getByRole('img', { name: /: active$/ }).scrollIntoViewIfNeeded();
  await stop('mastery-calendar');
  await app.tap('Back', 'Settings');
  await at('settings', app.text('Speech rate'));
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await at('toast', app.text(/unavailable in a browser/));
}
