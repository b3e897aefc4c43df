import type {TFunction} from 'i18next';
import type {Language} from '../types/dependencies';
import {formatMonthDay, shiftDate} from './dates';

/** Returns "Today · 8 Jan", "Yesterday · 7 Jan", or `date` itself for any other day. */
export function describeDay(
  date: string,
  today: string,
  language: Language,
  t: TFunction,
): string {
  if (date !== today && date !== shiftDate(today, -1)) {
    return date;
  }
  const dayName = t(
    date === today ? 'common.dates.today' : 'common.dates.yesterday',
  );
  return `${dayName} · ${formatMonthDay(date, language)}`;
}
