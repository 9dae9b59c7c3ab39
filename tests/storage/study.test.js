import { addCards, removeCards, resetProgress } from '../../src/storage/cards.js';
import { saveAnswer } from '../../src/storage/answers.js';
import { loadHome, loadMastery, loadThemeFigures } from '../../src/storage/figures.js';
import { startQueue } from '../../src/storage/queues.js';
import { loadSettings, saveSetting } from '../../src/storage/settings.js';
import { loadStarred, setStarred } from '../../src/storage/stars.js';
import { verbCards } from '../../src/study/cards.js';
import { outlook } from '../../src/study/outlook.js';
import { dump, freshDevice } from '../support/device.js';
import { addItems, addTense, cardsOf, grade, NOW, range } from '../support/study.js';
import { verb } from '../support/verbs.js';

const TODAY = '2027-01-06';
let files;
let store;
beforeEach(async () => {
  setTimeZone('Europe/Rome');
  ({ files, store } = await freshDevice());
});
const card = (id) => files.query('SELECT * FROM cards WHERE id = ?', [id])[0];
const streakOn = async (day) => (await loadHome(store, day)).streak;

describe('cards', () => {
  test('a tense gives a card for each form, and adding it twice changes nothing', async () => {
    for (const [infinitive, tense] of [
      ['fare', 'imperativo'],
      ['piovere', 'presente'],
      ['fare', 'gerundio'],
      ['potere', 'imperativo'],
      ['fare', 'infinito_presente'],
    ]) {
      await addTense(store, infinitive, tense);
    }
    await grade(store, 7, 5);
    const before = dump(files);
    await addTense(store, 'fare', 'gerundio');
    expect(dump(files)).toEqual(before);
    expect(before.cards.map(({ person }) => person)).toEqual([1, 2, 3, 4, 5, 2, null]);
  });

  test('removing takes only those cards, with their logs', async () => {
    await addTense(store, 'essere', 'gerundio');
    await addItems(store, 'word', [1, 2]);
    await addItems(store, 'phrase', [1]);
    for (const id of range(1, 4)) await grade(store, id, 4);
    await removeCards(store, [...cardsOf('word', [1]), ...verbCards(verb('essere'), 'gerundio')]);
    expect(dump(files)).toMatchObject({
      cards: [{ id: 3 }, { id: 4 }],
      review_logs: [{ cardId: 3 }, { cardId: 4 }],
    });
  });

  test('typed text is stored as it was typed', async () => {
    const typed = "'); DROP TABLE cards; -- è 😀 ?1";
    await addTense(store, 'essere', 'presente');
    await saveAnswer(store, { cardId: 1, grade: 1, typed, result: 'wrong' }, NOW);
    expect(dump(files).review_logs).toEqual([
      { id: 1, cardId: 1, at: NOW.toISOString(), grade: 1, typed, result: 'wrong' },
    ]);
  });

  test('20 right answers in a day give interval 1 and no mastery', async () => {
    await addTense(store, 'essere', 'gerundio');
    await Promise.all(range(1, 20).map(() => grade(store, 1, 5)));
    const { tenses } = await loadMastery(store, TODAY);
    expect([card(1).interval, tenses.find(({ tense }) => tense.id === 'gerundio').percent]).toEqual(
      [1, 0],
    );
    expect(dump(files).day_activity).toEqual([
      { date: TODAY, reviews: 20, introduced: 1, streak: 1 },
    ]);
  });

  test('mastery rounds down, and a theme counts its learned phrases', async () => {
    await addTense(store, 'essere', 'presente');
    await addItems(store, 'phrase', [1, 2]);
    files.query("UPDATE cards SET state = 'review', interval = 21 WHERE id IN (1, 7)");
    files.query("UPDATE cards SET state = 'review', interval = 20 WHERE id = 2");
    expect((await loadMastery(store, TODAY)).tenses[0]).toMatchObject({
      percent: 16,
      studied: 2,
      due: 2,
    });
    expect((await loadThemeFigures(store))[0]).toMatchObject({ name: 'Greetings', learned: 1 });
  });

  test('the tables refuse a card that makes no sense, and a log without a card', async () => {
    await expect(addCards(store, [{ kind: 'verb', itemId: 1 }], NOW)).rejects.toThrow(
      "Couldn't save",
    );
    expect(() =>
      files.query("INSERT INTO review_logs (cardId, at, grade) VALUES (9, '', 4)"),
    ).toThrow('FOREIGN KEY');
    await expect(store.content.write((sql) => sql.run('DELETE FROM words'))).rejects.toThrow();
  });
});

