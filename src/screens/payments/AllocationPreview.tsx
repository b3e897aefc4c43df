import {FlashList} from '@shopify/flash-list';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {colors} from '../../constants/colors';
import {radii, spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import type {SaleAllocation} from '../../ledger/allocation';
import {getStatusAfterAllocation} from '../../ledger/repaymentPreview';
import type {OpenSale} from '../../types/ledger';
import {
  AllocationCard,
  AllocationRow,
  AllocationTableHeader,
} from './AllocationRow';

interface AllocationPreviewProps {
  openSales: readonly OpenSale[];
  /** `allocations[index]` belongs to `openSales[index]`. */
  allocations: readonly SaleAllocation<OpenSale>[];
}

/** What a repayment covers of each open sale: a table on a tablet, a row of cards on a phone. */
export function AllocationPreview({
  openSales,
  allocations,
}: AllocationPreviewProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const settledCount = allocations.filter(
    allocation => getStatusAfterAllocation(allocation) === 'paid',
  ).length;
  const Item = isPhone ? AllocationCard : AllocationRow;
  const list = (
    <FlashList
      data={openSales}
      horizontal={isPhone}
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      maintainVisibleContentPosition={{disabled: true}}
      keyExtractor={sale => sale.id}
      renderItem={({item, index}) => (
        <Item
          sale={item}
          amount={allocations[index]?.amount ?? 0}
          writeOff={allocations[index]?.writeOff ?? 0}
        />
      )}
    />
  );
  return (
    <View style={[styles.preview, !isPhone && styles.fill]}>
      <View style={styles.captions}>
        <Text variant="caption" color="textMuted">
          {t('payments.allocation.oldestFirst')}
        </Text>
        <Text variant="captionBold" color="textMuted">
          {t('payments.allocation.settledCount', {
            settledCount,
            saleCount: openSales.length,
          })}
        </Text>
      </View>
      {isPhone ? (
        <View style={styles.cards}>{list}</View>
      ) : (
        <View style={[styles.table, styles.fill]}>
          <AllocationTableHeader />
          <View style={styles.fill}>
            {/* Out of the layout flow, or the rows would set the height of the sheet. */}
            <View style={StyleSheet.absoluteFill}>{list}</View>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {gap: spacing.xs},
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  cards: {minHeight: 54},
  table: {
    minHeight: 120,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  fill: {flexGrow: 1},
});
