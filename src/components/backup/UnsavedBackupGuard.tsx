import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/ui/DiscardGuard';

export function UnsavedBackupGuard({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <DiscardGuard
      hasChanges={isEnabled}
      title={t('backup.create.leave.title')}
      text={t('backup.create.leave.text')}
      cancelTitle={t('backup.create.leave.cancel')}
    />
  );
}
