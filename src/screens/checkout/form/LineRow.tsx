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
import type {DraftFocus, LineField} from '../../../types/saleDraft';
import {useFormStore, useSaleForm} from '../useSaleForm';
import {LineProductCell} from './LineProductCell';

interface LineCellProps {
  lineId: string;
  /** A table row has a column for the amount; otherwise the amount is below the product. */
  isTable: boolean;
}

interface LineRowProps extends LineCellProps {
  ref?: Ref<View>;
}

/** Each cell subscribes for itself, so that a key press renders only its field and the amount. */
export const LineRow = memo(function LineRowView({
  ref,
  lineId,
  isTable,
}: LineRowProps): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const product = useSaleForm(({draft}) => findLine(draft, lineId)?.product);
  const amount = <LineAmount lineId={lineId} isTable={isTable} />;
  return (
    <View
      ref={ref}
      role="group"
      aria-label={product}
      style={[styles.row, isTable && styles.tableRow]}>
      <LineProductCell lineId={lineId} amount={!isTable && amount} />
      <QuantityField lineId={lineId} isTable={isTable} />
      <PriceField lineId={lineId} isTable={isTable} />
      {isTable && amount}
      <Button
        label={t('checkout.lines.remove', {product})}
        icon="close"
        isIconOnly
        variant="muted"
        onPress={() => removeLine(store, lineId)}
      />
    </View>
  );
});

interface FocusProps {
  isFocused: boolean;
  isInvalid: boolean;
  onPress(): void;
}

function useFocusProps(lineId: string, field: LineField): FocusProps {
  const store = useFormStore();
  const isOwnField = (focus?: DraftFocus): boolean =>
    focus?.lineId === lineId && focus.field === field;
  return {
    isFocused: useSaleForm(({focus}) => isOwnField(focus)),
    isInvalid: useSaleForm(({error}) => isOwnField(error?.focus)),
    onPress: () => focusField(store, {field, lineId}),
  };
}

function QuantityField({lineId, isTable}: LineCellProps): JSX.Element {
  const {t} = useTranslation();
  const text = useSaleForm(({draft}) => findLine(draft, lineId)?.quantityText);
  const unit = useSaleForm(({draft}) => findLine(draft, lineId)?.unit);
  const focusProps = useFocusProps(lineId, 'quantity');
  return (
    <NumberField
      {...focusProps}
      label={t('terms.quantity')}
      text={text ?? ''}
      unit={unit}
      fitLength={isTable ? 7 : 6}
      style={isTable ? styles.quantityColumn : styles.compactQuantity}
    />
  );
}

function PriceField({lineId, isTable}: LineCellProps): JSX.Element {
  const {t} = useTranslation();
  const text = useSaleForm(({draft}) => findLine(draft, lineId)?.priceText);
  const focusProps = useFocusProps(lineId, 'price');
  return (
    <NumberField
      {...focusProps}
      label={t('terms.unitPrice')}
      text={text ?? ''}
      placeholder="0.00"
      fitLength={6}
      style={isTable ? styles.priceColumn : styles.compactPrice}
    />
  );
}

function LineAmount({lineId, isTable}: LineCellProps): JSX.Element {
  const line = useSaleForm(({draft}) => findLine(draft, lineId));
  const fen = line ? calculateDraftLineAmount(line) : 0;
  return isTable ? (
    <Amount
      fen={fen}
      hasSymbol={false}
      align="right"
      fitLength={10}
      style={styles.amountColumn}
    />
  ) : (
    <Amount fen={fen} variant="caption" color="textMuted" fitLength={13} />
  );
}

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
