import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../constants/spacing';
import {useLayout} from '../hooks/useLayout';
import {
  DATE_PRESETS,
  describeDateSelection,
  resolveDateRange,
  type DateSelection,
} from '../utils/dateRanges';
import {Button} from './Button';
import {Calendar} from './Calendar';
import {Chip} from './Chip';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface DateRangeSheetProps {
  selection: DateSelection;
  today: string;
  onSelect(selection: DateSelection): void;
  onClose(): void;
}

/** A preset applies in one tap; a custom range takes its first day, its last day and Apply. */
export function DateRangeSheet({
  selection,
  today,
  onSelect,
  onClose,
}: DateRangeSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const [draft, setDraft] = useState(selection);
  const [firstDate, setFirstDate] = useState<string | null>(null);

  function applySelection(nextSelection: DateSelection): void {
    onSelect(nextSelection);
    onClose();
  }

  function handleDatePress(date: string): void {
    const otherDate = firstDate ?? date;
    setDraft(
      otherDate < date
        ? {from: otherDate, to: date}
        : {from: date, to: otherDate},
    );
    setFirstDate(firstDate ? null : date);
  }

  return (
    <Sheet title={t('common.dates.range')} maxWidth={620} onClose={onClose}>
      <View style={[styles.body, !isPhone && styles.sideBySide]}>
        <View
          style={[
            styles.presets,
            isPhone ? styles.presetRows : styles.presetColumn,
          ]}>
          {DATE_PRESETS.map(preset => (
            <Chip
              key={preset}
              label={t(`common.dates.${preset}`)}
              isSelected={draft === preset}
              onPress={() => applySelection(preset)}
              style={styles.preset}
            />
          ))}
        </View>
        <View style={!isPhone && styles.fill}>
          <Calendar
            range={resolveDateRange(draft, today)}
            initialDate={resolveDateRange(selection, today).to ?? today}
            maxDate={today}
            onDatePress={handleDatePress}
          />
        </View>
      </View>
      <View style={styles.footer}>
        <Text color="textMuted" style={styles.fill}>
          {firstDate
            ? t('common.dates.chooseLastDay')
            : describeDateSelection(draft, t)}
        </Text>
        <Button
          label={t('common.dates.apply')}
          variant="primary"
          onPress={() => applySelection(draft)}
          style={styles.applyButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: {columnGap: spacing.xl, rowGap: spacing.xs},
  sideBySide: {flexDirection: 'row'},
  presets: {gap: 6},
  presetRows: {flexDirection: 'row', flexWrap: 'wrap'},
  presetColumn: {width: 148},
  preset: {flexGrow: 1},
  footer: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  applyButton: {minWidth: 112},
  fill: {flex: 1},
});
