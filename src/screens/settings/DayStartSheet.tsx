import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {useLayout} from '../../hooks/useLayout';
import {formatHour} from '../../utils/dates';
import {useBusinessUpdate} from '../common/useBusinessUpdate';
import {TradingDayExample} from './TradingDayExample';

const HOURS = Array.from({length: 24}, (_, hour) => hour);

interface DayStartSheetProps {
  initialHour: number;
  onClose(): void;
}

export function DayStartSheet({
  initialHour,
  onClose,
}: DayStartSheetProps): JSX.Element {
  const {t} = useTranslation();
  const {isPhone} = useLayout();
  const [dayStartHour, setDayStartHour] = useState(initialHour);
  const update = useBusinessUpdate(t('settings.business.saved'), onClose);
  const title = t('settings.tradingDay.sheetTitle');
  return (
    <Sheet title={title} isLocked={update.isPending} onClose={onClose}>
      <View role="radiogroup" aria-label={title} style={styles.hours}>
        {HOURS.map(hour => (
          <Chip
            key={hour}
            label={formatHour(hour)}
            isSelected={hour === dayStartHour}
            onPress={() => setDayStartHour(hour)}
            style={[
              styles.hour,
              isPhone ? styles.fourColumns : styles.sixColumns,
            ]}
          />
        ))}
      </View>
      <TradingDayExample dayStartHour={dayStartHour} />
      {update.errorMessage !== undefined && (
        <Notice tone="danger" message={update.errorMessage} />
      )}
      <Button
        label={t('common.save')}
        variant="primary"
        isLarge
        isLoading={update.isPending}
        onPress={() => update.submit({dayStartHour})}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hours: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  hour: {flexGrow: 1, paddingHorizontal: 0},
  fourColumns: {flexBasis: '21%'},
  sixColumns: {flexBasis: '15%'},
});
