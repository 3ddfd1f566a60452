import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useChatMembers } from '@/hooks/useChatMembers';
import { useDistinctName } from '@/hooks/useSameNameSuffix';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';

import { findSuccessor } from './member-order';

interface LeaveGroupSheetProps {
  chat: Chat;
  visible: boolean;
  onClose: () => void;
}

export function LeaveGroupSheet({ chat, visible, onClose }: LeaveGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { groups } = useServices();
  const successor = findSuccessor(useChatMembers(chat.id));
  const successorName = useDistinctName(successor?.installId ?? null, successor?.displayName ?? '');
  const leaveGroup = useAction(() => groups.leaveGroup(chat.id), onClose);

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      icon="exit"
      title={t('groups.leave.title')}
      text={t(chat.recipientIds.length === 0 ? 'groups.leave.lastMemberText' : 'groups.leave.text')}
      confirmTitle={t('groups.leave.confirm')}
      onConfirm={leaveGroup.mutate}
      onClose={onClose}
    >
      {successor && (
        <Banner
          tone="primary"
          icon="key"
          title={t('groups.leave.successorTitle', { name: successorName })}
          text={t('groups.leave.successorText')}
        />
      )}
    </ConfirmationSheet>
  );
}
