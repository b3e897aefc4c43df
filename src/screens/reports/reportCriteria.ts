import type {Truckload} from '../../api/generated';
import type {ReportFilters} from '../../ledger/localReport';
import {resolveDateRange, type DateSelection} from '../../utils/dateRanges';

export const LIST_TABS = ['sales', 'unpaid', 'paid', 'repayments'] as const;

export type ListTab = (typeof LIST_TABS)[number];

/** The filters that every tab shares. Null matches every record. */
export interface ReportCriteria {
  buyerId: string | null;
  clerkId: string | null;
  truckload: Pick<Truckload, 'id' | 'plate'> | null;
}

export const EMPTY_CRITERIA: ReportCriteria = {
  buyerId: null,
  clerkId: null,
  truckload: null,
};

export interface ReportFilterProps {
  dates: DateSelection;
  criteria: ReportCriteria;
  onDatesChange(dates: DateSelection): void;
  onCriteriaChange(criteria: ReportCriteria): void;
}

export function hasCriteria(criteria: ReportCriteria): boolean {
  return Object.values(criteria).some(value => value !== null);
}

export function buildReportFilters(
  dates: DateSelection,
  criteria: ReportCriteria,
  today: string,
): ReportFilters {
  return {
    ...resolveDateRange(dates, today),
    buyer: criteria.buyerId ?? undefined,
    clerk: criteria.clerkId ?? undefined,
    truckload: criteria.truckload?.id,
  };
}

/** A report of all dates is named after the day of the export. */
export function buildExportFileName(
  title: string,
  {from, to}: ReportFilters,
  today: string,
): string {
  return from === to ? `${title} ${to ?? today}` : `${title} ${from}_${to}`;
}
