import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfYear} from 'date-fns/startOfYear';
import type {TFunction} from 'i18next';
import {formatIsoDate, parseDate, shiftDate} from './dates';

export const DATE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'all',
] as const;

type DatePreset = (typeof DATE_PRESETS)[number];

/** Inclusive `YYYY-MM-DD` trading days. An omitted end is unbounded. */
export interface DateRange {
  from?: string;
  to?: string;
}

/** A preset stays relative, so that "today" moves on when the trading day does. */
export type DateSelection = DatePreset | Required<DateRange>;

function getMonthStart(date: string): string {
  return formatIsoDate(startOfMonth(parseDate(date)));
}

export function resolveDateRange(
  selection: DateSelection,
  today: string,
): DateRange {
  switch (selection) {
    case 'today':
      return {from: today, to: today};
    case 'yesterday':
      return {from: shiftDate(today, -1), to: shiftDate(today, -1)};
    case 'last7Days':
      return {from: shiftDate(today, -6), to: today};
    case 'thisMonth':
      return {from: getMonthStart(today), to: today};
    case 'lastMonth': {
      const lastDay = shiftDate(getMonthStart(today), -1);
      return {from: getMonthStart(lastDay), to: lastDay};
    }
    case 'thisYear':
      return {from: formatIsoDate(startOfYear(parseDate(today))), to: today};
    case 'all':
      return {};
    default:
      return selection;
  }
}

export function describeDateSelection(
  selection: DateSelection,
  t: TFunction,
): string {
  if (typeof selection === 'string') {
    return t(`common.dates.${selection}`);
  }
  return selection.from === selection.to
    ? selection.from
    : `${selection.from} – ${selection.to}`;
}
