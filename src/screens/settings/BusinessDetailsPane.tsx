import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {ScrollColumn} from '../../components/ScrollColumn';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useDisabledReason} from '../../hooks/useDisabledReason';
import {useLedger} from '../../hooks/useLedger';
import {formatDate, formatHour} from '../../utils/dates';
import {RestrictionNotice} from '../common/RestrictionNotice';
import {DayStartSheet} from './DayStartSheet';
import {RenameBusinessDialog} from './RenameBusinessDialog';
import {TradingDayExample} from './TradingDayExample';

export function BusinessDetailsPane(): JSX.Element {
  const {t} = useTranslation();
  const business = useLedger(view => view.business);
  const isDisabled = useDisabledReason('owner', 'connection') !== undefined;
  const [editedField, setEditedField] = useState<
    'name' | 'dayStartHour' | null
  >(null);
  const closeEditor = (): void => setEditedField(null);
  return (
    <>
      <RestrictionNotice
        clerkMessage={t('settings.business.clerkNotice')}
        offlineMessage={t('settings.business.offlineNotice')}
      />
      <ScrollColumn>
        <Card
          title={t('settings.business.general')}
          isPadded
          headerAccessory={
            <Button
              label={t('settings.business.rename')}
              icon="pencil-outline"
              disabled={isDisabled}
              onPress={() => setEditedField('name')}
              style={styles.headerButton}
            />
          }>
          <DetailRow label={t('businesses.name')}>{business.name}</DetailRow>
          <DetailRow label={t('businesses.currency')}>
            {t('businesses.currencyName')}
          </DetailRow>
          <DetailRow label={t('settings.business.createdOn')}>
            {formatDate(business.createdAt)}
          </DetailRow>
        </Card>
        <Card
          title={t('settings.tradingDay.title')}
          isPadded
          headerAccessory={
            <Button
              label={t('settings.tradingDay.change')}
              icon="clock-edit-outline"
              disabled={isDisabled}
              onPress={() => setEditedField('dayStartHour')}
              style={styles.headerButton}
            />
          }>
          <DetailRow label={t('settings.tradingDay.startsAt')}>
            <Text variant="subtotal">{formatHour(business.dayStartHour)}</Text>
          </DetailRow>
          <TradingDayExample dayStartHour={business.dayStartHour} />
          <Text variant="caption" color="textMuted">
            {t('settings.tradingDay.explanation')}
          </Text>
        </Card>
      </ScrollColumn>
      {editedField === 'name' && (
        <RenameBusinessDialog
          initialName={business.name}
          onClose={closeEditor}
        />
      )}
      {editedField === 'dayStartHour' && (
        <DayStartSheet
          initialHour={business.dayStartHour}
          onClose={closeEditor}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerButton: {marginVertical: spacing.sm},
});
