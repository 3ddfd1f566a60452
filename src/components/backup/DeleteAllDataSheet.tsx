import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useRestartServices } from '@/hooks/useRestartServices';
import { useServices } from '@/hooks/useServices';

import { DeletionConfirmationSheet } from './DeletionConfirmationSheet';
import { useLockAuthorization } from './useLockAuthorization';

export function DeleteAllDataSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { backup } = useServices();
  const authorize = useLockAuthorization();
  const restartServices = useRestartServices();

  const deletion = useAction(async () => {
    // Deletion removes the locks, after which an older backup would restore the same chats unlocked.
    if (!(await authorize(t('backup.delete.authenticate')))) return;
    backup.stageDeletion();
    restartServices();
  });

  return (
    <DeletionConfirmationSheet
      visible={visible}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
