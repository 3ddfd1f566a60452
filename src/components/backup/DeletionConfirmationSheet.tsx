import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';

interface DeletionConfirmationSheetProps {
  visible: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeletionConfirmationSheet(props: DeletionConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...props}
      destructive
      icon="trash"
      title={t('backup.delete.title')}
      text={t('backup.delete.text')}
      confirmTitle={t('backup.delete.confirm')}
    >
      <Banner tone="neutral" icon="information-circle" text={t('backup.delete.note')} />
    </ConfirmationSheet>
  );
}
