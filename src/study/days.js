import { addDays as addDateDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A day is a local date, written YYYY-MM-DD, so days compare and sort as text.

export const dayOf = (moment) => lightFormat(moment, 'yyyy-MM-dd');

/** The day's first moment. */
export const dateOf = (day) => parseISO(day);

export const addDays = (day, count) => dayOf(addDateDays(dateOf(day), count));

/** A number that is one higher each day. */
export const dayNumber = (day) => Date.parse(day) / 86_400_000;

export const millisecondsToMidnight = (now) => dateOf(addDays(dayOf(now), 1)) - now;
