import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useShallow} from 'zustand/react/shallow';
import type {Truckload} from '../../../api/generated';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {PickerSheet} from '../../../components/PickerSheet';
import {Strip} from '../../../components/Strip';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {radii, sizes, spacing} from '../../../constants/spacing';
import {useLedger} from '../../../hooks/useLedger';
import {buildTruckloadList} from '../../../ledger/truckloadList';
import {setTruckload} from '../../../store/saleFormActions';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useFormStore, useSaleForm} from '../useSaleForm';

const MAX_CHIP_COUNT = 3;

interface TruckloadChoices {
  /** The open truckloads, latest arrival first. */
  truckloads: Truckload[];
  selectedTruckload: Truckload | undefined;
}

function useTruckloadChoices(): TruckloadChoices {
  const truckloadId = useSaleForm(({draft}) => draft.truckloadId);
  const truckloads = useLedger(
    useShallow(view =>
      buildTruckloadList(view.openTruckloads, [], {status: 'open', search: ''}),
    ),
  );
  return {
    truckloads,
    selectedTruckload: truckloads.find(({id}) => id === truckloadId),
  };
}

/** One-tap choices. Tapping the selected truckload again unlinks it. */
export function TruckloadChips(): JSX.Element | null {
  const {t} = useTranslation();
  const {hasTableLayout} = useCheckoutLayout();
  const store = useFormStore();
  const {truckloads, selectedTruckload} = useTruckloadChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (truckloads.length === 0) {
    return null;
  }
  const chips = truckloads.slice(0, MAX_CHIP_COUNT);
  if (selectedTruckload && !chips.includes(selectedTruckload)) {
    chips.splice(-1, 1, selectedTruckload);
  }
  // A lone chip without an indicator looks selected. A full compact row has no room for one.
  const hasIndicator = hasTableLayout || chips.length < MAX_CHIP_COUNT;
  return (
    <Strip style={[styles.strip, !hasTableLayout && styles.compactStrip]}>
      {hasTableLayout && <Icon name="truck-outline" />}
      <View
        role="radiogroup"
        aria-label={t('terms.truckload')}
        style={styles.chips}>
        {chips.map(truckload => {
          const isSelected = truckload === selectedTruckload;
          return (
            <Touchable
              key={truckload.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() =>
                setTruckload(store, isSelected ? null : truckload.id)
              }
              style={[styles.chip, isSelected && styles.selectedChip]}>
              {hasIndicator && (
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  size={20}
                  color={isSelected ? 'accent' : 'textMuted'}
                />
              )}
              <View style={styles.chipLabels}>
                <Text
                  variant="captionBold"
                  color={isSelected ? 'onBrand' : 'brand'}
                  numberOfLines={1}>
                  {truckload.plate}
                </Text>
                <Text
                  variant="caption"
                  color={isSelected ? 'onBrandMuted' : 'textMuted'}
                  allowFontScaling={hasTableLayout}
                  numberOfLines={1}>
                  {truckload.supplier}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button
        label={t('checkout.truckloads.choose')}
        icon={hasTableLayout ? 'chevron-down' : 'truck-outline'}
        isIconOnly
        variant="plain"
        onPress={() => setIsPickerOpen(true)}
        style={styles.pickerButton}
      />
      {isPickerOpen && (
        <TruckloadPicker onClose={() => setIsPickerOpen(false)} />
      )}
    </Strip>
  );
}

/** Replaces the chips on a phone that is too short for their row. */
export function TruckloadSelect(): JSX.Element | null {
  const {t} = useTranslation();
  const {truckloads, selectedTruckload} = useTruckloadChoices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (truckloads.length === 0) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={`${t('checkout.truckloads.choose')} ${selectedTruckload?.plate ?? ''}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.select}>
        <Icon name="truck-outline" size={20} color="brand" />
        <Text
          variant="captionBold"
          color="brand"
          numberOfLines={1}
          style={styles.selectLabel}>
          {selectedTruckload?.plate ?? t('terms.truckload')}
        </Text>
        <Icon name="chevron-down" size={16} color="brand" />
      </Touchable>
      {isPickerOpen && (
        <TruckloadPicker onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

function TruckloadPicker({onClose}: {onClose(): void}): JSX.Element {
  const {t} = useTranslation();
  const store = useFormStore();
  const {truckloads, selectedTruckload} = useTruckloadChoices();
  return (
    <PickerSheet<string | null>
      title={t('checkout.truckloads.choose')}
      options={[
        {value: null, title: t('checkout.truckloads.none')},
        ...truckloads.map(({id, plate, supplier, arrivedOn}) => ({
          value: id,
          title: plate,
          subtitle: `${supplier} · ${arrivedOn}`,
        })),
      ]}
      value={selectedTruckload?.id ?? null}
      onSelect={truckloadId => setTruckload(store, truckloadId)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  strip: {paddingVertical: spacing.xs, paddingRight: spacing.xs},
  compactStrip: {paddingLeft: spacing.md},
  chips: {flex: 1, flexDirection: 'row', gap: 6},
  chip: {
    flex: 1,
    maxWidth: 200,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.brandBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  chipLabels: {flexShrink: 1},
  selectedChip: {borderColor: colors.brand, backgroundColor: colors.brand},
  pickerButton: {marginLeft: -spacing.xs},
  select: {
    maxWidth: 124,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  selectLabel: {flexShrink: 1},
});
