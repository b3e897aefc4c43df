import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type JSX, type ReactNode} from 'react';
import {useAppServices} from '../hooks/useServices';

function createQueryClient(): QueryClient {
  // The API client retries reads and the sync loop detects outages, so queries do neither.
  const options = {retry: false, networkMode: 'always'} as const;
  return new QueryClient({
    defaultOptions: {queries: options, mutations: {...options, gcTime: 0}},
  });
}

/** Provides the query cache and the sheet host, and reveals the first screen. */
export function ScreenProviders({
  children,
}: {
  children: ReactNode;
}): JSX.Element {
  const {device} = useAppServices().dependencies;
  const [queryClient] = useState(createQueryClient);
  useEffect(() => device.hideSplashScreen(), [device]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </QueryClientProvider>
  );
}