describe('days', () => {
  beforeEach(() => addItems(store, 'word', range(1, 30)));

  test.each([
    ['Europe/Rome', ['2027-03-27', '2027-03-28', '2027-03-29']],
    ['America/Los_Angeles', ['2026-10-31', '2026-11-01', '2026-11-02']],
    ['Pacific/Kiritimati', ['2026-12-31', '2027-01-01', '2027-01-02']],
    ['Australia/Lord_Howe', ['2027-04-03', '2027-04-04', '2027-04-05']],
  ])('a streak in %s runs from %j, early or late in the day', async (timeZone, days) => {
    setTimeZone(timeZone);
    const streaks = [];
    for (const [at, day] of days.entries()) {
      for (const time of ['00:10', '23:50']) {
        await grade(store, at + 1, 4, `${day}T${time}`);
        streaks.push(await streakOn(day));
      }
    }
    expect(streaks).toEqual([1, 1, 2, 2, 3, 3]);
  });

  test('a streak lasts through the next day, and the best one for good', async () => {
    for (const day of ['01', '02']) await grade(store, 1, 4, `2027-01-${day}T10:00`);
    expect(await streakOn('2027-01-03')).toBe(2);
    expect(await loadHome(store, '2027-01-04')).toMatchObject({ streak: 0, bestStreak: 2 });
  });

  test('days ahead of a clock set back are kept, count later, and join up', async () => {
    for (const day of ['04', '07', '08', '05']) await grade(store, 1, 4, `2027-01-${day}T10:00`);
    expect(await streakOn('2027-01-05')).toBe(2);
    await grade(store, 1, 4, '2027-01-06T10:00');
    expect([await streakOn('2027-01-06'), await streakOn('2027-01-08')]).toEqual([3, 5]);
  });

  test('on the night that the clocks go back, due dates and the limit hold', async () => {
    for (const id of range(1, 10)) await grade(store, id, 4, '2026-10-25T00:30');
    expect(card(1).due).toBe('2026-10-26');
    expect(await startQueue(store, undefined, new Date('2026-10-25T23:30'))).toEqual([]);
  });

  test('a review past midnight counts each answer on its own day', async () => {
    await grade(store, 1, 1, '2027-01-06T23:59');
    await grade(store, 2, 4, '2027-01-07T00:01');
    await saveAnswer(store, { cardId: 1, grade: 4, isRetry: true }, new Date('2027-01-07T00:02'));
    expect([card(1), card(2)]).toMatchObject([
      { due: '2027-01-07', reps: 0 },
      { due: '2027-01-08' },
    ]);
    expect(dump(files).day_activity).toMatchObject([{ reviews: 1 }, { reviews: 2, introduced: 1 }]);
  });
});

