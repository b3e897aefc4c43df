import {addDays} from 'date-fns/addDays';
import {millisecondsInHour} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from '../types/dependencies';

/** An ISO 8601 instant, or milliseconds since the Unix epoch. */
type Instant = string | number;

const BUSINESS_UTC_OFFSET_HOURS = 8;
const ISO_DATE_FORMAT = 'yyyy-MM-dd';
const MONTH_DAY_FORMATS = {zh: 'M月d日', en: 'd MMM'};

/**
 * Formats `instant` as `YYYY-MM-DD HH:mm` at a fixed offset from UTC. Time zone libraries call
 * `Intl.DateTimeFormat`, which on Hermes is a slow native call that rejects an offset.
 */
function formatAtOffset(instant: Instant, offsetHours: number): string {
  const time = new Date(instant).getTime() + offsetHours * millisecondsInHour;
  return new Date(time).toISOString().slice(0, 16).replace('T', ' ');
}

/** Parses `YYYY-MM-DD` as the device's midnight: a calendar day for date-fns, not an instant. */
export function parseDate(date: string): Date {
  return parseISO(date);
}

export function formatIsoDate(date: Date): string {
  return format(date, ISO_DATE_FORMAT);
}

export function formatDate(instant: Instant): string {
  return formatDateTime(instant).slice(0, ISO_DATE_FORMAT.length);
}

/** Formats an hour of the day, 0 to 23, as "03:00". */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatDateTime(instant: Instant): string {
  return formatAtOffset(instant, BUSINESS_UTC_OFFSET_HOURS);
}

/** Formats `YYYY-MM-DD` as "1月8日" or "8 Jan". */
export function formatMonthDay(date: string, language: Language): string {
  return format(parseDate(date), MONTH_DAY_FORMATS[language]);
}

/** Returns the `YYYY-MM-DD` trading day that contains `instant`. */
export function getTradingDate(instant: Instant, dayStartHour: number): string {
  const offsetHours = BUSINESS_UTC_OFFSET_HOURS - dayStartHour;
  return formatAtOffset(instant, offsetHours).slice(0, ISO_DATE_FORMAT.length);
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
