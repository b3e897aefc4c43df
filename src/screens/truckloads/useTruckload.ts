import {useState} from 'react';
import {hasErrorCode} from '../../api/errors';
import type {Truckload} from '../../api/generated';
import {useHistoryQuery} from '../../hooks/useHistoryQuery';
import {useLedger, useLedgerState} from '../../hooks/useLedger';
import {getTruckloadId} from '../../ledger/operations';
import {isUnsynced} from '../../ledger/pendingEntries';

interface TruckloadQuery {
  truckload: Truckload | undefined;
  isDeleted: boolean;
  error: unknown;
  reload(): void;
}

/**
 * Reads an open truckload from the device, and any other from the server. Between the two, as after
 * settling, it returns the last version seen. `listedTruckload` is shown until the server answers.
 */
export function useTruckload(
  truckloadId: string,
  listedTruckload?: Truckload,
): TruckloadQuery {
  const openTruckload = useLedger(view => view.openTruckloads.get(truckloadId));
  const {data, error, refetch} = useHistoryQuery(
    ['truckload', truckloadId],
    api => api.getTruckload({path: {truckloadId}}),
    {enabled: !openTruckload},
  );
  const [lastSeen, setLastSeen] = useState(listedTruckload);
  // The query's cache can still hold the version from before a reopening.
  const isDataCurrent = data && data.version >= (lastSeen?.version ?? 0);
  const truckload = openTruckload ?? (isDataCurrent ? data : lastSeen);
  if (truckload !== lastSeen) {
    setLastSeen(truckload);
  }
  const isMissing = !openTruckload && hasErrorCode(error, 'not_found');
  return {
    truckload,
    isDeleted: isMissing || truckload?.deleted === true,
    error,
    reload: () => refetch(),
  };
}

/** Counts this device's unsynced entries that create the truckload, its sales or its lines. */
export function useTruckloadUnsyncedCount(truckloadId: string): number {
  return useLedgerState(
    ({entries}) =>
      entries.filter(
        entry =>
          isUnsynced(entry) &&
          (entry.id === truckloadId || getTruckloadId(entry) === truckloadId),
      ).length,
  );
}
