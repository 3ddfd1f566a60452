import { createContext } from 'react';

import type { Services } from '@/services/create-services';
import type { AppRuntime } from '@/stores/app-runtime';

import { useRequiredContext } from './useRequiredContext';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useServices(): Services {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').services;
}

export function useStores(): AppRuntime['stores'] {
  return useRequiredContext(RuntimeContext, 'RuntimeContext').stores;
}
