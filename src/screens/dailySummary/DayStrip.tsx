import {useState, type JSX, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {DateSheet} from '../../components/DateSheet';
import {Strip} from '../../components/Strip';
import {spacing} from '../../constants/spacing';
import {useLanguage} from '../../hooks/useLanguage';
import {shiftDate} from '../../utils/dates';
import {describeDay} from '../../utils/describeDay';

interface DayStripProps {
  date: string;
  today: string;
  onChange(date: string): void;
  /** Shown at the right end. */
  children: ReactNode;
}

export function DayStrip({
  date,
  today,
  onChange,
  children,
}: DayStripProps): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Strip style={styles.strip}>
      <View style={styles.picker}>
        <Button
          label={t('dailySummary.previousDay')}
          icon="chevron-left"
          isIconOnly
          variant="plain"
          onPress={() => onChange(shiftDate(date, -1))}
        />
        <Button
          label={describeDay(date, today, language, t)}
          icon="calendar-outline"
          variant="plain"
          onPress={() => setIsPickerOpen(true)}
          style={styles.dateButton}
        />
        <Button
          label={t('dailySummary.nextDay')}
          icon="chevron-right"
          isIconOnly
          variant="plain"
          disabled={date >= today}
          onPress={() => onChange(shiftDate(date, 1))}
          style={date >= today && styles.disabledArrow}
        />
      </View>
      {children}
      {isPickerOpen && (
        <DateSheet
          title={t('dailySummary.day')}
          date={date}
          maxDate={today}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Strip>
  );
}

const styles = StyleSheet.create({
  strip: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xs,
    paddingVertical: 0,
  },
  picker: {flexShrink: 1, flexDirection: 'row'},
  dateButton: {flexShrink: 1, minWidth: 184, paddingHorizontal: spacing.xs},
  disabledArrow: {opacity: 0.35},
});
