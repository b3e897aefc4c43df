import {createContext, useContext} from 'react';
import type {AppServices} from '../services/openAppServices';
import type {BusinessServices} from '../services/openBusinessServices';

export const AppServicesContext = createContext<AppServices | null>(null);
export const BusinessServicesContext = createContext<BusinessServices | null>(
  null,
);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices requires AppServicesContext');
  }
  return services;
}

export function useBusinessServices(): BusinessServices {
  const services = useContext(BusinessServicesContext);
  if (!services) {
    throw new Error('useBusinessServices requires BusinessServicesContext');
  }
  return services;
}
