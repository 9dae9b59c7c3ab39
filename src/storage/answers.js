import { addDays, dayOf } from '../study/days.js';
import { scheduleAnswer } from '../study/sm2.js';
import { activateDay } from '../study/streak.js';

const countReview = (sql, today, introduced) =>
  sql.run(
    'UPDATE day_activity SET reviews = reviews + 1, introduced = introduced + ? WHERE date = ?',
    introduced,
    today,
  );

async function startDay(sql, today) {
  const days = await sql.all(
    'SELECT date, streak FROM day_activity WHERE date >= ?',
    addDays(today, -1),
  );
  await sql.run(
    `INSERT INTO day_activity (date, streak)
     SELECT value ->> 'date', value ->> 'streak' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET streak = excluded.streak`,
    JSON.stringify(activateDay(days, today)),
  );
}

/** Stores one answer in one transaction: the card, its log row and the day. */
export const saveAnswer = ({ progress }, answer, now) =>
  progress.write(async (sql) => {
    const { cardId, grade, typed = null, result = null } = answer;
    const today = dayOf(now);
    const at = now.toISOString();

    const before = await sql.one(
      'SELECT ef, reps, interval, due, state, lapsedOn FROM cards WHERE id = ?',
      cardId,
    );
    const { ef, reps, interval, due, state, lapsedOn } = scheduleAnswer(before, answer, today);
    await sql.run(
      `UPDATE cards SET ef = ?, reps = ?, interval = ?, due = ?, state = ?, lapsedOn = ?, updatedAt = ?
       WHERE id = ?`,
      ...[ef, reps, interval, due, state, lapsedOn, at, cardId],
    );
    await sql.run(
      'INSERT INTO review_logs (cardId, at, grade, typed, result) VALUES (?, ?, ?, ?, ?)',
      ...[cardId, at, grade, typed, result],
    );

    const introduced = Number(before.state === 'new');
    const isFirstOfDay = (await countReview(sql, today, introduced)) === 0;
    if (isFirstOfDay) {
      await startDay(sql, today);
      await countReview(sql, today, introduced);
    }
    return { isFirstOfDay };
  });
