import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

/** Replaces a screen whose message was deleted while it was open. */
export function DeletedMessageScreen({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScrollScreen header={header}>
      <EmptyState icon="trash" title={t('actions.unavailable.title')}>
        <Button
          variant="tinted"
          title={t('actions.unavailable.action')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </ScrollScreen>
  );
}
