import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageBubble } from '@/components/chat/MessageBubble';
import { DeletedMessageScreen } from '@/components/message-actions/DeletedMessageScreen';
import { MessageDetails } from '@/components/message-info/MessageDetails';
import { ReceiptSections } from '@/components/message-info/ReceiptSections';
import { ReactionRow } from '@/components/reactions/ReactionRow';
import { Card } from '@/components/ui/Card';
import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useChat } from '@/hooks/useChat';
import { useMessage } from '@/hooks/useMessage';
import type { ScreenProps } from '@/navigation/routes';

export function MessageInfoScreen({ route }: ScreenProps<'MessageInfo'>): ReactElement {
  const { t } = useTranslation();
  const { chatId, messageId } = route.params;
  const chat = useChat(chatId);
  const message = useMessage(chatId, messageId);
  const header = <ScreenHeader title={t('actions.info.title')} />;

  if (!chat || !message || message.deleted) return <DeletedMessageScreen header={header} />;
  return (
    <ScrollScreen header={header}>
      <View style={styles.bubble(message.isOwn)}>
        <MessageBubble chat={chat} message={message} />
      </View>
      {message.isOwn ? (
        <ReceiptSections chat={chat} messageId={messageId} />
      ) : (
        <>
          <SectionHeading title={t('actions.info.from')} />
          <Card>
            <ParticipantRow person={{ installId: message.senderId, displayName: message.senderName }} />
          </Card>
        </>
      )}
      {message.reactions.length > 0 && (
        <>
          <SectionHeading title={t('actions.reactions.title')} />
          <Card separatorInset="avatar">
            {message.reactions.map((reaction) => (
              <ReactionRow key={reaction.user.installId} reaction={reaction} />
            ))}
          </Card>
        </>
      )}
      <MessageDetails message={message} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (isOwn: boolean) => ({
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    maxWidth: '92%',
    marginTop: theme.spacing.md,
    marginBottom: theme.spacing.xs,
  }),
}));
