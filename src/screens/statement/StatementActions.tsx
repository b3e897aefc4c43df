import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import type {Statement} from '../../api/generated';
import {useLanguage} from '../../hooks/useLanguage';
import {useSpreadsheetExport} from '../../hooks/useSpreadsheetExport';
import {buildStatementDocument} from '../../services/printing/buildStatementDocument';
import {ExportDialog} from '../common/ExportDialog';
import {DocumentActions} from '../documents/DocumentActions';
import {MovementRow, StatementClosing, StatementOpening} from './StatementRows';

interface StatementActionsProps {
  statement: Statement;
  unsyncedCount: number;
}

export function StatementActions({
  statement,
  unsyncedCount,
}: StatementActionsProps): JSX.Element {
  const {t} = useTranslation();
  const language = useLanguage();
  const {buyer, fromDate, toDate, movements} = statement;
  const name = `${t('statement.title')} ${buyer.name}`;
  const spreadsheetExport = useSpreadsheetExport({
    fileName: name,
    download: (api, options) =>
      api.exportStatement({
        path: {buyerId: buyer.id},
        query: {from: fromDate, to: toDate, language},
        ...options,
      }),
  });
  return (
    <>
      <DocumentActions
        name={name}
        rowCount={movements.length}
        unsyncedCount={unsyncedCount}
        buildDocument={context => buildStatementDocument(statement, context)}
        imageContent={<StatementImage statement={statement} />}
        onShareSpreadsheet={spreadsheetExport.start}
      />
      <ExportDialog {...spreadsheetExport} />
    </>
  );
}

/** Renders every row, which the virtualized list on screen does not. */
function StatementImage({statement}: {statement: Statement}): JSX.Element {
  return (
    <>
      <StatementOpening statement={statement} isNarrow />
      {statement.movements.map(movement => (
        <MovementRow key={movement.record.id} movement={movement} isNarrow />
      ))}
      <StatementClosing statement={statement} />
    </>
  );
}
