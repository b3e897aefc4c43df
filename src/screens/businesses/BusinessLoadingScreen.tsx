import type {JSX} from 'react';
import {ErrorState} from '../../components/ErrorState';
import {ScreenFrame} from '../../components/ScreenFrame';
import {Skeleton} from '../../components/Skeleton';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useAppServices} from '../../hooks/useServices';
import {useSession} from '../../hooks/useSession';

interface BusinessLoadingScreenProps {
  userId: string;
  error: unknown;
  onRetry(): void;
}

/** Shown while a business's ledger is read from storage or downloaded for the first time. */
export function BusinessLoadingScreen({
  userId,
  error,
  onRetry,
}: BusinessLoadingScreenProps): JSX.Element {
  const {auth} = useAppServices();
  const businessName = useSession(({session}) => session?.business?.name ?? '');
  const errorMessage = useErrorMessage(error);
  return (
    <ScreenFrame
      title={businessName}
      onBack={() => auth.selectBusiness(userId, null)}>
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={onRetry} />
      ) : (
        <Skeleton />
      )}
    </ScreenFrame>
  );
}
