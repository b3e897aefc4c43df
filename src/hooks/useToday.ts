import {useSyncExternalStore} from 'react';
import type {Unsubscribe} from '../types/dependencies';
import {getTradingDate} from '../utils/dates';
import {useLedger} from './useLedger';
import {useBusinessServices} from './useServices';

const CLOCK_CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns the current trading day as `YYYY-MM-DD`. */
export function useToday(): string {
  const {getTime} = useBusinessServices();
  const dayStartHour = useLedger(({business}) => business.dayStartHour);
  return useSyncExternalStore(subscribeToClock, () =>
    getTradingDate(getTime(), dayStartHour),
  );
}
