import type {JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog';

export const MAX_ROW_COUNTS = {
  /** At 3x density, about 14,000 of the 16,384 pixels that a bitmap's side can have. */
  image: 60,
  /** About six metres of receipt paper. */
  print: 500,
};

export type OutputFormat = keyof typeof MAX_ROW_COUNTS;

interface RowLimitDialogProps {
  format: OutputFormat;
  rowCount: number;
  onShareSpreadsheet?(): void;
  onClose(): void;
}

/** Refuses a document that is too long for `format`, and offers its spreadsheet if it has one. */
export function RowLimitDialog({
  format,
  rowCount,
  onShareSpreadsheet,
  onClose,
}: RowLimitDialogProps): JSX.Element {
  const {t} = useTranslation();
  const messageKey = onShareSpreadsheet ? 'messageWithSpreadsheet' : 'message';
  const actions = onShareSpreadsheet && [
    {
      label: t('documents.shareSpreadsheet'),
      onPress: (): void => {
        onClose();
        onShareSpreadsheet();
      },
    },
  ];
  return (
    <Dialog
      title={t(`documents.rowLimit.${format}`)}
      message={t(`documents.rowLimit.${messageKey}`, {
        maxRowCount: MAX_ROW_COUNTS[format],
        rowCount,
      })}
      actions={actions}
      onClose={onClose}
    />
  );
}
