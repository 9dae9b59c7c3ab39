import initSqlJs from 'sql.js';
import { loadItem } from '../../src/storage/content.js';
import { fillFormCache } from '../../src/storage/formCache.js';
import { setStarred } from '../../src/storage/stars.js';
import { contentBuilds } from '../support/contentBuilds.js';
import { dump, freshDevice, restart } from '../support/device.js';
import { addItems, addTense, grade, range } from '../support/study.js';

let one, two, files, store;
beforeAll(async () => ([one, two] = await contentBuilds()));
beforeEach(async () => {
  ({ files, store } = await freshDevice(one));
  await addItems(store, 'word', [1, 2, 3]);
  await addItems(store, 'phrase', [2]);
  await addTense(store, 'durare', 'presente');
  for (const id of range(1, 10)) await grade(store, id, 4);
  for (const kind of ['word', 'phrase']) await setStarred(store, kind, 2, true);
});

const gloss = async () => (await loadItem(store, 'word', 1)).english;

async function altered({ bytes }, source) {
  const db = new (await initSqlJs()).Database(Uint8Array.from(bytes));
  db.exec(source);
  return db.export();
}

test('an update shows the new content, and drops only what it has no item or form for', async () => {
  await fillFormCache(store);
  const before = dump(files);
  files.bundle(two);
  store = await restart(files, store);

  const kept = [1, 3, 4, 7, 10];
  expect(await gloss()).toBe('hiya');
  expect(dump(files)).toMatchObject({
    cards: before.cards.filter(({ id }) => kept.includes(id)),
    review_logs: before.review_logs.filter(({ cardId }) => kept.includes(cardId)),
    stars: [{ kind: 'phrase' }],
    day_activity: before.day_activity,
    settings: [{ contentVersion: 2 }],
  });
  expect(files.query('SELECT * FROM conjugation_forms')).toEqual([]);
  expect([...files.disk.keys()].sort()).toEqual(['content-2.db', 'progress.db']);
});

test.each([
  ['truncated', () => two.bytes.slice(0, two.bytes.length / 2)],
  ['an empty file', () => new Uint8Array()],
  ['empty tables', () => altered(two, 'DELETE FROM words')],
  ['scrambled', () => Uint8Array.from(two.bytes).fill(7, 200_000, 220_000)],
  ['another build', () => one.bytes],
  ['interrupted', null],
])(
  'an update that is %s deletes nothing, and a whole one still goes through',
  async (_, bytesOf) => {
    const before = dump(files);
    files.bundle({ ...two, bytes: await bytesOf?.() });
    if (!bytesOf) {
      files.bundledContent.copyTo = async (name) => {
        files.put(name, two.bytes.slice(0, 8192));
        throw new Error('No space left');
      };
    }
    store = await restart(files, store);
    expect([dump(files), await gloss()]).toEqual([before, expect.stringContaining('hello')]);

    files.put('content-2.db', two.bytes.slice(0, 8192));
    files.bundle(two);
    store = await restart(files, store);
    expect(await gloss()).toBe('hiya');
  },
);

test('replacing a damaged copy leaves a whole form cache', async () => {
  const forms = () => files.query('SELECT count(*) FROM conjugation_forms');
  await fillFormCache(store);
  const before = forms();
  store = await restart(files, store);
  files.put('content-1.db');
  await fillFormCache(store);
  expect(forms()).toEqual(before);
});

test('older content is ignored', async () => {
  files.bundle(two);
  store = await restart(files, store);
  const before = dump(files);
  files.bundle(one);
  store = await restart(files, store);
  expect([dump(files), await gloss()]).toEqual([before, 'hiya']);
});

test('a damaged copy is replaced from the bundle, and with none whole the app says so', async () => {
  const before = dump(files);
  files.put('content-1.db', one.bytes.slice(0, 8192));
  store = await restart(files, store);
  expect([dump(files), await gloss()]).toEqual([before, expect.stringContaining('hello')]);

  files.put('content-1.db');
  files.bundle({ ...one, bytes: new Uint8Array() });
  store = await restart(files, store);
  await expect(gloss()).rejects.toThrow('Your progress is safe');
  expect(dump(files)).toEqual(before);
});
