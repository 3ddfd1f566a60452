import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useDistinctName } from '@/hooks/useSameNameSuffix';
import { useServices } from '@/hooks/useServices';
import type { ChatMember } from '@/types/chat';

interface RemoveMemberSheetProps {
  chatId: string;
  /** Null hides the sheet. */
  member: ChatMember | null;
  onClose: () => void;
}

export function RemoveMemberSheet({ chatId, member, onClose }: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const { groups } = useServices();
  const name = useDistinctName(member?.installId ?? null, member?.displayName ?? '');
  const removeMember = useAction((memberId: string) => groups.removeMember(chatId, memberId), onClose);

  return (
    <ConfirmationSheet
      destructive
      visible={member !== null}
      icon="person-remove"
      title={t('groups.remove.title', { name })}
      text={t('groups.remove.text')}
      confirmTitle={t('groups.remove.confirm')}
      onConfirm={() => member && removeMember.mutate(member.installId)}
      onClose={onClose}
    />
  );
}
