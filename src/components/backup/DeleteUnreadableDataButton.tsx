import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useAdapters } from '@/hooks/useAdapters';
import { useRestartServices } from '@/hooks/useRestartServices';
import { commitDeletion } from '@/services/backup/staged-changes';

import { DeletionConfirmationSheet } from './DeletionConfirmationSheet';

/** Delete all data after a failed startup, when there are no services. */
export function DeleteUnreadableDataButton(): ReactElement {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const restartServices = useRestartServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAllData(): void {
    try {
      commitDeletion(adapters);
    } catch (error) {
      // The restart then fails as before, and shows its screen again.
      adapters.system.logError(error);
    }
    restartServices();
  }

  return (
    <>
      <Button
        title={t('backup.delete.action')}
        variant="destructiveText"
        onPress={() => setIsConfirming(true)}
      />
      <DeletionConfirmationSheet
        visible={isConfirming}
        onConfirm={deleteAllData}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
