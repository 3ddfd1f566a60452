import { queryKeys } from '@/stores/query-keys';
import type { Person } from '@/types/contact';
import { getIdSuffix, getSameNameSuffixes } from '@/utils/id-suffix';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Has an entry, by installId, for each contact whose name another contact or the user also has. */
function useSameNameSuffixes(): Record<string, string> {
  const { contacts, identity } = useServices();
  return useStoredData([...queryKeys.contacts, 'sameNameSuffixes'], () => {
    const people = [...contacts.listContacts(), identity.getIdentity()].filter((person) => person !== null);
    return Object.fromEntries(getSameNameSuffixes(people));
  });
}

function appendSuffix(name: string, suffix: string | null | undefined): string {
  return suffix ? `${name} ${suffix}` : name;
}

/** Returns the ID suffix of `installId` when a contact or the user has the same name, and otherwise null. */
export function useSameNameSuffix(installId: string | null): string | null {
  const suffixes = useSameNameSuffixes();
  return installId === null ? null : (suffixes[installId] ?? null);
}

/** Returns the ID suffix of `installId`, long enough to differ from those of the contacts with the same name. */
export function useIdSuffix(installId: string): string {
  return useSameNameSuffix(installId) ?? getIdSuffix(installId);
}

/** Returns `name` for use within a text: "Elif", or "Alex 9C1E" when the name alone is ambiguous. */
export function useDistinctName(installId: string | null, name: string): string {
  return appendSuffix(name, useSameNameSuffix(installId));
}

export function useDistinctNames(people: Person[]): string[] {
  const suffixes = useSameNameSuffixes();
  return people.map(({ installId, displayName }) => appendSuffix(displayName, suffixes[installId]));
}
