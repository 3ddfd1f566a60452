import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { rowStyles } from '@/components/ui/row-styles';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import type { BackupFile } from '@/services/backup/backup-service';

interface BackupFileCardProps {
  file: Pick<BackupFile, 'name' | 'sizeBytes' | 'isEncrypted'>;
  style?: StyleProp<ViewStyle>;
}

export function BackupFileCard({ file, style }: BackupFileCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isLargeText = useIsLargeText();
  const protection = t(file.isEncrypted ? 'backup.file.encrypted' : 'backup.file.notEncrypted');
  return (
    <Card style={style}>
      <View style={rowStyles.row}>
        {!isLargeText && <IconTile icon={file.isEncrypted ? 'document-lock' : 'document'} size={40} />}
        <View style={rowStyles.texts}>
          <AppText variant="detail">{file.name}</AppText>
          <AppText variant="footnote" color="textMuted">
            {formatSize(file.sizeBytes)} · {protection}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
