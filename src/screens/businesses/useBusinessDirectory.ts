import {useQuery} from '@tanstack/react-query';
import type {BusinessWithRole, Invite, StallbookApi} from '../../api/generated';
import {useAppServices} from '../../hooks/useServices';
import {listStoredBusinesses} from '../../storage/ledgerStorage';

interface BusinessDirectory {
  businesses: BusinessWithRole[];
  invites: Invite[];
  /** False until the server has answered. */
  isLoaded: boolean;
  error: unknown;
  /** Resolves with the invites, or null if the request failed. */
  reload(): Promise<Invite[] | null>;
}

/** Until the server answers, lists the businesses on the device, so that they open offline. */
export function useBusinessDirectory(
  api: StallbookApi,
  userId: string,
  isVisible: boolean,
): BusinessDirectory {
  const {storage} = useAppServices();
  const {data, dataUpdatedAt, error, refetch} = useQuery({
    queryKey: ['businesses'],
    async queryFn() {
      const [businesses, invites] = await Promise.all([
        api.listBusinesses(),
        api.listInvites(),
      ]);
      return {businesses: businesses.data, invites: invites.data};
    },
    subscribed: isVisible,
  });
  const stored = useQuery({
    queryKey: ['storedBusinesses'],
    queryFn: () => listStoredBusinesses(storage, userId),
    enabled: !data,
  });
  return {
    businesses: data?.businesses ?? stored.data ?? [],
    invites: data?.invites ?? [],
    isLoaded: data !== undefined,
    error,
    async reload() {
      const result = await refetch();
      // A request cancelled by sign-out resolves with the previous data.
      return result.isSuccess && result.dataUpdatedAt !== dataUpdatedAt
        ? result.data.invites
        : null;
    },
  };
}
