import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {Text} from '../../components/Text';
import {TextInput} from '../../components/TextInput';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {STANDARD_LABELS} from '../../ledger/settlementLines';
import type {SettlementLineForm} from './useSettlementLineForm';

interface LineLabelFieldProps {
  form: SettlementLineForm;
  isLocked: boolean;
}

/** The standard labels as one-tap choices, and an input for any other label. */
export function LineLabelField({
  form,
  isLocked,
}: LineLabelFieldProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const {error, ...inputProps} = form.typedLabel.inputProps;
  return (
    <View style={styles.field}>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <View
        role="radiogroup"
        aria-label={t('truckloads.line.label')}
        style={styles.chips}>
        {STANDARD_LABELS.map(label => (
          <Chip
            key={label}
            label={t(`truckloads.labels.${label}`)}
            isSelected={form.values.label === label}
            disabled={isLocked}
            onPress={() => {
              Keyboard.dismiss();
              form.selectLabel(label);
            }}
            style={isPhone ? styles.phoneChip : styles.chip}
          />
        ))}
      </View>
      <TextInput
        aria-label={t('truckloads.line.typedLabel')}
        placeholder={t('truckloads.line.typedLabel')}
        icon="tag-outline"
        returnKeyType="done"
        editable={!isLocked}
        isInvalid={error !== undefined}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {flexGrow: 1, flexBasis: '30%'},
  // A long label widens its chip, because a third of the row is too narrow at a large font scale.
  phoneChip: {flexGrow: 1, minWidth: '26%', paddingHorizontal: 2},
});
