import { queryKeys } from '@/stores/query-keys';
import { getSameNameSuffixes } from '@/utils/id-suffix';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns the ID suffix of `installId` when a contact or the user has the same name, and otherwise null. */
export function useSameNameSuffix(installId: string | null): string | null {
  const { contacts, identity } = useServices();
  const suffixesByInstallId = useStoredData([...queryKeys.contacts, 'sameNameSuffixes'], () => {
    const people = [...contacts.listContacts(), identity.getIdentity()].filter((person) => person !== null);
    return Object.fromEntries(getSameNameSuffixes(people));
  });
  return installId === null ? null : (suffixesByInstallId[installId] ?? null);
}
