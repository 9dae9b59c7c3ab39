import { readdirSync, readFileSync } from 'node:fs';
import { loadHome } from '../../src/storage/figures.js';
import { queued } from '../../src/storage/database.js';
import { migrate } from '../../src/storage/migrate.js';
import { MIGRATIONS } from '../../src/storage/migrations.js';
import { openStore } from '../../src/storage/openStore.js';
import { setStarred } from '../../src/storage/stars.js';
import { dump, freshDevice, freshFiles } from '../support/device.js';
import { grade } from '../support/study.js';

const FORMATS = MIGRATIONS.map((_, at) => at + 1);
const kept = (format) => readFileSync(`tests/fixtures/progress-v${format}.db`);

async function filesWith(bytes) {
  const files = await freshFiles();
  files.put('progress.db', bytes);
  return files;
}

test('each format has a kept database', () => {
  expect(readdirSync('tests/fixtures').filter((name) => name.endsWith('.db'))).toHaveLength(
    FORMATS.length,
  );
});

test.each(FORMATS)('a format %i database opens whole, and study goes on', async (format) => {
  const files = await filesWith(kept(format));
  const before = dump(files);
  expect(Object.values(before).map(({ length }) => length)).not.toContain(0);

  const store = await openStore(files);
  const { contentVersion } = files.bundledContent.manifest;
  expect(dump(files)).toMatchObject({
    ...before,
    settings: [{ ...before.settings[0], contentVersion }],
  });
  await grade(store, 1, 5);
  expect(await loadHome(store, '2027-01-06')).toMatchObject({
    streak: 4,
    total: { cards: before.cards.length },
  });
});

test.each(FORMATS)('the migrations up to format %i are as they were released', async (format) => {
  const schemaOf = (files) => files.query('SELECT sql FROM sqlite_schema ORDER BY name');
  const files = await freshFiles();
  await migrate(queued(await files.open('progress.db')), MIGRATIONS.slice(0, format));
  expect(schemaOf(files)).toEqual(schemaOf(await filesWith(kept(format))));
});

const withFormat = (format) => {
  const bytes = kept(1);
  bytes.writeUInt32BE(format, 60);
  return bytes;
};

test.each([
  ['not a database', () => Buffer.alloc(8192, 'junk'), 'damaged'],
  ['truncated', () => kept(1).subarray(0, 10_000), 'damaged'],
  ['broken in its last page', () => kept(1).fill(7, kept(1).length - 4096), 'damaged'],
  ['without a format', () => withFormat(0), 'damaged'],
  ['from a newer app', () => withFormat(MIGRATIONS.length + 1), 'newer version'],
])(
  'a progress file that is %s gets a plain message and stays as it is',
  async (_, bytesOf, message) => {
    const files = await filesWith(bytesOf());
    const file = files.disk.get('progress.db');
    files.beforeStatement = jest.fn();
    await expect(openStore(files)).rejects.toThrow(message);
    expect(files.beforeStatement).not.toHaveBeenCalledWith('COMMIT', 'progress.db');
    expect(files.disk.get('progress.db')).toBe(file);
  },
);

test('once damage shows, nothing more is written', async () => {
  const { files, store } = await freshDevice();
  files.beforeStatement = () => Promise.reject(new Error('database disk image is malformed'));
  await expect(loadHome(store, '2027-01-06')).rejects.toThrow('damaged');
  files.beforeStatement = () => {};
  await expect(setStarred(store, 'word', 1, true)).rejects.toThrow('damaged');
  expect(dump(files).stars).toEqual([]);
});
