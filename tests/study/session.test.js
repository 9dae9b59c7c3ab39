import * as fc from 'fast-check';
import { dailyQueue, practiceRound } from '../../src/study/queue.js';
import { afterGrade, currentCard, scoreOf, startSession } from '../../src/study/session.js';

const TODAY = '2027-01-06';
const cards = (kind, firstId, count, due = TODAY) =>
  Array.from({ length: count }, (_, at) => ({ id: firstId + at, kind, due }));
const ids = (list) => list.map(({ id }) => id);

test('due cards come oldest first, mixed within a day, and before new ones', () => {
  const due = [...cards('verb', 1, 12), ...cards('word', 50, 1, '2026-12-01')];
  const queue = ids(dailyQueue({ due, unseen: cards('word', 100, 5), newLeft: 2 }, TODAY));
  expect([queue[0], ...queue.slice(13)]).toEqual([50, 100, 101]);
  expect(queue.slice(1, 13)).not.toEqual(ids(due.slice(0, 12)));
  expect(queue.slice(1, 13).sort((a, b) => a - b)).toEqual(ids(due.slice(0, 12)));
});

test('new cards take turns by kind, and a limit of one starves no kind', () => {
  const unseen = [...cards('verb', 1, 5), ...cards('phrase', 10, 1), ...cards('word', 20, 5)];
  const take = (newLeft, day) => dailyQueue({ due: [], unseen, newLeft }, day);
  expect(new Set(ids(take(3, TODAY)))).toEqual(new Set([1, 10, 20]));
  expect(new Set(ids(take(7, TODAY)))).toEqual(new Set([1, 2, 3, 10, 20, 21, 22]));
  const days = [TODAY, '2027-01-07', '2027-01-08'];
  expect(days.map((day) => take(1, day)[0].kind).sort()).toEqual(['phrase', 'verb', 'word']);
});

test('a practice round is due, then new, then early cards, up to 20', () => {
  const round = practiceRound(
    { due: cards('verb', 1, 1), unseen: cards('verb', 10, 2), early: cards('verb', 20, 30) },
    TODAY,
  );
  expect([round.length, ...ids(round.slice(0, 4))]).toEqual([20, 1, 10, 11, 20]);
});

test('a failed card returns until passed, the score counts first attempts, and progress never falls', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1 }), (failures) => {
      let session = startSession(cards('word', 0, failures.length));
      const seen = [];
      for (let card; (card = currentCard(session));) {
        const hasFailures = seen.filter((id) => id === card.id).length < failures[card.id];
        const next = afterGrade(session, hasFailures ? 1 : 3);
        expect(scoreOf(next).progressPercent).toBeGreaterThanOrEqual(
          scoreOf(session).progressPercent,
        );
        seen.push(card.id);
        session = next;
      }
      expect(seen.slice(0, failures.length)).toEqual(failures.map((_, id) => id));
      expect(seen).toHaveLength(failures.reduce((sum, count) => sum + count + 1, 0));
      expect(scoreOf(session)).toMatchObject({
        reviewed: failures.length,
        right: failures.filter((count) => count === 0).length,
        remaining: 0,
        progressPercent: 100,
      });
    }),
    { seed: 21 },
  );
});
