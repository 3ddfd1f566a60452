import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupActions } from '@/components/groups/GroupActions';
import { GroupSummary } from '@/components/groups/GroupSummary';
import { MemberList } from '@/components/groups/MemberList';
import { MemberSheet } from '@/components/groups/MemberSheet';
import { RemoveMemberSheet } from '@/components/groups/RemoveMemberSheet';
import { useIsAdmin } from '@/components/groups/useIsAdmin';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useChat } from '@/hooks/useChat';
import { useChatMembers } from '@/hooks/useChatMembers';
import type { ScreenProps } from '@/navigation/routes';

export function GroupInfoScreen({ navigation, route }: ScreenProps<'GroupInfo'>): ReactElement {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const chat = useChat(chatId);
  const members = useChatMembers(chatId);
  const isAdmin = useIsAdmin(chat);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const selectedMember = members.find((member) => member.installId === selectedId) ?? null;
  const openEditor = isAdmin ? (): void => navigation.navigate('EditGroup', { chatId }) : undefined;

  function clearSelection(): void {
    setSelectedId(null);
    setIsConfirmingRemoval(false);
  }

  // While a sheet is open, its member can leave and the user can lose the admin role.
  if ((selectedId !== null && !selectedMember) || (isConfirmingRemoval && !isAdmin)) clearSelection();

  return (
    <Screen>
      <ScreenHeader
        title={t('chat.header.groupInfo')}
        action={openEditor && { title: t('common.edit'), onPress: openEditor }}
      />
      {chat && (
        <MemberList
          chat={chat}
          members={members}
          header={<GroupSummary chat={chat} onEdit={openEditor} />}
          footer={<GroupActions chat={chat} />}
          onSelectMember={setSelectedId}
        />
      )}
      <MemberSheet
        member={isConfirmingRemoval ? null : selectedMember}
        onRemove={isAdmin ? () => setIsConfirmingRemoval(true) : undefined}
        onClose={clearSelection}
      />
      <RemoveMemberSheet
        chatId={chatId}
        member={isConfirmingRemoval ? selectedMember : null}
        onClose={clearSelection}
      />
    </Screen>
  );
}