describe('queues', () => {
  test('practice opens past the daily limit, and its new cards count against it', async () => {
    await saveSetting(store, 'newPerDay', 4);
    await addItems(store, 'word', range(1, 9));
    const round = await startQueue(store, { verbId: verb('fare').id }, NOW);
    expect(round.map(({ tense }) => tense)).toEqual(Array(6).fill('presente'));
    for (const { id } of round.slice(0, 3)) await grade(store, id, 5);
    expect(await startQueue(store, undefined, NOW)).toHaveLength(1);
  });

  test('round after round goes through all the cards of a tense', async () => {
    for (const infinitive of ['fare', 'dare', 'dire', 'stare', 'bere'])
      await addTense(store, infinitive, 'imperfetto');
    for (const id of range(1, 30)) await grade(store, id, 5);
    const seen = new Set();
    for (const time of ['11:00', '12:00']) {
      const round = await startQueue(store, { tense: 'imperfetto' }, NOW);
      expect(round).toHaveLength(20);
      for (const { id } of round) await grade(store, id, 5, `${TODAY}T${time}`);
      round.forEach(({ id }) => seen.add(id));
    }
    expect(seen.size).toBe(30);
  });

  test('a star makes no card, and studying the starred makes only the missing ones', async () => {
    await addTense(store, 'essere', 'gerundio');
    await addItems(store, 'word', [9]);
    for (const [kind, id] of [
      ['verb', 1],
      ['verb', 2],
      ['phrase', 5],
      ['word', 7],
      ['word', 7],
    ])
      await setStarred(store, kind, id, true);
    expect(dump(files).cards).toHaveLength(2);
    const round = await startQueue(store, { starred: true }, NOW);
    expect(round.map(({ kind, itemId, tense }) => `${kind} ${itemId} ${tense}`).sort()).toEqual([
      'phrase 5 null',
      'verb 1 gerundio',
      ...Array(6).fill('verb 2 presente'),
      'word 7 null',
    ]);
  });

  test('a backlog of 5,000 starts without reading any content', async () => {
    await addItems(store, 'word', range(1, 3900));
    await addItems(store, 'phrase', range(1, 1100));
    files.query("UPDATE cards SET state = 'learning', interval = 1");
    const touched = new Set();
    files.beforeStatement = (_, name) => touched.add(name);
    expect(await startQueue(store, undefined, NOW)).toHaveLength(5000);
    expect([...touched]).toEqual(['progress.db']);
  });

  test('Home says what is ready, or when the next review falls', async () => {
    const says = async (day = TODAY) => outlook(await loadHome(store, day));
    await addItems(store, 'word', [1]);
    expect(await says()).toBe('1 card ready to review.');
    await saveSetting(store, 'newPerDay', 0);
    expect(await says()).toMatch('Raise the daily limit');
    await grade(store, 1, 4);
    expect(await says()).toBe('All done for today. Next review tomorrow.');
    await grade(store, 1, 4, '2027-01-07T10:00');
    expect(await says('2027-01-07')).toBe('All done for today. Next review in 6 days.');
  });
});

test('a reset takes one kind with its stars, "all" takes the days too, and settings stay', async () => {
  await saveSetting(store, 'theme', 'dark');
  for (const [at, kind] of ['phrase', 'word'].entries()) {
    await addItems(store, kind, [1]);
    await grade(store, at + 1, 4);
    await setStarred(store, kind, 1, true);
  }
  await resetProgress(store, 'phrase');
  expect(dump(files)).toMatchObject({
    cards: [{ kind: 'word' }],
    review_logs: [{ cardId: 2 }],
    day_activity: [{ reviews: 2 }],
  });
  expect(await loadStarred(store)).toMatchObject([{ kind: 'word', item: { italian: 'ciao' } }]);
  await resetProgress(store, 'all');
  expect(dump(files)).toMatchObject({
    cards: [],
    review_logs: [],
    day_activity: [],
    stars: [],
    settings: [{ theme: 'dark' }],
  });
});

test.each([
  ['newPerDay', 51],
  ['newPerDay', -1],
  ['newPerDay', 2.5],
  ['newPerDay', null],
  ['speechRate', 0.4],
  ['speechRate', 1.1],
  ['theme', 'sepia'],
  ['reminderTime', '24:00'],
  ['reminderTime', '7:30'],
  ['reminderOn', 2],
  ['contentVersion', 9],
])('%s cannot be set to %j', async (name, value) => {
  const before = await loadSettings(store);
  await expect(saveSetting(store, name, value)).rejects.toThrow(
    "Couldn't save progress. Try again.",
  );
  expect(await loadSettings(store)).toEqual(before);
});
