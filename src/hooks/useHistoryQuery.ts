import {useIsFocused} from '@react-navigation/native';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {StallbookApi} from '../api/generated';
import {useBusinessServices} from './useServices';

/** Reads server data that the device does not cache. It reloads after a pull while its screen is focused. */
export function useHistoryQuery<Data>(
  queryKey: QueryKey,
  fetchData: (api: StallbookApi) => Promise<{data: Data}>,
  {enabled = true}: {enabled?: boolean} = {},
): UseQueryResult<Data> {
  const {api} = useBusinessServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await fetchData(api)).data,
    enabled,
    subscribed: useIsFocused(),
  });
}
