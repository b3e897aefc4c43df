import {memo, type JSX, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Amount} from '../../../components/Amount';
import {Button} from '../../../components/Button';
import {NumberField} from '../../../components/NumberField';
import {Text} from '../../../components/Text';
import {colors} from '../../../constants/colors';
import {sizes, spacing} from '../../../constants/spacing';
import {calculateDraftLineAmount} from '../../../ledger/draftAmounts';
import {findLine} from '../../../ledger/saleDraft';
import {focusField, removeLine} from '../../../store/saleFormActions';
import type {DraftFocus} from '../../../types/saleDraft';
import {useFormStore, useSaleForm} from '../useSaleForm';
import {LineProductCell} from './LineProductCell';

interface LineRowProps {
  ref?: Ref<View>;
  lineId: string;
  /** A table row has a column for the amount; otherwise the amount is below the product. */
  isTable: boolean;
}

function getFieldOfLine(
  focus: DraftFocus | undefined,
  lineId: string,
): DraftFocus['field'] | undefined {
  return focus?.lineId === lineId ? focus.field : undefined;
}

export const LineRow = memo(function LineRowView({
  ref,
  lineId,
  isTable,
}: LineRowProps): JSX.Element | null {
  const {t} = useTranslation();
  const store = useFormStore();
  const line = useSaleForm(({draft}) => findLine(draft, lineId));
  const focusedField = useSaleForm(({focus}) => getFieldOfLine(focus, lineId));
  const invalidField = useSaleForm(({error}) =>
    getFieldOfLine(error?.focus, lineId),
  );
  if (!line) {
    return null;
  }
  return (
    <View
      ref={ref}
      role="group"
      aria-label={line.product}
      style={[styles.row, isTable && styles.tableRow]}>
      <LineProductCell
        line={line}
        hasAmount={!isTable}
        isFocused={focusedField !== undefined}
      />
      <NumberField
        label={t('terms.quantity')}
        text={line.quantityText}
        unit={line.unit}
        fitLength={isTable ? 7 : 6}
        isFocused={focusedField === 'quantity'}
        isInvalid={invalidField === 'quantity'}
        onPress={() => focusField(store, {field: 'quantity', lineId})}
        style={isTable ? styles.quantityColumn : styles.compactQuantity}
      />
      <NumberField
        label={t('terms.unitPrice')}
        text={line.priceText}
        placeholder="0.00"
        fitLength={6}
        isFocused={focusedField === 'price'}
        isInvalid={invalidField === 'price'}
        onPress={() => focusField(store, {field: 'price', lineId})}
        style={isTable ? styles.priceColumn : styles.compactPrice}
      />
      {isTable && (
        <View style={styles.amountColumn}>
          <Amount
            fen={calculateDraftLineAmount(line)}
            hasSymbol={false}
            align="right"
            fitLength={10}
          />
        </View>
      )}
      <Button
        label={t('checkout.lines.remove', {product: line.product})}
        icon="close"
        isIconOnly
        variant="muted"
        onPress={() => removeLine(store, lineId)}
      />
    </View>
  );
});

export function LineTableHeader(): JSX.Element {
  const {t} = useTranslation();
  const columns = [
    {label: t('terms.quantity'), style: styles.quantityColumn},
    {label: t('terms.unitPrice'), style: styles.priceColumn},
    {label: t('terms.amount'), style: styles.amountColumn},
  ];
  return (
    <View style={styles.header}>
      <Text variant="caption" color="textMuted" style={styles.productColumn}>
        {t('terms.product')}
      </Text>
      {columns.map(({label, style}) => (
        <Text
          key={label}
          variant="caption"
          color="textMuted"
          align="right"
          style={style}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingVertical: 6,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 3,
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  tableRow: {paddingVertical: 6, paddingLeft: spacing.lg},
  productColumn: {flex: 1},
  quantityColumn: {minWidth: 112, maxWidth: 140, marginLeft: spacing.sm},
  priceColumn: {minWidth: 88, marginLeft: spacing.sm},
  amountColumn: {minWidth: 90, marginLeft: spacing.xs},
  compactQuantity: {
    minWidth: 94,
    maxWidth: 108,
    marginLeft: spacing.xs,
    paddingHorizontal: 6,
  },
  compactPrice: {minWidth: 78, marginLeft: spacing.xs, paddingHorizontal: 6},
});
