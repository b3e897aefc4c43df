import {format} from 'date-fns/format';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar as MonthGrid, type DateData} from 'react-native-calendars';
import type {DayProps} from 'react-native-calendars/src/calendar/day';
import {colors} from '../constants/colors';
import {radii, sizes} from '../constants/spacing';
import type {DateRange} from '../utils/dateRanges';
import {Button} from './Button';
import {Text} from './Text';
import {Touchable} from './Touchable';

const GRID_THEME = {weekVerticalMargin: 1};

interface CalendarProps {
  range: DateRange;
  initialDate: string;
  maxDate?: string;
  onDatePress(date: string): void;
}

/** A month of `YYYY-MM-DD` dates, with `range` highlighted. */
export function Calendar({
  range,
  initialDate,
  maxDate,
  onDatePress,
}: CalendarProps): JSX.Element {
  function renderDay({
    date,
  }: Omit<DayProps, 'date'> & {date?: DateData}): JSX.Element | null {
    if (!date) {
      return null;
    }
    const {dateString, day} = date;
    const {from = '', to = ''} = range;
    const isEnd = dateString === from || dateString === to;
    const isDisabled = maxDate !== undefined && dateString > maxDate;
    return (
      <Touchable
        aria-label={dateString}
        disabled={isDisabled}
        onPress={() => onDatePress(dateString)}
        style={[
          styles.day,
          from < dateString && dateString < to && styles.innerDay,
          isEnd && styles.endDay,
          isDisabled && styles.disabledDay,
        ]}>
        <Text
          variant={isEnd ? 'bodyBold' : 'body'}
          color={isEnd ? 'onBrand' : 'text'}>
          {day}
        </Text>
      </Touchable>
    );
  }

  return (
    <MonthGrid
      initialDate={initialDate}
      firstDay={1}
      hideExtraDays
      theme={GRID_THEME}
      style={styles.grid}
      customHeader={MonthHeader}
      dayComponent={renderDay}
    />
  );
}

interface MonthHeaderProps {
  month: {getFullYear(): number; getMonth(): number};
  addMonth(monthCount: number): void;
}

function MonthHeader({month, addMonth}: MonthHeaderProps): JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      <View style={styles.row}>
        <Button
          label={t('common.dates.previousMonth')}
          icon="chevron-left"
          isIconOnly
          variant="plain"
          onPress={() => addMonth(-1)}
        />
        <Text variant="rowTitle" align="center" style={styles.cell}>
          {format(
            new Date(month.getFullYear(), month.getMonth()),
            t('common.dates.monthFormat'),
          )}
        </Text>
        <Button
          label={t('common.dates.nextMonth')}
          icon="chevron-right"
          isIconOnly
          variant="plain"
          onPress={() => addMonth(1)}
        />
      </View>
      <View style={styles.row}>
        {t('common.dates.weekdays')
          .split(',')
          .map(weekday => (
            <Text
              key={weekday}
              variant="caption"
              color="textMuted"
              align="center"
              style={styles.cell}>
              {weekday}
            </Text>
          ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay in position from month to month.
  grid: {minHeight: 368, paddingLeft: 0, paddingRight: 0},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
  day: {
    height: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  innerDay: {backgroundColor: colors.brandTint},
  endDay: {borderRadius: radii.control, backgroundColor: colors.brand},
  disabledDay: {opacity: 0.35},
});
