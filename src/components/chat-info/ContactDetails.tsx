import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { ChatLockRow } from '@/components/lock/ChatLockRow';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useContact } from '@/hooks/useContacts';
import { useIdentity } from '@/hooks/useIdentity';
import type { Chat } from '@/types/chat';

import { AutoReconnectRow } from './AutoReconnectRow';
import { BlockRow } from './BlockRow';
import { ClearChatRow } from './ClearChatRow';
import { ContactSummary } from './ContactSummary';
import { InstallIdRow } from './InstallIdRow';

export function ContactDetails({ chat, peerId }: { chat: Chat; peerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const identity = useIdentity();
  const contact = useContact(peerId);
  if (!contact) return null;

  return (
    <>
      <ContactSummary contact={contact} />
      <Card separatorInset="icon">
        <ChatLockRow chat={chat} />
        {!contact.blocked && <AutoReconnectRow contact={contact} />}
      </Card>
      <SectionHeading title={t('settings.chatInfo.idsHeading')} />
      <Card separatorInset="icon">
        <InstallIdRow person={contact} title={contact.displayName} />
        <InstallIdRow person={identity} title={t('common.you')} />
      </Card>
      <Footnote text={t('settings.chatInfo.idsNote', { name: contact.displayName })} />
      <Card separatorInset="icon" style={styles.actions}>
        <ClearChatRow chat={chat} />
        <BlockRow contact={contact} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { marginTop: theme.spacing.xl },
}));
