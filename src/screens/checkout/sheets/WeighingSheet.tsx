import {useCallback, useRef, useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Keypad} from '../../../components/Keypad';
import {Notice} from '../../../components/Notice';
import {NumberField} from '../../../components/NumberField';
import {Sheet} from '../../../components/Sheet';
import {spacing} from '../../../constants/spacing';
import {useLedger} from '../../../hooks/useLedger';
import {findPrice} from '../../../ledger/productChoices';
import {
  addGrossField,
  applyKeyToWeighing,
  buildWeighing,
  createWeighingDraft,
  findWeighingError,
  focusWeighingField,
  type WeighingFocus,
} from '../../../ledger/weighingDraft';
import {setLineWeighing} from '../../../store/saleFormActions';
import type {DraftLine} from '../../../types/saleDraft';
import type {KeypadKey} from '../../../utils/keypadInput';
import {useCheckoutLayout} from '../useCheckoutLayout';
import {useFormStore} from '../useSaleForm';
import {NetWeightSummary} from './NetWeightSummary';

interface WeighingSheetProps {
  line: DraftLine;
  onClose(): void;
}

/** Sets a line's quantity to its gross weights less the tare of its packages. */
export function WeighingSheet({
  line,
  onClose,
}: WeighingSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone, keyHeight} = useCheckoutLayout();
  const store = useFormStore();
  const lastTare = useLedger(
    view => findPrice(view.productPrices, line.product)?.tarePerPackage ?? null,
  );
  const [draft, setDraft] = useState(() => createWeighingDraft(line, lastTare));
  const [isDirty, setIsDirty] = useState(false);
  const [showsError, setShowsError] = useState(false);
  const grossListRef = useRef<ScrollView>(null);
  const weighing = buildWeighing(draft);
  const errorCode = findWeighingError(weighing);

  const handleKeyPress = useCallback((key: KeypadKey) => {
    setDraft(current => applyKeyToWeighing(current, key));
    setIsDirty(true);
  }, []);
  const handleAddPress = useCallback(() => setDraft(addGrossField), []);

  function applyWeighing(): void {
    if (errorCode) {
      setShowsError(true);
    } else {
      setLineWeighing(store, line.id, weighing);
      onClose();
    }
  }

  function renderField(
    focus: WeighingFocus,
    label: string,
    text: string,
  ): JSX.Element {
    return (
      <NumberField
        key={focus}
        label={label}
        text={text}
        isFocused={draft.focus === focus}
        onPress={() => setDraft(focusWeighingField(draft, focus))}
        style={styles.numberField}
      />
    );
  }

  return (
    <Sheet
      title={t('checkout.weighing.title', {product: line.product})}
      maxWidth={740}
      hasUnsavedChanges={isDirty}
      onClose={onClose}>
      <View style={[styles.body, !isPhone && styles.sideBySide]}>
        <View style={[styles.column, !isPhone && styles.fill]}>
          <Field label={t('checkout.weighing.grossWeights', {unit: line.unit})}>
            <ScrollView
              ref={grossListRef}
              nestedScrollEnabled
              onContentSizeChange={() =>
                grossListRef.current?.scrollToEnd({animated: false})
              }
              style={styles.grossList}
              contentContainerStyle={styles.grossFields}>
              {draft.grossTexts.map((text, index) =>
                renderField(
                  index,
                  t('checkout.weighing.grossWeight', {position: index + 1}),
                  text,
                ),
              )}
            </ScrollView>
          </Field>
          <View style={styles.tareFields}>
            <View style={styles.fill}>
              <Field label={t('checkout.weighing.packageCount')}>
                {renderField(
                  'packageCount',
                  t('checkout.weighing.packageCount'),
                  String(weighing.packageCount),
                )}
              </Field>
            </View>
            <View style={styles.fill}>
              <Field label={t('checkout.weighing.tare')}>
                {renderField(
                  'tare',
                  t('checkout.weighing.tare'),
                  draft.tareText,
                )}
              </Field>
            </View>
          </View>
          <View style={styles.result}>
            {showsError && errorCode ? (
              <Notice
                tone="danger"
                message={t(`checkout.weighing.errors.${errorCode}`)}
              />
            ) : (
              <NetWeightSummary weighing={weighing} unit={line.unit} />
            )}
          </View>
        </View>
        <View style={[styles.column, !isPhone && styles.fill]}>
          <Keypad
            keyHeight={keyHeight}
            onKeyPress={handleKeyPress}
            actionLabel={t('checkout.weighing.add')}
            onActionPress={handleAddPress}
          />
          <Button
            label={t('common.done')}
            variant="primary"
            isLarge
            onPress={applyWeighing}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {rowGap: spacing.md, columnGap: spacing.xl},
  sideBySide: {flexDirection: 'row'},
  column: {justifyContent: 'space-between', gap: spacing.md},
  fill: {flex: 1},
  grossList: {flexGrow: 0, maxHeight: 104},
  grossFields: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  numberField: {minWidth: 76},
  tareFields: {flexDirection: 'row', gap: spacing.sm},
  result: {flexGrow: 1, justifyContent: 'flex-end'},
});
