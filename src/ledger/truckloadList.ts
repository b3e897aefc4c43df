import type {Truckload, TruckloadStatus} from '../api/generated';
import {searchByName} from '../utils/search';

export type StatusFilter = TruckloadStatus | 'all';

export interface TruckloadFilters {
  status: StatusFilter;
  search: string;
}

function compareNewestFirst(left: Truckload, right: Truckload): number {
  return (
    Date.parse(right.arrivedOn) - Date.parse(left.arrivedOn) ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}

/**
 * Lists the matching open truckloads, newest first, and then `settledTruckloads`, which the server
 * has searched and sorted. One that was reopened after its page loaded is listed only as open.
 */
export function buildTruckloadList(
  openTruckloads: ReadonlyMap<string, Truckload>,
  settledTruckloads: readonly Truckload[],
  {status, search}: TruckloadFilters,
): Truckload[] {
  const openMatches = searchByName(
    [...openTruckloads.values()].sort(compareNewestFirst),
    search,
    ({plate, supplier}) => `${plate} ${supplier}`,
  );
  return [
    ...openMatches,
    ...settledTruckloads.filter(({id}) => !openTruckloads.has(id)),
  ].filter(truckload => status === 'all' || truckload.status === status);
}
