// Each colour is [light, dark]. tests/theme.test.js lists the pairs that may be used together.
const COLOURS = {
  page: ['#F0F0F0', '#0F1826'],
  stage: ['#AFC1D0', '#152236'],
  paper: ['#FFFDEF', '#22324A'],
  peach: ['#FFF0E4', '#382D2B'],
  row: ['#F2F4F8', '#1B293D'],
  tile: ['#D1E3F1', '#2A405E'],
  bandA: ['#EAF2FF', '#1C2D48'],
  bandB: ['#FDF3E7', '#332C22'],
  bandC: ['#E7F7F0', '#18332E'],
  ink: ['#152039', '#FFFDEF'],
  heading: ['#2D4769', '#C3D2EB'],
  muted: ['#3F4E66', '#AFC1D0'],
  accent: ['#AE3F26', '#FFA08C'],
  green: ['#466A2C', '#A9D68A'],
  blue: ['#003882', '#9CC2FF'],
  bar: ['#5275A5', '#2D4769'],
  navy: ['#2D4769', '#3A5A85'],
  teal: ['#367088', '#2F657B'],
  rust: ['#BD462A', '#A63D24'],
  onFill: ['#FFFFFF', '#FFFFFF'],
  action: ['#1C3F60', '#A9C4E8'],
  onAction: ['#FFFFFF', '#0F1826'],
  chip: ['#FFFFFF', '#0F1826'],
  counter: ['#83A3CD', '#152236'],
  right: ['#AFFFCA', '#17492F'],
  nearly: ['#FBDC6A', '#54430F'],
  wrong: ['#FFBCBC', '#5E2428'],
  diff: ['#8F1D14', '#FFBCBC'],
  outline: ['#4A6491', '#83A3CD'],
  track: ['#DDDDDD', '#0F1826'],
  progressLow: ['#FFBCBC', '#FFBCBC'],
  progressMiddle: ['#FBDC6A', '#FBDC6A'],
  progressHigh: ['#AFFFCA', '#AFFFCA'],
  backdrop: ['#0000008C', '#000000A6'],
};

const palette = (index) =>
  Object.fromEntries(Object.entries(COLOURS).map(([name, pair]) => [name, pair[index]]));

export const PALETTES = { light: palette(0), dark: palette(1) };
