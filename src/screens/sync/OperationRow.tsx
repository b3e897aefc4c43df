import type {JSX, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../components/Amount';
import {Avatar} from '../../components/Avatar';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {useLayout} from '../../hooks/useLayout';
import {useOperationTitle} from '../../hooks/useOperationTitle';
import {getOperationAmount} from '../../ledger/operations';
import type {Operation} from '../../types/queue';
import {formatDateTime} from '../../utils/dates';
import {describeOperation} from '../../utils/operationText';

const TYPE_ICONS: Record<Operation['type'], IconName> = {
  sale: 'cash-register',
  repayment: 'cash-check',
  deposit: 'wallet-plus-outline',
  buyer: 'account-plus-outline',
  truckload: 'truck-outline',
  settlement_line: 'calculator-variant-outline',
  print_event: 'printer-outline',
};

interface OperationRowProps {
  /** Null for an unreadable review item. */
  operation: Operation | null;
  createdAt: string;
  badge?: ReactNode;
  /** Uses the phone layout at any window size, for a dialog. */
  isCompact?: boolean;
  onPress?(): void;
}

/** A queue entry or a review item: its subject, kind, time and amount. */
export function OperationRow({
  operation,
  createdAt,
  badge,
  isCompact = false,
  onPress,
}: OperationRowProps): JSX.Element {
  const {t} = useTranslation();
  const isNarrow = useLayout().isPhone || isCompact;
  const title = useOperationTitle(operation);
  const amount = getOperationAmount(operation);
  const time = formatDateTime(createdAt);
  const subtitleParts = operation
    ? [describeOperation(operation, t), time]
    : [time];
  return (
    <ListRow
      title={title}
      subtitle={subtitleParts.join(isNarrow ? '\n' : ' · ')}
      leading={
        !isNarrow && (
          <Avatar icon={operation ? TYPE_ICONS[operation.type] : 'help'} />
        )
      }
      trailing={
        <View style={styles.trailing}>
          {amount !== null && <Amount fen={amount} />}
          {badge}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: {alignItems: 'flex-end', gap: 2},
});
