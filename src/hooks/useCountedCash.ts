import {useQuery, useQueryClient} from '@tanstack/react-query';
import {storageKeys} from '../storage/keys';
import {useAppServices, useBusinessServices} from './useServices';

export interface CountedCash {
  /** In fen; null if the day's cash has not been counted. */
  amount: number | null;
  saveAmount(amount: number): Promise<void>;
}

/** The cash counted for one trading day, which is kept on this device only. */
export function useCountedCash(date: string): CountedCash {
  const {storage} = useAppServices();
  const key = storageKeys.countedCash(
    useBusinessServices().scope.businessId,
    date,
  );
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: [key],
    queryFn: () => storage.read<number>(key),
  });
  return {
    amount: query.data ?? null,
    async saveAmount(amount) {
      await storage.write({[key]: amount});
      queryClient.setQueryData([key], amount);
    },
  };
}
