import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupForm, type GroupFormValues } from '@/components/groups/GroupForm';
import { NewGroupMembers } from '@/components/groups/NewGroupMembers';
import { useChosenPeople } from '@/components/groups/useChosenPeople';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';

export function GroupDetailsScreen({ navigation, route }: ScreenProps<'GroupDetails'>): ReactElement {
  const { t } = useTranslation();
  const { groups } = useServices();
  const people = useChosenPeople(route.params.memberIds);
  const memberIds = people.selectedContacts.map((contact) => contact.installId);

  /** Keeps only Chats below the new chat, so that Back skips both creation screens. */
  function openNewChat(chatId: string): void {
    const state = navigation.getState();
    const routes = [...state.routes.slice(0, 1), { name: 'Chat', params: { chatId } }];
    navigation.dispatch(CommonActions.reset({ ...state, index: 1, routes }));
  }

  const createGroup = useAction(
    (details: GroupFormValues) => groups.createGroup(details, memberIds),
    openNewChat,
  );

  return (
    <GroupForm
      header={<ScreenHeader title={t('groups.create.detailsTitle')} />}
      defaultValues={{ name: '', description: '' }}
      submitTitle={t('groups.create.action')}
      isSubmitting={createGroup.isPending || createGroup.isSuccess}
      onSubmit={createGroup.mutate}
    >
      <NewGroupMembers {...people} />
    </GroupForm>
  );
}
