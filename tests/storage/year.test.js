import * as fc from 'fast-check';
import { DRILLED_TENSES } from '../../src/conjugation/tenses.js';
import { saveAnswer } from '../../src/storage/answers.js';
import { resetProgress } from '../../src/storage/cards.js';
import { loadHome, loadMastery } from '../../src/storage/figures.js';
import { startQueue } from '../../src/storage/queues.js';
import { saveSetting } from '../../src/storage/settings.js';
import { KINDS } from '../../src/study/cards.js';
import { afterGrade, currentCard, isRetry, startSession } from '../../src/study/session.js';
import { freshDevice, restart } from '../support/device.js';
import { daysAfter, exactSm2 } from '../support/exactSm2.js';
import { addItems, addTense, range } from '../support/study.js';
import { VERBS } from '../support/verbs.js';

const ZONES = ['Europe/Rome', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Australia/Lord_Howe'];
const isDue = (today) => (card) => card.state !== 'new' && card.due <= today;

function recount(cards, today) {
  const count = (test) => cards.filter(test).length;
  return {
    cards: cards.length,
    studied: count(({ state }) => state !== 'new'),
    learned: count(({ state }) => state === 'review'),
    mastered: count(({ interval }) => interval >= 21),
    due: count(isDue(today)),
  };
}

test.each([1, 2])(
  'a year with missed days, travel, a wrong clock and resets (seed %i)',
  async (seed) => {
    const dice = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 100_000 });
    const roll = (sides) => dice.pop() % sides;
    const pick = (list) => list[roll(list.length)];
    let { files, store } = await freshDevice();

    // The test's own record of each active day: how many new cards it brought.
    const introduced = new Map();
    let newPerDay = 10;
    let zone = ZONES[0];
    let now;
    const today = () => now.toLocaleDateString('sv', { timeZone: zone });
    const allCards = () => files.query('SELECT * FROM cards');
    const newToday = (cards) =>
      Math.min(
        cards.filter(({ state }) => state === 'new').length,
        Math.max(0, newPerDay - (introduced.get(today()) ?? 0)),
      );
    const runTo = (day) => (introduced.has(day) ? 1 + runTo(daysAfter(day, -1)) : 0);
    const lived = { answers: 0, journeys: 0 };

    async function review() {
      const cards = allCards();
      const queue = await startQueue(store, undefined, now);
      const due = cards.filter(isDue(today()));
      const head = queue.slice(0, due.length);
      expect(new Set(head.map(({ id }) => id))).toEqual(new Set(due.map(({ id }) => id)));
      expect(head.map((card) => card.due)).toEqual(due.map((card) => card.due).sort());
      expect(queue.length - due.length).toBe(newToday(cards));

      const byId = new Map(cards.map((card) => [card.id, card]));
      const stamina = roll(8) === 0 ? roll(20) : Infinity;
      for (let session = startSession(queue); currentCard(session) && session.turn < stamina;) {
        now = new Date(now.getTime() + 20_000);
        const before = byId.get(currentCard(session).id);
        const grade = pick([1, 3, 4, 4, 4, 5, 5, 5]);
        await saveAnswer(store, { cardId: before.id, grade, isRetry: isRetry(session) }, now);
        const [after] = files.query('SELECT * FROM cards WHERE id = ?', [before.id]);
        const expected = isRetry(session) ? null : exactSm2(before, grade);
        expect(after).toMatchObject(
          expected
            ? { ...expected, due: daysAfter(today(), expected.interval) }
            : { ...before, updatedAt: after.updatedAt },
        );
        introduced.set(today(), (introduced.get(today()) ?? 0) + (before.state === 'new' ? 1 : 0));
        byId.set(after.id, after);
        session = afterGrade(session, grade);
        lived.answers += 1;
      }
    }

    async function checkFigures() {
      const cards = allCards();
      expect(await loadHome(store, today())).toMatchObject({
        ...Object.fromEntries(
          KINDS.map((kind) => [
            kind,
            recount(
              cards.filter((card) => card.kind === kind),
              today(),
            ),
          ]),
        ),
        total: recount(cards, today()),
        newToday: newToday(cards),
        streak: runTo(today()) || runTo(daysAfter(today(), -1)),
        bestStreak: Math.max(0, ...[...introduced.keys()].map(runTo)),
      });
      const { tenses, days } = await loadMastery(store, today());
      expect(tenses).toMatchObject(
        DRILLED_TENSES.map(({ id }) =>
          recount(
            cards.filter(({ tense }) => tense === id),
            today(),
          ),
        ),
      );
      expect(days.filter(({ date, isActive }) => isActive !== introduced.has(date))).toEqual([]);
    }

    for (const day of range(0, 364)) {
      if (roll(25) === 0) [zone, lived.journeys] = [pick(ZONES), lived.journeys + 1];
      setTimeZone(zone);
      const clockError = roll(30) === 0 ? roll(9) - 4 : 0;
      now = new Date(
        `${daysAfter('2026-09-01', day + clockError)}T${pick(['00:30', '08:00', '19:00', '23:55'])}`,
      );

      if (roll(3) === 0)
        await addTense(store, pick(VERBS).infinitive, pick(DRILLED_TENSES).id, now);
      if (roll(12) === 0)
        await addItems(store, pick(['word', 'phrase']), range(day * 2 + 1, day * 2 + 40), now);
      if (roll(40) === 0) await saveSetting(store, 'newPerDay', (newPerDay = roll(21)));
      if (day % 120 === 119) {
        const choice = day === 119 ? 'all' : pick(KINDS);
        await resetProgress(store, choice);
        if (choice === 'all') introduced.clear();
      }
      if (roll(20) === 0) store = await restart(files, store);
      for (let visits = pick([0, 1, 1, 1, 1, 1, 2]); visits > 0; visits -= 1) await review();
      await checkFigures();
    }

    expect(lived.answers).toBeGreaterThan(3000);
    expect(lived.journeys).toBeGreaterThan(3);
    expect(files.query('PRAGMA foreign_key_check')).toEqual([]);
  },
);
