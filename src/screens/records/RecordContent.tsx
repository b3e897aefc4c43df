import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AmountList} from '../../components/AmountList';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {RecordQuery} from '../../hooks/useRecordDetail';
import type {RecordLink} from '../../ledger/recordLinks';
import {getRecordStatus} from '../../ledger/recordStatus';
import type {DisplayRecord} from '../../types/ledger';
import {getRecordAmount} from '../../utils/recordText';
import {StaleDataBanner} from '../common/StaleDataBanner';
import {RecordPrintNotice} from '../printing/RecordPrintNotice';
import {listBalanceRows, listPaymentRows} from './amountRows';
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

export function RecordContent({
  record,
  links,
  query,
}: RecordContentProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const columnStyle = [styles.column, !isPhone && styles.fill];
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <RecordHeader
        type={record.type}
        buyerId={record.buyerId}
        amount={getRecordAmount(record)}
        status={getRecordStatus(record)}>
        <RecordActions
          record={record}
          postedRecord={query.data}
          links={links}
        />
      </RecordHeader>
      {record.receiptNo === null ? (
        <Notice
          isBanner
          tone="warning"
          icon="cloud-upload-outline"
          message={t('records.unsyncedNotice')}
        />
      ) : (
        <StaleDataBanner error={query.error} onRetry={query.refetch} />
      )}
      {record.voided && (
        <Notice
          isBanner
          tone="neutral"
          icon="cancel"
          message={t('records.voidNotice', {reason: record.voidReason})}
        />
      )}
      <View style={styles.body}>
        <RecordPrintNotice recordId={record.id} />
        <View style={[styles.column, !isPhone && styles.sideBySide]}>
          <View style={columnStyle}>
            {record.type === 'sale' && <SaleLinesCard sale={record} />}
            <Card title={t('records.amounts.title')} isPadded>
              <AmountList rows={listPaymentRows(record, links, t)} />
            </Card>
            <RecordLinksCard recordType={record.type} links={links} />
            {record.buyerId !== null && (
              <Card title={t('records.balances.title')} isPadded>
                <AmountList rows={listBalanceRows(record, t)} />
              </Card>
            )}
          </View>
          <View style={columnStyle}>
            <RecordFieldsCard record={record} postedRecord={query.data} />
            <AuditTrailCard record={record} query={query} />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.md, padding: spacing.lg},
  sideBySide: {flexDirection: 'row', alignItems: 'flex-start'},
  column: {gap: spacing.md},
  fill: {flex: 1},
});
