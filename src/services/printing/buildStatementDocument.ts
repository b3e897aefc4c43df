import type {TFunction} from 'i18next';
import type {Statement, StatementMovement} from '../../api/generated';
import {formatSignedMoney} from '../../ledger/money';
import type {ReceiptBlock, ReceiptDocument} from '../../types/receipt';
import {formatDate} from '../../utils/dates';
import {describeRecord, formatReceiptNo} from '../../utils/recordText';
import {
  explainMovement,
  listDebtChanges,
  listStatementFields,
} from '../../utils/statementText';
import {
  buildAmountRows,
  buildDocumentHeading,
  type DocumentContext,
} from './documentBlocks';
import {
  BLANK_LINE,
  buildAmountRow,
  buildFooter,
  buildOptionalRow,
  buildTotalRow,
  DIVIDER,
} from './receiptBlocks';

export function buildStatementDocument(
  statement: Statement,
  context: DocumentContext,
): ReceiptDocument {
  const {business, t} = context;
  return [
    ...buildDocumentHeading(
      t('statement.title'),
      listStatementFields(statement, t),
      context,
    ),
    buildAmountRow(t('terms.openingDebt'), statement.openingDebt),
    ...buildOptionalRow(t('terms.openingDeposit'), statement.openingDeposit),
    ...statement.movements.flatMap(movement =>
      buildMovementBlocks(movement, t),
    ),
    DIVIDER,
    ...buildAmountRows(listDebtChanges(statement, t)),
    buildTotalRow(t('statement.closingDebt'), statement.closingDebt),
    buildAmountRow(t('statement.closingDeposit'), statement.closingDeposit),
    BLANK_LINE,
    {type: 'text', text: t('receipts.signature')},
    ...buildFooter(business),
  ];
}

function buildMovementBlocks(
  movement: StatementMovement,
  t: TFunction,
): ReceiptBlock[] {
  const {record, debtChange, runningDebt} = movement;
  const details = [describeRecord(record, t), ...explainMovement(movement, t)];
  return [
    {
      type: 'row',
      label: `${formatDate(record.createdAt)} ${formatReceiptNo(record)}`,
      value: formatSignedMoney(debtChange),
      emphasis: 'bold',
    },
    ...details.map((text): ReceiptBlock => ({
      type: 'text',
      text,
      isIndented: true,
    })),
    {
      ...buildAmountRow(t('statement.runningDebt'), runningDebt),
      isIndented: true,
    },
  ];
}
