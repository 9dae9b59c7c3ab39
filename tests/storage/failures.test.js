import { removeCards, resetProgress } from '../../src/storage/cards.js';
import { queued } from '../../src/storage/database.js';
import { migrate } from '../../src/storage/migrate.js';
import { MIGRATIONS } from '../../src/storage/migrations.js';
import { openStore } from '../../src/storage/openStore.js';
import { startQueue } from '../../src/storage/queues.js';
import { saveSetting } from '../../src/storage/settings.js';
import { setStarred } from '../../src/storage/stars.js';
import { contentBuilds } from '../support/contentBuilds.js';
import { dump, freshDevice, freshFiles } from '../support/device.js';
import { addItems, addTense, cardsOf, grade, NOW } from '../support/study.js';

let builds;
beforeAll(async () => (builds = await contentBuilds()));

async function learner() {
  const device = await freshDevice(builds[0]);
  await addItems(device.store, 'word', [1, 2, 3]);
  await grade(device.store, 2, 4);
  await setStarred(device.store, 'word', 2, true);
  return device;
}

const newInstall = async () => ({ files: await freshFiles(builds[0]) });

function update({ files }) {
  files.bundle(builds[1]);
  return openStore(files);
}

const NEXT_FORMAT = [
  ...MIGRATIONS,
  'ALTER TABLE cards ADD COLUMN note TEXT',
  "UPDATE cards SET note = 'x'",
];

const WRITES = [
  ['an answer', learner, ({ store }) => grade(store, 1, 4)],
  ["a day's first answer", learner, ({ store }) => grade(store, 2, 1, '2027-01-07T10:00')],
  ['adding', learner, ({ store }) => addTense(store, 'fare', 'presente')],
  ['starting a practice', learner, ({ store }) => startQueue(store, { verbId: 1 }, NOW)],
  ['removing', learner, ({ store }) => removeCards(store, cardsOf('word', [1, 2]))],
  ['starring', learner, ({ store }) => setStarred(store, 'verb', 1, true)],
  ['unstarring', learner, ({ store }) => setStarred(store, 'word', 2, false)],
  ['a setting', learner, ({ store }) => saveSetting(store, 'newPerDay', 3)],
  ['a reset', learner, ({ store }) => resetProgress(store, 'all')],
  ['a content update', learner, update],
  ['a migration', learner, ({ store }) => migrate(store.progress, NEXT_FORMAT)],
  [
    'the first migration',
    newInstall,
    async ({ files }) => migrate(queued(await files.open('progress.db'))),
  ],
];

function stateOf({ files }) {
  if (!files.disk.has('progress.db') || files.query('SELECT * FROM sqlite_schema').length === 0)
    return 'empty';
  return [dump(files), files.query('PRAGMA user_version')];
}

/** Calls `onStatement` with the number of each statement from BEGIN to COMMIT. */
function watchWrites(files, onStatement) {
  let count = 0;
  let isWriting = false;
  files.beforeStatement = (source, name) => {
    if (name !== 'progress.db' || !(isWriting || source.startsWith('BEGIN'))) return;
    isWriting = source !== 'COMMIT' && source !== 'ROLLBACK';
    if (source !== 'ROLLBACK') onStatement((count += 1));
  };
}

test.each(WRITES)(
  '%s, failed at any statement, changes nothing and can be retried',
  async (_, setUp, write) => {
    const control = await setUp();
    const before = stateOf(control);
    let statements = 0;
    watchWrites(control.files, (count) => (statements = count));
    await write(control);
    expect(statements).toBeGreaterThanOrEqual(3);
    expect(stateOf(control)).not.toEqual(before);

    for (let failAt = 1; failAt <= statements; failAt += 1) {
      const device = await setUp();
      watchWrites(device.files, (count) => {
        if (count === failAt) throw new Error('disk I/O error');
      });
      await expect(write(device)).rejects.toThrow("Couldn't save progress. Try again.");
      expect(stateOf(device)).toEqual(before);
      await write(device);
      expect(stateOf(device)).toEqual(stateOf(control));
    }
  },
);

test('a failed write takes no overlapping write with it', async () => {
  const { files, store } = await learner();
  files.beforeStatement = async (source) => {
    await new Promise(setImmediate);
    if (source.includes('INSERT INTO review_logs')) throw new Error('disk I/O error');
  };
  const results = await Promise.allSettled([
    grade(store, 1, 4),
    setStarred(store, 'word', 3, true),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(dump(files)).toMatchObject({
    cards: [{ state: 'new' }, {}, {}],
    stars: [{}, { itemId: 3 }],
  });
});
