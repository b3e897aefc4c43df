import {useQuery} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {useCallback, useState, type JSX, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Buyer} from '../../api/generated';
import {Dialog} from '../../components/Dialog';
import {useAsyncResource} from '../../hooks/useAsyncResource';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useBusinessServices} from '../../hooks/useServices';
import {formatYuan} from '../../ledger/money';
import type {TrackedWrite} from '../../services/UnansweredWrites';
import type {LedgerRecord} from '../../types/ledger';
import {formatDateTime} from '../../utils/dates';
import {formatReceiptNo, getRecordAmount} from '../../utils/recordText';

interface UnansweredWriteGateProps {
  subject: string;
  /** Called instead of `onClose` if the unanswered write was committed. */
  onSaved?(rowId: string): void;
  onClose(): void;
  children?: ReactNode;
}

/** Withholds a form until the Owner has seen the outcome of its subject's unanswered write. */
export function UnansweredWriteGate({
  subject,
  onSaved,
  onClose,
  children,
}: UnansweredWriteGateProps): ReactNode {
  const {t} = useTranslation();
  const {unansweredWrites} = useBusinessServices();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const stored = useAsyncResource(
    useCallback(
      async () => ({write: await unansweredWrites.loadWrite(subject)}),
      [unansweredWrites, subject],
    ),
  );
  const storageError = useErrorMessage(stored.error);
  if (storageError) {
    return (
      <Dialog
        title={t('common.loadFailed')}
        error={storageError}
        onClose={onClose}
      />
    );
  }
  if (!stored.value) {
    return null;
  }
  const {write} = stored.value;
  if (!write || isAcknowledged) {
    return children;
  }
  return (
    <OutcomeDialog
      write={write}
      onSaved={() => (onSaved ? onSaved(write.rowId) : onClose())}
      onNotSaved={() => setIsAcknowledged(true)}
      onClose={onClose}
    />
  );
}

interface OutcomeDialogProps {
  write: TrackedWrite;
  onSaved(): void;
  onNotSaved(): void;
  /** Called while the outcome is still unknown. */
  onClose(): void;
}

function OutcomeDialog({
  write,
  onSaved,
  onNotSaved,
  onClose,
}: OutcomeDialogProps): JSX.Element {
  const {t} = useTranslation();
  const {unansweredWrites} = useBusinessServices();
  const {
    data: row,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['unansweredWrite', write],
    queryFn: () => unansweredWrites.fetchCreatedRow(write),
    gcTime: 0,
  });
  const errorMessage = useErrorMessage(error);

  async function acknowledgeOutcome(): Promise<void> {
    if (row) {
      await unansweredWrites.removeWrite(write);
      onSaved();
    } else {
      // The write stays stored, because a delayed request can still commit it.
      onNotSaved();
    }
  }

  if (row === undefined) {
    return (
      <Dialog
        title={t('common.unansweredWrite.unknownTitle')}
        message={t('common.unansweredWrite.unknownMessage')}
        error={errorMessage}
        closeLabel={t('common.close')}
        actions={[
          {
            label: t('common.retry'),
            isLoading: isFetching,
            onPress: () => refetch(),
          },
        ]}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t(
        row
          ? 'common.unansweredWrite.savedTitle'
          : 'common.unansweredWrite.notSavedTitle',
      )}
      message={
        row
          ? t('common.unansweredWrite.savedMessage', {
              description: describeRow(row, t),
            })
          : t('common.unansweredWrite.notSavedMessage')
      }
      closeLabel={t('common.unansweredWrite.acknowledge')}
      onClose={acknowledgeOutcome}
    />
  );
}

function describeRow(row: Buyer | LedgerRecord, t: TFunction): string {
  return 'receiptNo' in row
    ? `${t(`terms.recordType.${row.type}`)} ${formatReceiptNo(row)} · ${formatYuan(getRecordAmount(row))} · ${formatDateTime(row.createdAt)}`
    : row.name;
}
