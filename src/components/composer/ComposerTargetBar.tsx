import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageThumbnail } from '@/components/attachments/MessageThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { MessageSummaryLine } from '@/components/ui/MessageSummaryLine';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useSenderName } from '@/hooks/useSenderName';
import type { Message } from '@/types/message';

interface ComposerTargetBarProps {
  message: Message;
  isEditing: boolean;
  onCancel: () => void;
}

/** Shows the message that the composer quotes or edits. */
export function ComposerTargetBar({ message, isEditing, onCancel }: ComposerTargetBarProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = useSenderName(message);
  const replyTitle = message.isOwn
    ? t('chat.composer.replyingToSelf')
    : t('chat.composer.replyingTo', { name });

  return (
    <View style={styles.bar}>
      {!isLargeText && <Icon name={isEditing ? 'create-outline' : 'arrow-undo'} size={20} color="primary" />}
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="detailStrong" color="primary" numberOfLines={1}>
          {isEditing ? t('chat.composer.editing') : replyTitle}
        </AppText>
        <MessageSummaryLine message={message} />
      </View>
      <MessageThumbnail message={message} />
      <IconButton
        icon="close"
        iconSize={20}
        label={t(isEditing ? 'chat.composer.cancelEdit' : 'chat.composer.cancelReply')}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.banner,
    backgroundColor: theme.colors.surface,
  },
  texts: { flex: 1, paddingHorizontal: 10, paddingVertical: theme.spacing.sm },
}));
