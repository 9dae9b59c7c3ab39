import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { ICON_NAMES } from '../src/theme/icons.js';
import { runCommand } from './runCommand.js';

const MONTSERRAT = 'node_modules/@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf';
const VECTOR_ICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const LATIN_1 = Array.from({ length: 224 }, (_, index) => 32 + index);

async function writeSubset(name, source, text) {
  const font = await subsetFont(readFileSync(source), text, { targetFormat: 'sfnt' });
  writeFileSync(`assets/fonts/${name}.ttf`, font);
}

// Whole, the two fonts are larger than all the content.
await runCommand(async () => {
  const codes = JSON.parse(readFileSync(`${VECTOR_ICONS}/glyphmaps/Ionicons.json`, 'utf8'));
  const unknown = ICON_NAMES.find((name) => !codes[name]);
  if (unknown) throw new Error(`src/theme/icons.js: there is no Ionicon "${unknown}"`);
  const glyphs = Object.fromEntries(ICON_NAMES.map((name) => [name, codes[name]]));

  mkdirSync('assets/fonts', { recursive: true });
  writeFileSync('assets/fonts/icons.json', JSON.stringify(glyphs));
  await writeSubset(
    'icons',
    `${VECTOR_ICONS}/Fonts/Ionicons.ttf`,
    String.fromCodePoint(...Object.values(glyphs)),
  );
  await writeSubset('heading', MONTSERRAT, `${String.fromCodePoint(...LATIN_1)}–’…`);
});
