import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readContent } from '../../scripts/content/readContent.js';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'content-'));
  cpSync('content', folder, { recursive: true });
});
afterEach(() => rmSync(folder, { recursive: true }));

function rewrite(table, change) {
  const file = join(folder, `${table}.tsv`);
  writeFileSync(file, change(readFileSync(file, 'utf8').split('\n').slice(0, -1)));
}

test('tables saved by a spreadsheet read like clean ones', () => {
  const quoted = (line) =>
    line
      .split('\t')
      .map((cell) => `"${cell.replaceAll("'", '’')} "`)
      .join('\t');
  for (const table of ['verbs', 'themes', 'phrases', 'words']) {
    rewrite(table, (lines) => `\ufeff${lines.map(quoted).join('\t\r\n\t\t\r\n')}\r\n\r\n`);
  }
  expect(readContent(folder)).toEqual(readContent());
});

test('a capitalised choice reads like a plain one', () => {
  rewrite('verbs', (lines) => lines.join('\n').replaceAll('\tavere/essere', '\tAvere/essere'));
  expect(readContent(folder)).toEqual(readContent());
});

test.each([
  ['verbs', '1\tzappare\tto hoe\tparlare\tavere', 'duplicate id "1"'],
  ['verbs', '9000\tessere\tto exist, be\tessere\tessere', 'duplicate infinitive "essere"'],
  ['verbs', '9000\tzappare\t\tparlare\tavere', 'english is empty'],
  [
    'verbs',
    '9000\tzappare\tto hoe\tzappo\tavere',
    'Cannot conjugate "zappare": there is no model "zappo"',
  ],
  ['verbs', '9000\tzappare\tto hoe\tparlare\tboth', 'auxiliary is "both", but must be one of'],
  ['verbs', '9.5\tzappare\tto hoe\tparlare\tavere', 'id is "9.5", but must be a whole number'],
  ['phrases', '9000\t1\tCIAO\tHello there', 'duplicate italian'],
  ['phrases', '9000\t99\tEhilà!\tHey!', 'there is no theme 99'],
  ['phrases', '9000\t1\tEhila\u0300!\tHey!', 'the text is not in Unicode NFC form'],
  ['phrases', '9000\t1\tChe barba nera!\tHow dull!\t\tyes', 'an idiom needs a literal gloss'],
  ['phrases', '9000\t1\tSono stanco/a.\tI am tired.', 'italian is read aloud'],
  ['phrases', '9000\t1\t"Ehi" disse.\tHey', 'Trailing quote'],
  ['phrases', '9000\t1\t"Ehi\nlà"\tHey', 'a cell holds a line break'],
  ['words', '9000\tzappa\tnoun\t\t\thoe', 'gender is ""'],
  ['words', '9000\tzoccolo\tnoun\til\tm\tclog', 'article is "il", but must be one of: lo'],
  ['words', '9000\tzappa\tnoun\tla\tf\thoe\tspade', 'a cell has no column'],
])('%s: %j stops the build with its line and cause', (table, row, cause) => {
  let line;
  rewrite(table, (lines) => {
    line = lines.length + 2;
    return [...lines, '', row].join('\n');
  });
  expect(() => readContent(folder)).toThrow(`${table}.tsv:${line}: ${cause}`);
});

test.each([
  ['too few verbs', 'verbs', (lines) => lines.slice(0, 965).join('\n'), '964 verbs; needs 965'],
  ['too few words', 'words', (lines) => lines.slice(0, 3801).join('\n'), '3800 words; needs 3801'],
  [
    'a thin theme',
    'themes',
    (lines) => [...lines, '25\tOpera'].join('\n'),
    '0 phrases in Opera; needs 30',
  ],
  [
    'commas',
    'themes',
    (lines) => lines.join('\n').replaceAll('\t', ','),
    'themes.tsv:1: the header needs these columns, tab-separated',
  ],
  ['Latin-1', 'themes', (lines) => Buffer.from(lines.join('\n'), 'latin1'), 'save it as UTF-8'],
])('%s stops the build', (_, table, change, cause) => {
  rewrite(table, change);
  expect(() => readContent(folder)).toThrow(cause);
});
