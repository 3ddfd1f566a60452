import { queryKeys } from '@/stores/query-keys';
import type { Contact } from '@/types/contact';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns known people, blocked people and fellow group members, ordered by name. */
export function useContacts(): Contact[] {
  const { contacts } = useServices();
  return useStoredData(queryKeys.contacts, () => contacts.listContacts());
}

export function useContact(installId: string): Contact | null {
  const { contacts } = useServices();
  return useStoredData([...queryKeys.contacts, installId], () => contacts.getContact(installId));
}
