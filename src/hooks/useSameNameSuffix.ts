import { queryKeys } from '@/stores/query-keys';
import { getIdSuffix, getSameNameSuffixes } from '@/utils/id-suffix';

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

/** Returns the ID suffix of `installId`, long enough to differ from those of the contacts with the same name. */
export function useIdSuffix(installId: string): string {
  return useSameNameSuffix(installId) ?? getIdSuffix(installId);
}

/** Returns `name` for use within a text: "Elif", or "Alex 9C1E" when the name alone is ambiguous. */
export function useDistinctName(installId: string | null, name: string): string {
  const suffix = useSameNameSuffix(installId);
  return suffix === null ? name : `${name} ${suffix}`;
}
