import {StyleSheet} from 'react-native';

const MIN_TABLE_WIDTH = 700;
const MIN_CLERK_COLUMN_WIDTH = 1000;

export const CHECKBOX_WIDTH = 52;

export interface RecordColumns {
  /** A table row; otherwise a stacked row for narrow panes. */
  isTable: boolean;
  hasBuyer: boolean;
  hasClerk: boolean;
  hasOutstanding: boolean;
}

export function selectRecordColumns(
  paneWidth: number,
  requested: Pick<RecordColumns, 'hasBuyer' | 'hasOutstanding'>,
): RecordColumns {
  return {
    ...requested,
    isTable: paneWidth >= MIN_TABLE_WIDTH,
    hasClerk: requested.hasBuyer && paneWidth >= MIN_CLERK_COLUMN_WIDTH,
  };
}

/** Shared by the header and the rows, so that they line up. */
export const columnStyles = StyleSheet.create({
  receipt: {width: 124},
  buyer: {width: 184},
  flexible: {flex: 1},
  clerk: {width: 100},
  amount: {minWidth: 100, alignItems: 'flex-end'},
  status: {minWidth: 92, alignItems: 'flex-end'},
});
