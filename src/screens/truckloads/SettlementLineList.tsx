import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {SettlementLine, Truckload} from '../../api/generated';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {useIsOwner, useMember} from '../../hooks/useLedger';
import {formatPercent} from '../../ledger/commissionRates';
import {formatSignedMoney} from '../../ledger/money';
import {isPendingRow} from '../../ledger/pendingEntries';
import type {SectionNavigation} from '../../navigation/types';
import {formatDate, formatDateTime} from '../../utils/dates';
import {describeLineLabel} from '../../utils/truckloadText';
import {getSignColor} from './getSignColor';

interface SettlementLineListProps {
  truckload: Truckload;
  onAdd(): void;
  onEdit(line: SettlementLine): void;
}

/** The lines scroll; the Add line button follows them and never leaves the view. */
export function SettlementLineList({
  truckload,
  onAdd,
  onEdit,
}: SettlementLineListProps): JSX.Element {
  const {t} = useTranslation();
  const isOwner = useIsOwner();
  const {lines, commissionAmount, settledAt} = truckload;
  const hasCommission = Boolean(truckload.commissionBasisPoints);
  const rateKey = lines.some(line => line.creditNoteId !== null)
    ? 'truckloads.commissionRateAfterCredits'
    : 'truckloads.commissionRate';
  return (
    <View style={styles.container}>
      <ScrollView alwaysBounceVertical={false} style={styles.rows}>
        {hasCommission && (
          <ListRow
            title={t('truckloads.labels.commission')}
            subtitle={t(rateKey, {
              percent: formatPercent(truckload.commissionBasisPoints),
            })}
            trailing={<LineAmount fen={commissionAmount} icon="lock-outline" />}
          />
        )}
        {lines.map(line => (
          <LineRow
            key={line.id}
            line={line}
            onEdit={isOwner && !settledAt ? () => onEdit(line) : undefined}
          />
        ))}
        {!hasCommission && lines.length === 0 && (
          <Text color="textMuted" align="center" style={styles.emptyMessage}>
            {t('truckloads.noLines')}
          </Text>
        )}
      </ScrollView>
      <View style={styles.footer}>
        {settledAt ? (
          <Notice
            tone="neutral"
            icon="lock-outline"
            message={t('truckloads.settledNotice', {
              time: formatDateTime(settledAt),
            })}
          />
        ) : (
          <Button
            label={t('truckloads.line.add')}
            icon="plus"
            variant="dashed"
            disabled={!isOwner}
            accessory={
              !isOwner && (
                <Text variant="caption" color="textMuted">
                  {t('truckloads.line.ownerOnly')}
                </Text>
              )
            }
            onPress={onAdd}
          />
        )}
      </View>
    </View>
  );
}

interface LineRowProps {
  line: SettlementLine;
  /** Undefined if the line is read-only. */
  onEdit?(): void;
}

function LineRow({line, onEdit}: LineRowProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const author = useMember(line.createdBy);
  const {creditNoteId} = line;
  const editIcon = onEdit ? 'pencil-outline' : 'lock-outline';
  return (
    <ListRow
      title={describeLineLabel(line.label, t)}
      subtitle={[author?.displayName, formatDate(line.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <LineAmount
          fen={line.amount}
          icon={creditNoteId ? 'chevron-right' : editIcon}
          isUnsynced={isPendingRow(line)}
        />
      }
      onPress={
        creditNoteId
          ? () => navigation.push('RecordDetail', {recordId: creditNoteId})
          : onEdit
      }
    />
  );
}

interface LineAmountProps {
  fen: number;
  icon: IconName;
  isUnsynced?: boolean;
}

function LineAmount({
  fen,
  icon,
  isUnsynced = false,
}: LineAmountProps): JSX.Element {
  return (
    <>
      <View style={styles.amount}>
        <Text variant="rowTitle" color={getSignColor(fen)}>
          {formatSignedMoney(fen)}
        </Text>
        {isUnsynced && <RecordStatusBadge status="not_synced" />}
      </View>
      <Icon name={icon} size={18} color="textMuted" />
    </>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  rows: {flexGrow: 0},
  emptyMessage: {paddingVertical: spacing.xl},
  footer: {
    // Overlaps the last row's divider.
    marginTop: -1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  amount: {alignItems: 'flex-end'},
});
