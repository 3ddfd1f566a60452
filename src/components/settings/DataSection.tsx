import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAllDataSheet } from '@/components/backup/DeleteAllDataSheet';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <>
      <SectionHeading title={t('settings.data.heading')} />
      <Card separatorInset="icon">
        <OptionRow
          icon="archive"
          title={t('backup.create.title')}
          value={lastBackupAt === null ? undefined : formatDate(lastBackupAt)}
          onPress={() => navigation.navigate('Backup')}
        />
        <OptionRow
          icon="refresh"
          title={t('backup.restore.title')}
          onPress={() => navigation.navigate('Restore')}
        />
        <OptionRow
          icon="trash"
          tone="error"
          title={t('backup.delete.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </Card>
      <DeleteAllDataSheet visible={isConfirmingDeletion} onClose={() => setIsConfirmingDeletion(false)} />
    </>
  );
}
