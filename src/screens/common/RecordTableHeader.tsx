import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ColumnTitles} from '../../components/ColumnTitles';
import {colors} from '../../constants/colors';
import {spacing} from '../../constants/spacing';
import {
  CHECKBOX_WIDTH,
  columnStyles,
  type RecordColumns,
} from './recordColumns';

interface RecordTableHeaderProps extends RecordColumns {
  hasCheckbox: boolean;
}

export function RecordTableHeader({
  hasCheckbox,
  hasBuyer,
  hasClerk,
  hasOutstanding,
}: RecordTableHeaderProps): JSX.Element {
  const {t} = useTranslation();
  const buyerStyle = hasClerk ? columnStyles.buyer : columnStyles.flexible;
  const columns = [
    {label: t('terms.receiptAndTime'), style: columnStyles.receipt},
    {label: t('terms.buyer'), style: buyerStyle, isHidden: !hasBuyer},
    {
      label: t('terms.details'),
      style: columnStyles.flexible,
      isHidden: hasBuyer && !hasClerk,
    },
    {label: t('terms.clerk'), style: columnStyles.clerk, isHidden: !hasClerk},
    {label: t('terms.amount'), style: columnStyles.amount},
    {
      label: t('terms.outstanding'),
      style: columnStyles.amount,
      isHidden: !hasOutstanding,
    },
    {label: t('terms.status'), style: columnStyles.status},
  ];
  return (
    <View style={[styles.header, hasCheckbox && styles.checkboxIndent]}>
      <ColumnTitles columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  checkboxIndent: {paddingLeft: CHECKBOX_WIDTH},
});
