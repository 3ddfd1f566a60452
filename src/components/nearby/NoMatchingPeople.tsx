import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchingPeople(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('groups.picker.noResults.title')} text={t('search.tryAnotherName')} />
  );
}
