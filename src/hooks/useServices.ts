import { createContext, use, type ComponentType } from 'react';

import type { Billing } from '@/services/billing';

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
