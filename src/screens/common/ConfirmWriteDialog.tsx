import type {JSX, ReactNode} from 'react';
import type {StallbookApi} from '../../api/generated';
import type {ButtonProps} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {showToast} from '../../components/Toast';
import {useOnlineWrite} from '../../hooks/useOnlineWrite';

interface ConfirmWriteDialogProps {
  title: string;
  message: string;
  closeLabel?: string;
  /** Calls `send`, unless it has an `onPress` of its own. */
  confirmButton: ButtonProps;
  successMessage: string;
  send(api: StallbookApi): Promise<{data: unknown}>;
  /** Called after `onClose`. */
  onSuccess?(): void;
  onClose(): void;
  children?: ReactNode;
}

/** Confirms and sends an idempotent write. A failure stays in the dialog, ready for another try. */
export function ConfirmWriteDialog({
  confirmButton,
  successMessage,
  send,
  onSuccess,
  ...dialogProps
}: ConfirmWriteDialogProps): JSX.Element {
  const write = useOnlineWrite({
    send,
    onSuccess() {
      showToast(successMessage);
      dialogProps.onClose();
      onSuccess?.();
    },
  });
  return (
    <Dialog
      {...dialogProps}
      error={write.errorMessage}
      isLocked={write.isPending}
      actions={[
        {
          isLoading: write.isPending,
          onPress: () => write.submit(),
          ...confirmButton,
        },
      ]}
    />
  );
}
