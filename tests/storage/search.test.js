import { searchVerbs } from '../../src/catalog/verbSearch.js';
import { listCells } from '../../src/conjugation/conjugate.js';
import { loadVerbs } from '../../src/storage/content.js';
import { fillFormCache, findForms } from '../../src/storage/formCache.js';
import { freshDevice, restart } from '../support/device.js';
import { VERBS } from '../support/verbs.js';

let files;
let store;

// Every test runs on a cache whose first fill was cut short.
beforeAll(async () => {
  ({ files, store } = await freshDevice());
  let commits = 0;
  files.beforeStatement = (source) => {
    if (source === 'COMMIT' && (commits += 1) === 5) throw new Error('disk I/O error');
  };
  await fillFormCache(store).catch(() => {});
  store = await restart(files, store);
  await fillFormCache(store);
});

const search = async (query) =>
  searchVerbs(await loadVerbs(store), query, await findForms(store, query));

test('the cache holds each form once', () => {
  const count = VERBS.flatMap((verb) => listCells(verb)).flatMap(({ forms }) => forms).length;
  expect(files.query('SELECT count(*) AS count FROM conjugation_forms')).toEqual([{ count }]);
});

test("the app's verbs are the table's", async () => {
  expect(await loadVerbs(store)).toMatchObject(VERBS);
});

test.each([
  ['vado', 'andare'],
  ['  Io VADO ', 'andare'],
  ['sara', 'essere'],
  ['e’', 'essere'],
  ['siamo andate', 'andare'],
  ['che fossi', 'essere'],
  ['accorgo', 'accorgersi'],
  ['vattene', 'andarsene'],
  ['dare', 'dare'],
  ['mangi', 'mangiare'],
  ['to eat', 'mangiare'],
  ['eat', 'mangiare'],
  ['go', 'andare'],
])('%j finds %s first', async (query, infinitive) => {
  expect((await search(query))[0].verb.infinitive).toBe(infinitive);
});

test('a match names the form that was found', async () => {
  expect((await search('andato'))[0].cell).toMatchObject({
    tense: 'participio_passato',
    form: 'andato',
  });
});

test('%, _ and quotes are text, and an empty query lists every verb', async () => {
  for (const query of ['%', '_', 'a%e', '"', '.*', '?']) expect(await search(query)).toEqual([]);
  const quoted = VERBS.filter(({ english }) => english.includes("'"));
  expect(await search("'")).toHaveLength(quoted.length);
  expect(await search(' ')).toHaveLength(965);
});
