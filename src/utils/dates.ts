import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {subHours} from 'date-fns/subHours';
import type {Language} from '../types/dependencies';

/** An ISO 8601 instant, or milliseconds since the Unix epoch. */
type Instant = string | number;

const BUSINESS_TIME_ZONE = '+08:00';
const ISO_DATE_FORMAT = 'yyyy-MM-dd';
const MONTH_DAY_FORMATS = {zh: 'M月d日', en: 'd MMM'};

function convertToBusinessTime(instant: Instant): TZDate {
  return new TZDate(new Date(instant), BUSINESS_TIME_ZONE);
}

/** Parses `YYYY-MM-DD` as midnight in the business time zone, for date-fns arithmetic. */
export function parseDate(date: string): TZDate {
  return convertToBusinessTime(`${date}T00:00:00${BUSINESS_TIME_ZONE}`);
}

export function formatIsoDate(date: TZDate): string {
  return format(date, ISO_DATE_FORMAT);
}

export function formatDate(instant: Instant): string {
  return formatIsoDate(convertToBusinessTime(instant));
}

export function formatTime(instant: Instant): string {
  return format(convertToBusinessTime(instant), 'HH:mm');
}

/** Formats an hour of the day, 0 to 23, as "03:00". */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDateTime(instant: Instant): string {
  return format(convertToBusinessTime(instant), `${ISO_DATE_FORMAT} HH:mm`);
}

/** Formats `YYYY-MM-DD` as "1月8日" or "8 Jan". */
export function formatMonthDay(date: string, language: Language): string {
  return format(parseDate(date), MONTH_DAY_FORMATS[language]);
}

/** Returns the `YYYY-MM-DD` trading day that contains `instant`. */
export function getTradingDate(instant: Instant, dayStartHour: number): string {
  return formatIsoDate(subHours(convertToBusinessTime(instant), dayStartHour));
}

export function shiftDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseDate(date), dayCount));
}

export function countDaysBetween(
  earlierDate: string,
  laterDate: string,
): number {
  return differenceInCalendarDays(parseDate(laterDate), parseDate(earlierDate));
}
