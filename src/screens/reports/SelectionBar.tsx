import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Text} from '../../components/Text';
import {TotalBar} from '../../components/TotalBar';
import {MAX_BATCH_PRINT_COUNT} from '../../constants/limits';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {Report} from '../../ledger/localReport';
import {formatYuan} from '../../ledger/money';
import type {DisplayRecord} from '../../types/ledger';
import {getRecordAmount} from '../../utils/recordText';
import {sumBy} from '../../utils/sumBy';
import {BatchPrintDialog} from '../printing/BatchPrintDialog';
import type {RowSelection} from './useRowSelection';

const LIMIT = {maxCount: MAX_BATCH_PRINT_COUNT};

interface SelectionBarProps {
  report: Report;
  selection: RowSelection;
}

/** On a small screen the bar appears with the first checked row, which leaves the list more room. */
export function SelectionBar({
  report,
  selection,
}: SelectionBarProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, isShort} = useLayout();
  const [isLimitShown, setIsLimitShown] = useState(false);
  const [batch, setBatch] = useState<DisplayRecord[] | null>(null);
  const {records, checkedIds, selectRecords} = selection;
  const nonVoidRows = report.rows.filter(row => !row.voided);
  const newestRows = nonVoidRows.slice(0, MAX_BATCH_PRINT_COUNT);
  const recordCount = report.totals?.recordCount ?? nonVoidRows.length;
  const hasSelection = records.length > 0;
  const isAllSelected =
    hasSelection && newestRows.every(row => checkedIds.has(row.id));
  const isVisible = isPhone || isShort ? hasSelection : report.rows.length > 0;

  function handleSelectAll(): void {
    if (recordCount > MAX_BATCH_PRINT_COUNT) {
      setIsLimitShown(true);
    } else {
      selectRecords(newestRows);
    }
  }

  function handleSelectNewest(): void {
    selectRecords(newestRows);
    setIsLimitShown(false);
  }

  return (
    <>
      {isVisible && (
        <TotalBar style={isPhone && styles.phoneBar}>
          <SelectionSummary records={records} />
          <View style={styles.actions}>
            <Button
              label={t(
                isAllSelected
                  ? 'reports.selection.clear'
                  : 'reports.selection.selectAll',
              )}
              variant="inverse"
              onPress={
                isAllSelected ? () => selectRecords([]) : handleSelectAll
              }
              style={isPhone && styles.phoneButton}
            />
            <Button
              label={t('reports.selection.print')}
              icon={isPhone ? undefined : 'printer-outline'}
              variant="accent"
              disabled={!hasSelection || records.length > MAX_BATCH_PRINT_COUNT}
              onPress={() => setBatch(records)}
              style={isPhone && styles.phoneButton}
            />
          </View>
        </TotalBar>
      )}
      {isLimitShown && (
        <Dialog
          title={t('reports.selection.limit', LIMIT)}
          message={t('reports.selection.limitMessage', {...LIMIT, recordCount})}
          actions={[
            {
              label: t('reports.selection.selectNewest', LIMIT),
              onPress: handleSelectNewest,
            },
          ]}
          onClose={() => setIsLimitShown(false)}
        />
      )}
      {batch && (
        <BatchPrintDialog records={batch} onClose={() => setBatch(null)} />
      )}
    </>
  );
}

function SelectionSummary({records}: {records: DisplayRecord[]}): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const recordCount = records.length;
  const isOverLimit = recordCount > MAX_BATCH_PRINT_COUNT;
  const amount = formatYuan(
    sumBy(
      records.filter(record => !record.voided),
      getRecordAmount,
    ),
  );
  const detailVariant = isPhone ? 'caption' : 'body';
  return (
    <View style={[styles.summary, !isPhone && styles.inlineSummary]}>
      <Text variant="rowTitle" color="onBrand">
        {recordCount > 0
          ? t('reports.selection.count', {recordCount})
          : t('reports.selection.none')}
      </Text>
      {recordCount > 0 && (
        <Text variant={detailVariant} color="onBrand">
          {isPhone ? amount : t('reports.selection.total', {amount})}
        </Text>
      )}
      {(isOverLimit || !isPhone) && (
        <Text
          variant={detailVariant}
          color={isOverLimit ? 'accent' : 'onBrandMuted'}>
          {t('reports.selection.limit', LIMIT)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  phoneBar: {flexWrap: 'wrap', gap: spacing.sm, paddingHorizontal: spacing.md},
  phoneButton: {flexGrow: 1, paddingHorizontal: spacing.sm},
  actions: {flexGrow: 1, flexDirection: 'row', gap: spacing.sm},
  // Takes the free width, so the actions grow only when they wrap to their own line.
  summary: {flexGrow: 100, flexShrink: 1},
  inlineSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
});
