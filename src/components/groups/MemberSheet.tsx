import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { OptionRow } from '@/components/ui/OptionRow';
import { Separator } from '@/components/ui/Separator';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useOpenDirectChat } from '@/hooks/useOpenChat';
import { useServices } from '@/hooks/useServices';
import type { ChatMember } from '@/types/chat';

import { MemberRow } from './MemberRow';

interface MemberSheetProps {
  /** Null hides the sheet. */
  member: ChatMember | null;
  /** Absent unless the user is the admin. */
  onRemove?: () => void;
  onClose: () => void;
}

export function MemberSheet({ member, onRemove, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const openDirectChat = useOpenDirectChat();
  const unblock = useAction((blockedMember: ChatMember) => contacts.setBlocked(blockedMember, false));
  const name = member?.displayName ?? '';

  return (
    <Sheet hideTitle edgeToEdge visible={member !== null} title={name} onClose={onClose}>
      {member && (
        <>
          <MemberRow member={member} />
          {member.blocked && (
            <Banner tone="neutral" icon="ban" text={t('groups.info.blockedNote')} style={styles.banner} />
          )}
          <Separator inset="none" />
          <View style={styles.actions}>
            <OptionRow
              icon="chatbubble"
              title={t('groups.member.message', { name })}
              onPress={() => openDirectChat(member.installId)}
            />
            {member.blocked && (
              <OptionRow
                icon="ban"
                tone="primary"
                title={t('settings.blocked.unblockPerson', { name })}
                onPress={() => unblock.mutate(member)}
              />
            )}
            {onRemove && (
              <OptionRow
                icon="person-remove"
                tone="error"
                title={t('groups.remove.action')}
                onPress={onRemove}
              />
            )}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.lg },
  actions: { marginTop: theme.spacing.sm },
}));
