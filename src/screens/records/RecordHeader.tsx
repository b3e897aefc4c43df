import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordType} from '../../api/generated';
import {Amount} from '../../components/Amount';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Strip} from '../../components/Strip';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useBuyerName} from '../../hooks/useBuyerName';
import {useLayout} from '../../hooks/useLayout';
import type {RecordStatus} from '../../ledger/recordStatus';

interface RecordHeaderProps {
  type: RecordType;
  buyerId: string | null;
  amount: number;
  status: RecordStatus;
  /** The record's actions. */
  children?: ReactNode;
}

export function RecordHeader({
  type,
  buyerId,
  amount,
  status,
  children,
}: RecordHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const {isLandscape} = useLayout();
  const buyerName = useBuyerName(buyerId);
  const isVoid = status === 'void';
  return (
    <Strip style={[styles.strip, !isLandscape && styles.stacked]}>
      <View style={isLandscape && styles.fill}>
        <Text variant="bodyBold" color="brand" numberOfLines={1}>
          {t(`terms.recordType.${type}`)} · {buyerName}
        </Text>
        <View style={styles.amountRow}>
          <Amount
            fen={amount}
            variant="amount"
            color={isVoid ? 'textMuted' : 'text'}
            style={isVoid && styles.voidAmount}
          />
          <View role="group" aria-label={t('terms.status')}>
            <RecordStatusBadge status={status} />
          </View>
        </View>
      </View>
      {children}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: {paddingVertical: spacing.md},
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  fill: {flex: 1},
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  voidAmount: {textDecorationLine: 'line-through'},
});
