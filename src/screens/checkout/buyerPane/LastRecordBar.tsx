import {useNavigation} from '@react-navigation/native';
import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {colors} from '../../../constants/colors';
import {sizes, spacing} from '../../../constants/spacing';
import {useBuyerName} from '../../../hooks/useBuyerName';
import {useLedgerState} from '../../../hooks/useLedger';
import type {SectionNavigation} from '../../../navigation/types';

/** Opens the record that this device saved last, to check, print or correct it. */
export function LastRecordBar(): JSX.Element | null {
  const {t} = useTranslation();
  const navigation = useNavigation<SectionNavigation>();
  const record = useLedgerState(
    ({view, lastPostedRecord}) =>
      view?.pendingRecords.at(-1) ?? lastPostedRecord,
  );
  const name = useBuyerName(record?.buyerId);
  if (!record) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.push('RecordDetail', {recordId: record.id})}
      style={styles.bar}>
      <Icon name="history" color="brand" />
      <Text color="brand" numberOfLines={1} style={styles.label}>
        {t('checkout.lastRecord', {name})}
      </Text>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  label: {flex: 1},
});
