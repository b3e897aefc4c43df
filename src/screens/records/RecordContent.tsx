import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Notice} from '../../components/Notice';
import {getRecordStatus} from '../../components/RecordStatusBadge';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {RecordQuery} from '../../hooks/useRecordDetail';
import type {RecordLink} from '../../ledger/recordLinks';
import type {DisplayRecord} from '../../types/ledger';
import {getRecordAmount} from '../../utils/recordText';
import {RecordPrintNotice} from '../printing/RecordPrintNotice';
import {listBalanceRows, listPaymentRows} from './amountRows';
import {AmountsCard} from './AmountsCard';
import {AuditTrailCard} from './AuditTrailCard';
import {RecordActions} from './RecordActions';
import {RecordFieldsCard} from './RecordFieldsCard';
import {RecordHeader} from './RecordHeader';
import {RecordLinksCard} from './RecordLinksCard';
import {SaleLinesCard} from './SaleLinesCard';

interface RecordContentProps {
  record: DisplayRecord;
  links: RecordLink[];
  query: RecordQuery;
}

export function RecordContent({record, links, query}: RecordContentProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const columnStyle = [styles.column, !isPhone && styles.fill];
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RecordHeader type={record.type} buyerId={record.buyerId} amount={getRecordAmount(record)} status={getRecordStatus(record)}>
        <RecordActions record={record} postedRecord={query.data} links={links} />
      </RecordHeader>
      {record.receiptNo === null && <Notice isBanner tone="warning" icon="cloud-upload-outline" message={t('records.unsyncedNotice')} />}
      {record.voided && <Notice isBanner tone="neutral" icon="cancel" message={t('records.voidNotice', {reason: record.voidReason})} />}
      <RecordPrintNotice recordId={record.id} />
      <View style={[styles.columns, !isPhone && styles.sideBySide]}>
        <View style={columnStyle}>
          {record.type === 'sale' && <SaleLinesCard sale={record} />}
          <AmountsCard title={t('records.amounts.title')} rows={listPaymentRows(record, links, t)} />
          <RecordLinksCard recordType={record.type} links={links} />
          {record.buyerId !== null && <AmountsCard title={t('records.balances.title')} rows={listBalanceRows(record, t)} />}
        </View>
        <View style={columnStyle}>
          <RecordFieldsCard record={record} postedRecord={query.data} />
          <AuditTrailCard record={record} query={query} />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {gap: spacing.md, padding: spacing.lg},
  sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {gap: spacing.md},
  fill: {flex: 1},
});
