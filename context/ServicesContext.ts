import { createContext, useContext } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { Services } from '@/lib/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
