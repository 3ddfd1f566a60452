import { queryKeys } from '@/stores/query-keys';
import type { Identity } from '@/types/contact';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns null before onboarding. */
export function useOptionalIdentity(): Identity | null {
  const { identity } = useServices();
  return useStoredData([...queryKeys.contacts, 'identity'], () => identity.getIdentity());
}

export function useIdentity(): Identity {
  const identity = useOptionalIdentity();
  if (!identity) throw new Error('useIdentity requires a completed onboarding');
  return identity;
}
