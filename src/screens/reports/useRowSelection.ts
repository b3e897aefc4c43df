import {useCallback, useMemo, useState} from 'react';
import type {DisplayRecord} from '../../types/ledger';
import type {RecordSelection} from '../common/RecordList';

export interface RowSelection extends RecordSelection {
  /** The current state of the checked rows that are still listed, oldest first. */
  records: DisplayRecord[];
  selectRecords(records: DisplayRecord[]): void;
}

/** Holds ids, so that a selection survives reloads and renumbering. `rows` are newest first. */
export function useRowSelection(rows: DisplayRecord[]): RowSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const records = useMemo(
    () => rows.filter(row => checkedIds.has(row.id)).reverse(),
    [rows, checkedIds],
  );
  const onToggle = useCallback(({id}: {id: string}) => {
    setCheckedIds(ids =>
      ids.has(id)
        ? new Set([...ids].filter(otherId => otherId !== id))
        : new Set([...ids, id]),
    );
  }, []);
  return {
    checkedIds,
    records,
    onToggle,
    selectRecords: selected =>
      setCheckedIds(new Set(selected.map(({id}) => id))),
  };
}
