import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminOnlyScreen } from '@/components/groups/AdminOnlyScreen';
import { GroupForm, type GroupFormValues } from '@/components/groups/GroupForm';
import { useIsAdmin } from '@/components/groups/useIsAdmin';
import { Footnote } from '@/components/ui/Footnote';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useChat } from '@/hooks/useChat';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function EditGroupScreen({ navigation, route }: ScreenProps<'EditGroup'>): ReactElement {
  const { t } = useTranslation();
  const { chatId } = route.params;
  const { groups } = useServices();
  const chat = useChat(chatId);
  const isAdmin = useIsAdmin(chat);
  const saveDetails = useAction(
    (details: GroupFormValues) => groups.updateDetails(chatId, details),
    () => navigation.popTo('GroupInfo', { chatId }),
  );
  const header = <ScreenHeader leading="close" title={t('groups.edit.title')} />;

  if (!chat || !isAdmin) return <AdminOnlyScreen header={header} />;
  return (
    <GroupForm
      header={header}
      defaultValues={{ name: chat.name, description: chat.description }}
      submitTitle={t('common.save')}
      isSubmitting={saveDetails.isPending || saveDetails.isSuccess}
      onSubmit={saveDetails.mutate}
    >
      <Footnote text={t('groups.edit.note')} />
    </GroupForm>
  );
}
