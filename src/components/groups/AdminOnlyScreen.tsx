import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces an admin's screen when the user loses the role while it is open. */
export function AdminOnlyScreen({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={header}>
      <EmptyState icon="people" title={t('groups.adminOnly.title')} text={t('groups.adminOnly.text')}>
        <Button variant="tinted" title={t('common.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </ScrollScreen>
  );
}
