import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {Text} from '../../components/Text';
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
  const hasDetails = hasClerk || !hasBuyer;
  return (
    <View style={[styles.header, hasCheckbox && styles.checkboxIndent]}>
      {renderTitle(t('terms.receiptAndTime'), columnStyles.receipt)}
      {hasBuyer && renderTitle(t('terms.buyer'), buyerStyle)}
      {hasDetails && renderTitle(t('terms.details'), columnStyles.flexible)}
      {hasClerk && renderTitle(t('terms.clerk'), columnStyles.clerk)}
      {renderTitle(t('terms.amount'), columnStyles.amount)}
      {hasOutstanding &&
        renderTitle(t('terms.outstanding'), columnStyles.amount)}
      {renderTitle(t('terms.status'), columnStyles.status)}
    </View>
  );
}

function renderTitle(title: string, style: ViewStyle): JSX.Element {
  return (
    <View style={style}>
      <Text variant="caption" color="textMuted">
        {title}
      </Text>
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
