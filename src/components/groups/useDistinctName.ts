import { useSameNameSuffix } from '@/hooks/useSameNameSuffix';
import type { Person } from '@/types/contact';

/** Returns the name for use in a sentence, with the ID suffix when someone else has that name. */
export function useDistinctName(person: Person | null): string {
  const suffix = useSameNameSuffix(person?.installId ?? null);
  const name = person?.displayName ?? '';
  return suffix === null ? name : `${name} (${suffix})`;
}
