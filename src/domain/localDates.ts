import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDateTime, LocalDate } from './types';

export function getLocalDate(instant: IsoDateTime | Date): LocalDate {
    return formatISO(instant, { representation: 'date' });
}

/** Adds calendar days, which last 23 or 25 hours across a daylight-saving change. */
export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
    return getLocalDate(addDays(parseISO(date), dayCount));
}

export function getDayStart(date: LocalDate): IsoDateTime {
    return parseISO(date).toISOString();
}

/** `pattern` is a date-fns format string. The default gives "Thu, May 13". */
export function formatLocalDate(date: LocalDate, pattern = 'EEE, MMM d'): string {
    return format(parseISO(date), pattern);
}

/** Formats a past `date` as "today", "yesterday", "on Sat" within the week, or else "on May 8". */
export function describePastDate(date: LocalDate, today: LocalDate): string {
    if (date === today) return 'today';
    if (date === addLocalDays(today, -1)) return 'yesterday';
    if (date > addLocalDays(today, -7)) return `on ${formatLocalDate(date, 'EEE')}`;
    return `on ${formatLocalDate(date, date > addLocalDays(today, -365) ? 'MMM d' : 'MMM d, yyyy')}`;
}

/** Returns the seven days that end with `today`, oldest first. */
export function listLastSevenDays(today: LocalDate): LocalDate[] {
    return Array.from({ length: 7 }, (_value, index) => addLocalDays(today, index - 6));
}
