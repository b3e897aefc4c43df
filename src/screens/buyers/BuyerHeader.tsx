import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {RecordStatusBadge} from '../../components/RecordStatusBadge';
import {Strip} from '../../components/Strip';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {isPendingRow} from '../../ledger/pendingEntries';
import type {SectionNavigation} from '../../navigation/types';
import type {BuyerAccount} from '../../types/ledger';
import {formatPhone} from '../../utils/text';
import {DepositSheet} from '../payments/DepositSheet';
import {RepaySheet} from '../payments/RepaySheet';
import {BuyerMenu} from './BuyerMenu';

/** In a narrower landscape window, the pane beside the list cannot fit the name and the buttons in one row. */
const MIN_SINGLE_ROW_WINDOW_WIDTH = 1150;

interface BuyerHeaderProps {
  buyer: BuyerAccount;
  onDeleted(): void;
}

export function BuyerHeader({buyer, onDeleted}: BuyerHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {width, isPhone, isLandscape} = useLayout();
  const [openSheet, setOpenSheet] = useState<'repay' | 'deposit' | null>(null);
  const hasTwoRows =
    isPhone || (isLandscape && width < MIN_SINGLE_ROW_WINDOW_WIDTH);
  const hasDebt = buyer.debtBalance > 0;
  const actions: ButtonProps[] = [
    {
      label: t('buyers.detail.statement'),
      icon: 'file-document-outline',
      onPress: () => navigation.navigate('Statement', {buyerId: buyer.id}),
    },
    {
      label: t('buyers.detail.addDeposit'),
      icon: 'wallet-plus-outline',
      onPress: () => setOpenSheet('deposit'),
    },
    {
      label: t('payments.repayment.title'),
      icon: 'cash-check',
      variant: 'primary',
      disabled: !hasDebt,
      accessibilityHint: hasDebt ? undefined : t('buyers.stats.noDebt'),
      onPress: () => setOpenSheet('repay'),
    },
  ];
  const buttons = (
    <View style={[styles.buttons, hasTwoRows && styles.secondRow]}>
      {actions.map(({icon, ...action}) => (
        <Button
          key={action.label}
          icon={isPhone ? undefined : icon}
          style={hasTwoRows && styles.stretchedButton}
          {...action}
        />
      ))}
    </View>
  );
  return (
    <Strip style={styles.strip}>
      <BuyerIdentity buyer={buyer} />
      {!buyer.deleted && !hasTwoRows && buttons}
      <BuyerMenu buyer={buyer} onDeleted={onDeleted} />
      {!buyer.deleted && hasTwoRows && buttons}
      {openSheet === 'repay' && (
        <RepaySheet buyerId={buyer.id} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'deposit' && (
        <DepositSheet buyerId={buyer.id} onClose={() => setOpenSheet(null)} />
      )}
    </Strip>
  );
}

function BuyerIdentity({buyer}: {buyer: BuyerAccount}): JSX.Element {
  return (
    <View style={styles.identity}>
      <View style={styles.nameRow}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={styles.text}>
          {buyer.name}
        </Text>
        {buyer.phone !== null && (
          <Text color="textMuted" selectable style={styles.text}>
            {formatPhone(buyer.phone)}
          </Text>
        )}
        {isPendingRow(buyer) && <RecordStatusBadge status="not_synced" />}
      </View>
      {buyer.note !== null && (
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {buyer.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexWrap: 'wrap'},
  identity: {flex: 1},
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: {maxWidth: '100%'},
  buttons: {flexDirection: 'row', gap: spacing.sm},
  secondRow: {width: '100%'},
  stretchedButton: {
    minWidth: '28%',
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
  },
});
