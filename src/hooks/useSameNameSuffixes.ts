import { useMemo } from 'react';

import { getSameNameSuffixes } from '@/utils/id-suffix';

import { useContacts } from './useContacts';

/** Returns the ID suffix of each known contact who shares a name with another, by installId. */
export function useSameNameSuffixes(): ReadonlyMap<string | null, string> {
  const contacts = useContacts();
  return useMemo(() => getSameNameSuffixes(contacts.filter((contact) => contact.known)), [contacts]);
}
