import { PALETTES } from '../src/theme/palettes.js';

const SURFACES = ['page', 'paper', 'peach', 'row', 'tile', 'bandA', 'bandB', 'bandC'];

// Foreground, the backgrounds that it may stand on, and the contrast that WCAG AA asks for.
const PAIRS = [
  ['ink', [...SURFACES, 'stage', 'counter', 'right', 'nearly', 'wrong'], 4.5],
  ['heading', [...SURFACES, 'stage', 'chip'], 4.5],
  ['muted', [...SURFACES, 'stage'], 4.5],
  ['accent', [...SURFACES, 'chip'], 4.5],
  ['green', [...SURFACES, 'chip'], 4.5],
  ['blue', [...SURFACES, 'stage'], 4.5],
  ['onFill', ['bar', 'navy', 'teal', 'rust'], 4.5],
  ['onAction', ['action'], 4.5],
  ['diff', ['wrong', 'nearly', 'paper'], 4.5],
  ['heading', ['right', 'nearly', 'wrong'], 3],
  ['outline', [...SURFACES, 'stage', 'track'], 3],
  ['action', [...SURFACES, 'stage', 'track'], 3],
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(PALETTES))('%s', (_, colors) => {
  test.each(PAIRS)('%s stands out on %j', (foreground, backgrounds, least) => {
    for (const background of backgrounds) {
      const pair = [foreground, background].map((name) => luminance(colors[name]) + 0.05);
      expect(Math.max(...pair) / Math.min(...pair)).toBeGreaterThanOrEqual(least);
    }
  });
});
