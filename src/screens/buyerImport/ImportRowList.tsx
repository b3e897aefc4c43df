import {FlashList} from '@shopify/flash-list';
import {useMemo, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportPreview, ImportRowStatus} from '../../api/generated';
import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {StatCard} from '../../components/StatCard';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {describeIgnoredColumns} from '../../utils/importText';
import {ImportRowItem, ImportTableHeader} from './ImportRowItem';

/** The totals of a parsed file and its rows, one status at a time, starting with any errors. */
export function ImportRowList({
  preview: {rows, totals, ignoredColumns, ignoredSheets},
}: {
  preview: ImportPreview;
}): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const statusCounts: {status: ImportRowStatus; rowCount: number}[] = [
    {status: 'error', rowCount: totals.errorCount},
    {status: 'new', rowCount: totals.newCount},
    {status: 'existing', rowCount: totals.existingCount},
  ];
  const filters = statusCounts.filter(({rowCount}) => rowCount > 0);
  const [shownStatus, setShownStatus] = useState(filters[0]?.status);
  const shownRows = useMemo(
    () => rows.filter(row => row.status === shownStatus),
    [rows, shownStatus],
  );
  const header = (
    <>
      <View style={styles.summary}>
        <View style={styles.row}>
          <StatCard
            label={t('terms.openingDebt')}
            fen={totals.debt}
            color="danger"
          />
          <StatCard
            label={t('terms.openingDeposit')}
            fen={totals.deposit}
            color="success"
          />
        </View>
        {ignoredColumns.length > 0 && (
          <Notice
            tone="warning"
            message={describeIgnoredColumns(ignoredColumns, t)}
          />
        )}
        {ignoredSheets.length > 0 && (
          <Notice
            tone="warning"
            message={t('buyerImport.ignoredSheets', {
              names: ignoredSheets.join(t('common.listSeparator')),
            })}
          />
        )}
        <View
          role="radiogroup"
          aria-label={t('terms.status')}
          style={styles.row}>
          {filters.map(({status, rowCount}) => (
            <Chip
              key={status}
              label={t(`buyerImport.filters.${status}`, {rowCount})}
              isSelected={status === shownStatus}
              onPress={() => setShownStatus(status)}
            />
          ))}
        </View>
        {shownStatus === 'existing' && (
          <Notice tone="neutral" message={t('buyerImport.existingNotice')} />
        )}
      </View>
      {!isPhone && <ImportTableHeader />}
    </>
  );
  return (
    <FlashList
      data={shownRows}
      keyExtractor={row => String(row.rowNumber)}
      maintainVisibleContentPosition={{disabled: true}}
      ListHeaderComponent={header}
      renderItem={({item}) => <ImportRowItem row={item} isTable={!isPhone} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
