import type { Person } from '@/types/contact';

import { foldForSearch } from './text';

const MIN_SUFFIX_LENGTH = 4;

/** Returns the last `length` hex digits of `installId` in upper case. */
export function getIdSuffix(installId: string, length: number = MIN_SUFFIX_LENGTH): string {
  return installId.replaceAll('-', '').slice(-length).toUpperCase();
}

/** Names that differ only in case or diacritics are easy to confuse, so they form one group. */
function groupInstallIdsByName(people: readonly Person[]): string[][] {
  const installIdsByName = new Map<string, Set<string>>();
  for (const { installId, displayName } of people) {
    const name = foldForSearch(displayName);
    installIdsByName.set(name, (installIdsByName.get(name) ?? new Set<string>()).add(installId));
  }
  return Array.from(installIdsByName.values(), (installIds) => [...installIds]);
}

function getUniqueSuffix(installId: string, sameNameIds: string[]): string {
  const otherIds = sameNameIds.filter((otherId) => otherId !== installId);
  let length = MIN_SUFFIX_LENGTH;
  while (otherIds.some((otherId) => getIdSuffix(otherId, length) === getIdSuffix(installId, length))) {
    length += 1;
  }
  return getIdSuffix(installId, length);
}

function getSuffixesByInstallId(groups: string[][]): Map<string, string> {
  return new Map(
    groups.flatMap((group) =>
      group.map((installId) => [installId, getUniqueSuffix(installId, group)] as const),
    ),
  );
}

/** Returns everyone's suffix by installId. A suffix grows until no person of the same name shares it. */
export function getIdSuffixes(people: readonly Person[]): Map<string, string> {
  return getSuffixesByInstallId(groupInstallIdsByName(people));
}

/** Like `getIdSuffixes`, but has entries only for the people who share a name. */
export function getSameNameSuffixes(people: readonly Person[]): Map<string, string> {
  return getSuffixesByInstallId(groupInstallIdsByName(people).filter((group) => group.length > 1));
}
