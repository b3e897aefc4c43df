import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {ProductPrice} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import {MAX_NAME_LENGTH, MAX_UNIT_LENGTH} from '../../../constants/limits';
import {spacing} from '../../../constants/spacing';
import {useTextField, validateFields} from '../../../hooks/useTextField';
import {normalizeName} from '../../../ledger/names';
import type {ProductChoice} from '../../../ledger/saleDraft';
import {searchByName} from '../../../utils/search';
import {ProductTile} from '../form/ProductTile';

const MAX_SUGGESTION_COUNT = 20;

interface ProductSheetProps {
  prices: readonly ProductPrice[];
  onSelect(choice: ProductChoice): void;
  onClose(): void;
}

/** Finds a past product or names a new one, then closes. */
export function ProductSheet({
  prices,
  onSelect,
  onClose,
}: ProductSheetProps): JSX.Element {
  const {t} = useTranslation();
  const [chosenUnit, setChosenUnit] = useState<string>();
  const [isUnitTyped, setIsUnitTyped] = useState(false);
  const name = useTextField('', {maxLength: MAX_NAME_LENGTH, isRequired: true});
  const typedUnit = useTextField('', {
    maxLength: MAX_UNIT_LENGTH,
    isRequired: true,
  });

  const matches = searchByName(prices, name.value, price => price.product);
  const exactMatch = matches.find(
    price => normalizeName(price.product) === normalizeName(name.value),
  );
  const units = [
    ...new Set(
      t('checkout.products.units')
        .split(',')
        .concat(exactMatch?.unit ?? [], chosenUnit ?? []),
    ),
  ];
  const unit = isUnitTyped
    ? typedUnit.value
    : (chosenUnit ?? exactMatch?.unit ?? units[0] ?? '');

  function selectProduct(choice: ProductChoice): void {
    onSelect(choice);
    onClose();
  }

  function submitTypedProduct(): void {
    if (isUnitTyped ? validateFields(name, typedUnit) : name.validate()) {
      selectProduct(
        exactMatch?.unit === unit
          ? exactMatch
          : {product: exactMatch?.product ?? name.value, unit, unitPrice: null},
      );
    }
  }

  return (
    <Sheet
      title={t('checkout.products.add')}
      hasUnsavedChanges={name.isDirty && matches.length === 0}
      onClose={onClose}>
      <TextField
        label={t('checkout.products.name')}
        placeholder={t('checkout.products.namePlaceholder')}
        icon="magnify"
        autoFocus
        {...name.inputProps}
      />
      {matches.length > 0 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.suggestionArea}
          contentContainerStyle={styles.suggestions}>
          {matches.slice(0, MAX_SUGGESTION_COUNT).map(price => (
            <ProductTile
              key={price.product}
              price={price}
              onPress={selectProduct}
            />
          ))}
        </ScrollView>
      ) : (
        <Notice
          tone="brand"
          message={t('checkout.products.newProduct')}
          style={styles.suggestionArea}
        />
      )}
      <Field label={t('checkout.products.unit')}>
        <View
          role="radiogroup"
          aria-label={t('checkout.products.unit')}
          style={styles.units}>
          {units.map(option => (
            <Chip
              key={option}
              label={option}
              isSelected={!isUnitTyped && option === unit}
              onPress={() => {
                setChosenUnit(option);
                setIsUnitTyped(false);
              }}
              style={styles.unit}
            />
          ))}
          <Chip
            label={t('checkout.products.other')}
            isSelected={isUnitTyped}
            onPress={() => setIsUnitTyped(true)}
            style={styles.unit}
          />
        </View>
      </Field>
      {isUnitTyped && (
        <TextField
          label={t('checkout.products.otherUnit')}
          autoCapitalize="none"
          autoFocus
          {...typedUnit.inputProps}
        />
      )}
      <Button
        label={t('checkout.products.confirm')}
        variant="primary"
        isLarge
        onPress={submitTypedProduct}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // One height with or without matches, so that the sheet does not move while typing.
  suggestionArea: {flexGrow: 0, minHeight: 62},
  suggestions: {gap: spacing.sm},
  units: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  unit: {flexGrow: 1, minWidth: 64},
});
