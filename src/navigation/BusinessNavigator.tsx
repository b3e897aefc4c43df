import {NavigationContainer} from '@react-navigation/native';
import {useCallback, useEffect, type JSX} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import {useAsyncResource} from '../hooks/useAsyncResource';
import {useLedgerState} from '../hooks/useLedger';
import {
  BusinessServicesContext,
  useAppServices,
  useBusinessServices,
} from '../hooks/useServices';
import {useSyncEffects} from '../hooks/useSyncEffects';
import {useSyncStatus} from '../hooks/useSyncStatus';
import {BusinessLoadingScreen} from '../screens/businesses/BusinessLoadingScreen';
import {openBusinessServices} from '../services/openBusinessServices';
import type {StorageScope} from '../storage/keys';
import {describeOperation} from '../utils/operationText';
import {ScreenProviders} from './ScreenProviders';
import {SectionTabs} from './SectionTabs';

/** Opens the business's services, and shows its sections once the ledger is on the device. */
export function BusinessNavigator({
  userId,
  businessId,
}: StorageScope): JSX.Element {
  const app = useAppServices();
  const services = useAsyncResource(
    useCallback(
      signal => openBusinessServices(app, {userId, businessId}, signal),
      [app, userId, businessId],
    ),
  );
  if (!services.value) {
    return (
      <ScreenProviders>
        <BusinessLoadingScreen
          userId={userId}
          error={services.error}
          onRetry={services.retry}
        />
      </ScreenProviders>
    );
  }
  return (
    <BusinessServicesContext value={services.value}>
      <NavigationContainer documentTitle={{enabled: false}}>
        <ScreenProviders>
          <SyncedSections />
        </ScreenProviders>
      </NavigationContainer>
    </BusinessServicesContext>
  );
}

function SyncedSections(): JSX.Element {
  const {t} = useTranslation();
  const {scope, statusStore, requestSync} = useBusinessServices();
  const hasLedger = useLedgerState(({view}) => view !== null);
  const snapshotError = useSyncStatus(({error}) => (hasLedger ? null : error));
  const mergedBuyer = useSyncStatus(status => status.mergedBuyer);
  const rejectedEntry = useSyncStatus(status => status.rejectedEntry);
  useSyncEffects();

  useEffect(() => {
    if (mergedBuyer) {
      showToast(t('common.buyerMerged', mergedBuyer));
      statusStore.setState({mergedBuyer: null});
    }
  }, [mergedBuyer, statusStore, t]);

  useEffect(() => {
    if (rejectedEntry) {
      const entry = describeOperation(rejectedEntry, t);
      showToast(t('review.rejectedToast', {entry}), 'error');
      statusStore.setState({rejectedEntry: null});
    }
  }, [rejectedEntry, statusStore, t]);

  return hasLedger ? (
    <SectionTabs />
  ) : (
    <BusinessLoadingScreen
      userId={scope.userId}
      error={snapshotError}
      onRetry={requestSync}
    />
  );
}
