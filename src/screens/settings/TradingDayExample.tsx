import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useLanguage} from '../../hooks/useLanguage';
import {useToday} from '../../hooks/useToday';
import {formatHour, formatMonthDay, shiftDate} from '../../utils/dates';

export function TradingDayExample({
  dayStartHour,
}: {
  dayStartHour: number;
}): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const today = useToday();
  return (
    <Notice
      tone="brand"
      icon="calendar-clock-outline"
      message={t('settings.tradingDay.range', {
        date: formatMonthDay(today, language),
        nextDate: formatMonthDay(shiftDate(today, 1), language),
        time: formatHour(dayStartHour),
      })}
    />
  );
}
