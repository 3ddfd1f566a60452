import type { TFunction } from 'i18next';

/** Returns "Elif, Jonas and Mert". Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: string[]): string {
  const last = items.at(-1) ?? '';
  return items.length < 2 ? last : t('common.list', { others: items.slice(0, -1).join(', '), last });
}
