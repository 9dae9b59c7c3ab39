import { DRILLED_TENSES } from '../conjugation/tenses.js';
import { KINDS } from '../study/cards.js';
import { addDays } from '../study/days.js';
import { masteredPercent } from '../study/mastery.js';
import { calendar, CALENDAR_DAYS, currentStreak } from '../study/streak.js';
import { loadLearnedIds } from './cards.js';
import { loadThemes } from './content.js';
import { readNewCardsLeft } from './queues.js';

const COUNTS = ['cards', 'studied', 'learned', 'mastered', 'due'];

/** Returns a function that sums the counts of the kinds and tenses that it is asked for. */
async function readCounts(sql, today) {
  const rows = await sql.all(
    `SELECT *, 0 AS due FROM card_totals
     UNION ALL
     SELECT kind, tense, 0, 0, 0, 0, count(*) FROM cards INDEXED BY cards_by_due
     WHERE state <> 'new' AND due <= ? GROUP BY kind, tense`,
    today,
  );
  return (isWanted) => {
    const wanted = rows.filter(isWanted);
    const sum = (name) => wanted.reduce((total, row) => total + row[name], 0);
    return Object.fromEntries(COUNTS.map((name) => [name, sum(name)]));
  };
}

const readDays = (sql, today, count) =>
  sql.all(
    'SELECT date, streak FROM day_activity WHERE date BETWEEN ? AND ?',
    addDays(today, 1 - count),
    today,
  );

export const loadHome = ({ progress }, today) =>
  progress.read(async (sql) => {
    const countsOf = await readCounts(sql, today);
    const total = countsOf(() => true);
    const { bestStreak, nextDue } = await sql.one(
      `SELECT (SELECT ifnull(max(streak), 0) FROM day_activity) AS bestStreak,
              (SELECT min(due) FROM cards WHERE state <> 'new' AND due > ?) AS nextDue`,
      today,
    );
    const hasNewTomorrow =
      total.cards > total.studied && (await readNewCardsLeft(sql, addDays(today, 1))) > 0;
    return {
      ...Object.fromEntries(KINDS.map((kind) => [kind, countsOf((row) => row.kind === kind)])),
      today,
      total,
      newToday: Math.min(total.cards - total.studied, await readNewCardsLeft(sql, today)),
      nextDue: hasNewTomorrow ? addDays(today, 1) : nextDue,
      streak: currentStreak(await readDays(sql, today, 2), today),
      bestStreak,
    };
  });

export const loadMastery = ({ progress }, today) =>
  progress.read(async (sql) => {
    const countsOf = await readCounts(sql, today);
    return {
      tenses: DRILLED_TENSES.map((tense) => {
        const counts = countsOf((row) => row.tense === tense.id);
        return { tense, ...counts, percent: masteredPercent(counts) };
      }),
      days: calendar(await readDays(sql, today, CALENDAR_DAYS), today),
    };
  });

/** The themes, each with how many phrases it has and how many of them are learned. */
export async function loadThemeFigures(store) {
  const [themes, learned] = await Promise.all([loadThemes(store), loadLearnedIds(store, 'phrase')]);
  return themes.map(({ phraseIds, ...theme }) => ({
    ...theme,
    count: phraseIds.length,
    learned: phraseIds.filter((id) => learned.has(id)).length,
  }));
}

export const isActiveDay = ({ progress }, today) =>
  progress.read(async (sql) => (await readDays(sql, today, 1)).length > 0);
