import {useTranslation} from 'react-i18next';
import type {SettlementLine, Truckload} from '../../api/generated';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {isPendingRow} from '../../ledger/pendingEntries';

/** Returns why `line`, or else `truckload` itself, cannot be edited or deleted now. */
export function useEditDisabledReason(
  truckload: Truckload,
  line?: SettlementLine,
): string | undefined {
  const {t} = useTranslation();
  const reason = useDisabledReason('owner', 'connection');
  if (reason !== undefined) {
    return reason;
  }
  if (truckload.status === 'settled') {
    return t('errors.api.truckload_settled');
  }
  return isPendingRow(line ?? truckload)
    ? t('truckloads.awaitingSync')
    : undefined;
}
