import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { useFormatters } from '@/hooks/useFormatters';
import type { BackupFile } from '@/services/backup/backup-service';

interface BackupFileCardProps {
  file: Pick<BackupFile, 'name' | 'sizeBytes' | 'isEncrypted'>;
  style?: StyleProp<ViewStyle>;
}

export function BackupFileCard({ file, style }: BackupFileCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const protection = t(file.isEncrypted ? 'backup.file.encrypted' : 'backup.file.notEncrypted');
  return (
    <Card style={style}>
      <RowContent
        icon={file.isEncrypted ? 'document-lock' : 'document'}
        title={file.name}
        subtitle={`${formatSize(file.sizeBytes)} · ${protection}`}
      />
    </Card>
  );
}
