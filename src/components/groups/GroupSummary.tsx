import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useContacts } from '@/hooks/useContacts';
import { useDistinctName } from '@/hooks/useSameNameSuffix';
import type { Chat } from '@/types/chat';

interface GroupSummaryProps {
  chat: Chat;
  /** Absent unless the user is the admin. */
  onEdit?: () => void;
}

export function GroupSummary({ chat, onEdit }: GroupSummaryProps): ReactElement {
  const { t } = useTranslation();
  const hasDescription = chat.description !== '';

  return (
    <View>
      <View style={styles.avatar}>
        <Avatar isGroup id={chat.id} name={chat.name} size={92} />
      </View>
      <AppText centered role="heading" variant="title">
        {chat.name}
      </AppText>
      {hasDescription && (
        <AppText centered selectable variant="detail" color="textMuted" style={styles.description}>
          {chat.description}
        </AppText>
      )}
      {!hasDescription && onEdit && (
        <Button small variant="text" title={t('groups.info.addDescription')} onPress={onEdit} />
      )}
      <GroupStatusBanner chat={chat} />
    </View>
  );
}

/** Renders nothing while the user and the admin are both members. */
function GroupStatusBanner({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const { membership, adminId, recipientIds } = chat;
  const admin = useContacts().find((contact) => contact.installId === adminId) ?? null;
  const adminName = useDistinctName(adminId, admin?.displayName ?? '');

  if (membership !== 'active') {
    return (
      <Banner
        tone="neutral"
        icon="exit-outline"
        title={t(`groups.info.${membership}.title`)}
        text={recipientIds.length > 0 ? t(`groups.info.${membership}.text`) : undefined}
        style={styles.banner}
      />
    );
  }
  if (!admin || recipientIds.includes(admin.installId)) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title={t('groups.info.noAdmin.title')}
      text={t('groups.info.noAdmin.text', { name: adminName })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  avatar: { alignSelf: 'center', marginBottom: theme.spacing.md },
  description: { marginTop: theme.spacing.sm, marginHorizontal: theme.spacing.lg },
  banner: { marginTop: theme.spacing.lg },
}));
