import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Statement, StatementMovement} from '../../api/generated';
import {Text} from '../../components/Text';
import {spacing} from '../../constants/spacing';
import {formatMoney, formatSignedMoney} from '../../ledger/money';
import {formatDateTime} from '../../utils/dates';
import {describeRecord, formatReceiptNo} from '../../utils/recordText';
import {
  explainMovement,
  listDebtChanges,
  listStatementFields,
} from '../../utils/statementText';
import {DocumentHeading} from '../documents/DocumentHeading';
import {DocumentRow, DocumentTotal} from '../documents/DocumentRow';

interface StatementOpeningProps {
  statement: Statement;
  isNarrow: boolean;
}

/** Everything above the movements: heading, summary, column titles and opening balances. */
export function StatementOpening({
  statement,
  isNarrow,
}: StatementOpeningProps): JSX.Element {
  const {t} = useTranslation();
  const {openingDebt, openingDeposit, closingDebt} = statement;
  return (
    <View>
      <DocumentHeading
        title={t('statement.title')}
        fields={listStatementFields(statement, t)}
        figures={[
          {label: t('terms.openingDebt'), fen: openingDebt},
          ...listDebtChanges(statement, t),
          {
            label: t('statement.closingDebt'),
            fen: closingDebt,
            color: closingDebt > 0 ? 'danger' : 'text',
          },
        ]}
        isNarrow={isNarrow}
      />
      <DocumentRow
        kind="header"
        title={t('terms.details')}
        cells={[
          {text: t('statement.debtChange'), variant: 'caption'},
          {text: t('statement.runningDebt')},
        ]}
        isStacked={isNarrow}
      />
      <DocumentRow
        kind="subtotal"
        title={t('terms.openingDebt')}
        captions={
          openingDeposit === 0
            ? []
            : [`${t('terms.openingDeposit')} ${formatMoney(openingDeposit)}`]
        }
        cells={[{text: formatMoney(openingDebt)}]}
      />
    </View>
  );
}

interface MovementRowProps {
  movement: StatementMovement;
  isNarrow: boolean;
  onPress?(): void;
}

export function MovementRow({
  movement,
  isNarrow,
  onPress,
}: MovementRowProps): JSX.Element {
  const {t} = useTranslation();
  const {record, debtChange, runningDebt} = movement;
  const captions = [
    `${formatReceiptNo(record)} · ${formatDateTime(record.createdAt)}`,
    explainMovement(movement, t).join(' · '),
  ];
  return (
    <DocumentRow
      title={describeRecord(record, t)}
      captions={captions.filter(caption => caption !== '')}
      cells={[
        {
          text: formatSignedMoney(debtChange),
          color: debtChange < 0 ? 'success' : 'text',
        },
        {text: formatMoney(runningDebt), variant: 'bodyBold'},
      ]}
      isStacked={isNarrow}
      onPress={onPress}
    />
  );
}

export function StatementClosing({
  statement,
}: {
  statement: Statement;
}): JSX.Element {
  const {t} = useTranslation();
  return (
    <View>
      {statement.movements.length === 0 && (
        <Text color="textMuted" align="center" style={styles.emptyMessage}>
          {t('statement.noMovements')}
        </Text>
      )}
      <DocumentTotal
        label={t('statement.closingDebt')}
        fen={statement.closingDebt}
      />
      <DocumentRow
        kind="subtotal"
        title={t('statement.closingDeposit')}
        cells={[{text: formatMoney(statement.closingDeposit)}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emptyMessage: {paddingTop: spacing.xl, paddingBottom: spacing.md},
});
