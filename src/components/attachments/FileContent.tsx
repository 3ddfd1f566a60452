import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { joinLabel } from '@/utils/join-label';

import type { AttachmentViewProps } from './attachment-view-props';
import { getFileIcon, getFileType } from './file-type';
import { TransferFooter } from './TransferFooter';
import { useShareAttachment } from './useShareAttachment';

export function FileContent({
  message,
  attachment,
  transfer,
  colors,
  meta,
  onLongPress,
}: AttachmentViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isLargeText = useIsLargeText();
  const shareAttachment = useShareAttachment(message.id);
  const { fileName, mime, sizeBytes } = attachment;
  const details = [getFileType(fileName) ?? t('messages.kind.file'), formatSize(sizeBytes)];

  const summary = (
    <>
      {!isLargeText && (
        <View style={styles.tile(colors.inset)}>
          <Icon name={getFileIcon(mime)} color={transfer.isFileAvailable ? colors.accent : colors.muted} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={colors.text} numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText variant="mono" color={colors.muted}>
          {transfer.progress?.text ?? details.join(' · ')}
        </AppText>
      </View>
    </>
  );

  return (
    <View style={styles.content}>
      {transfer.isFileAvailable ? (
        <AppPressable
          role="button"
          label={joinLabel(t('attachments.openFile', { fileName }), ...details)}
          feedback="dim"
          style={styles.summary}
          onPress={shareAttachment}
          onLongPress={onLongPress}
        >
          {summary}
        </AppPressable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <TransferFooter transfer={transfer} colors={colors} meta={meta} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingHorizontal: theme.spacing.md, paddingTop: 10, paddingBottom: theme.spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  tile: (fill: ColorName) => ({
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors[fill],
  }),
  texts: { flex: 1, gap: theme.spacing.xxs },
}));
