import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminOnlyScreen } from '@/components/groups/AdminOnlyScreen';
import { MemberPicker } from '@/components/groups/MemberPicker';
import { useIsAdmin } from '@/components/groups/useIsAdmin';
import { useMemberSelection } from '@/components/groups/useMemberSelection';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useChat } from '@/hooks/useChat';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotices } from '@/hooks/useNotices';
import { useDistinctNames } from '@/hooks/useSameNameSuffix';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function AddMembersScreen({ navigation, route }: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const { groups } = useServices();
  const { showNotice } = useNotices();
  const { formatList } = useFormatters();
  const chat = useChat(chatId);
  const isAdmin = useIsAdmin(chat);
  const selection = useMemberSelection(chat?.recipientIds ?? []);
  const selectedIds = selection.selectedContacts.map((contact) => contact.installId);
  const selectedNames = useDistinctNames(selection.selectedContacts);
  const addMembers = useAction(
    () => groups.addMembers(chatId, selectedIds),
    () => {
      showNotice({ icon: 'person-add', title: t('groups.add.done'), text: formatList(selectedNames) });
      navigation.popTo('GroupInfo', { chatId });
    },
  );
  const header = <ScreenHeader leading="close" title={t('groups.add.title')} />;

  if (!isAdmin) return <AdminOnlyScreen header={header} />;
  return (
    <MemberPicker
      header={header}
      selection={selection}
      submitTitle={t('groups.add.action')}
      isSubmitting={addMembers.isPending || addMembers.isSuccess}
      onSubmit={addMembers.mutate}
    />
  );
}
