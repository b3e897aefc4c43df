import {useNavigation} from '@react-navigation/native';
import {useState, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Truckload} from '../../api/generated';
import {ActionMenu} from '../../components/ActionMenu';
import {Button} from '../../components/Button';
import {Strip} from '../../components/Strip';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {useLayout} from '../../hooks/useLayout';
import {formatYuan} from '../../ledger/money';
import {calculateLinesTotal} from '../../ledger/settlementLines';
import type {SectionNavigation} from '../../navigation/types';
import {ConfirmWriteDialog} from '../common/ConfirmWriteDialog';
import {TruckloadFormSheet} from './TruckloadFormSheet';
import {TruckloadStatusBadge} from './TruckloadStatusBadge';
import {useEditDisabledReason} from './useEditDisabledReason';
import {useTruckloadSubtitle} from './useTruckloadSubtitle';

interface TruckloadHeaderProps {
  truckload: Truckload;
  onDeleted(): void;
}

export function TruckloadHeader({
  truckload,
  onDeleted,
}: TruckloadHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const {isPhone} = useLayout();
  const [action, setAction] = useState<'edit' | 'delete' | null>(null);
  const {id: truckloadId, plate} = truckload;
  const subtitle = useTruckloadSubtitle(truckload);
  const editDisabledReason = useEditDisabledReason(truckload);
  const hasSalesReason =
    truckload.saleCount > 0 ? t('errors.api.truckload_has_sales') : undefined;

  return (
    <>
      <Strip>
        <View style={styles.titles}>
          <View style={styles.plateRow}>
            <Text
              role="heading"
              variant="title"
              numberOfLines={1}
              style={styles.plate}>
              {plate}
            </Text>
            <TruckloadStatusBadge truckload={truckload} />
          </View>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Button
          label={t('truckloads.sheet.title')}
          icon="file-document-outline"
          isIconOnly={isPhone}
          onPress={() => navigation.navigate('SupplierSheet', {truckloadId})}
        />
        <ActionMenu
          title={plate}
          actions={[
            {
              label: t('truckloads.form.editTitle'),
              icon: 'pencil-outline',
              disabledReason: editDisabledReason,
              onPress: () => setAction('edit'),
            },
            {
              label: t('truckloads.deletion.action'),
              icon: 'trash-can-outline',
              isDestructive: true,
              disabledReason: editDisabledReason ?? hasSalesReason,
              onPress: () => setAction('delete'),
            },
          ]}
        />
      </Strip>
      {action === 'edit' && (
        <TruckloadFormSheet
          truckload={truckload}
          onClose={() => setAction(null)}
        />
      )}
      {action === 'delete' && (
        <ConfirmWriteDialog
          title={t('truckloads.deletion.title', {plate})}
          message={
            truckload.lines.length > 0
              ? t('truckloads.deletion.message', {
                  amount: formatYuan(calculateLinesTotal(truckload)),
                })
              : t('truckloads.deletion.emptyMessage')
          }
          confirmButton={{label: t('common.delete'), variant: 'danger'}}
          successMessage={t('truckloads.deletion.done', {plate})}
          send={api => api.deleteTruckload({path: {truckloadId}})}
          onSuccess={onDeleted}
          onClose={() => setAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
  plateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  plate: {flexShrink: 1},
});
