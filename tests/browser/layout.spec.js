import { PHONE, TABLET } from './chromium.js';
import { expect, test } from './fixture.js';
import { tour } from './tour.js';

const SMALL = { width: 320, height: 568 };
const SETUPS = {
  'phone-light': { viewport: PHONE, colorScheme: 'light' },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET, colorScheme: 'light' },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
  small: { viewport: SMALL },
  landscape: { viewport: { width: 667, height: 375 } },
  'double-text': { viewport: PHONE },
};

/** A phone scales every font size. A browser can only zoom, so this rewrites the styles. */
function doubleText() {
  const done = (window.doubled ??= new WeakSet());
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!rule.style?.fontSize.endsWith('px') || done.has(rule)) continue;
    done.add(rule);
    rule.style.fontSize = `${parseFloat(rule.style.fontSize) * 2}px`;
  }
}

/** Runs in the page: what is cut off, too small to tap, unnamed, or too faint to read. */
function findFaults() {
  const faults = [];
  const isShown = (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]');
  const all = (selector) => [...document.querySelectorAll(selector)].filter(isShown);
  const nameOf = (node) => node.getAttribute('aria-label') ?? node.textContent;

  for (const control of all('button, input, [role=radio], [role=switch]')) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`small: ${nameOf(control)}`);
    if (!nameOf(control)) faults.push(`unnamed: ${control.outerHTML}`);
  }

  const channels = (colour) => colour.match(/[\d.]+/g).map(Number);
  const linear = (value) => (value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4);
  const luminance = ([r, g, b]) =>
    0.05 + 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b);
  const backgroundOf = (node) => {
    const colour = channels(getComputedStyle(node).backgroundColor);
    return colour[3] === 0 ? backgroundOf(node.parentElement) : colour;
  };

  for (const text of all('[dir=auto]:not(input)')) {
    const box = text.getBoundingClientRect();
    const isOutside =
      (box.left < 0 || box.right > innerWidth + 1) && !text.closest('[role=radiogroup]');
    if (isOutside || text.scrollWidth > text.clientWidth + 1)
      faults.push(`clipped: ${text.textContent}`);
    const pair = [channels(getComputedStyle(text).color), backgroundOf(text)].map(luminance);
    if (Math.max(...pair) / Math.min(...pair) < 4.5) faults.push(`faint: ${text.textContent}`);
  }
  return faults;
}

for (const [name, browserOptions] of Object.entries(SETUPS)) {
  test.describe(name, () => {
    test.use({ browserOptions });

    test('every screen is whole, readable and tappable', async ({ app }) => {
      await tour(app, async (screen) => {
        if (name === 'double-text') await app.page.evaluate(doubleText);
        await app.page.screenshot({
          path: `test-results/screens/${name}/${screen}.png`,
          animations: 'disabled',
        });
        expect.soft(await app.page.evaluate(findFaults), screen).toEqual([]);
      });
    });
  });
}

test.describe('with the keyboard open on a small phone', () => {
  test.use({ browserOptions: { viewport: SMALL } });

  test('the field and Check stay in view', async ({ app }) => {
    await app.open();
    await app.openVerb('essere');
    await app.tap('Practice now');
    await app.field().fill('sono');
    await app.page.setViewportSize({ ...SMALL, height: SMALL.height - 260 });
    await expect(app.field()).toBeInViewport({ ratio: 1 });
    await expect(app.button('Check')).toBeInViewport({ ratio: 1 });
    await expect(app.text('presente · io')).toBeInViewport();
  });
});
