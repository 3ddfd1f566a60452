import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberPicker } from '@/components/groups/MemberPicker';
import { useMemberSelection } from '@/components/groups/useMemberSelection';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/routes';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation();
  const selection = useMemberSelection([]);

  function openDetails(): void {
    // Someone who accepts while the group is being named still joins it.
    const people = [...selection.selectedContacts, ...selection.pendingPeers];
    navigation.navigate('GroupDetails', { memberIds: people.map((person) => person.installId) });
  }

  return (
    <MemberPicker
      header={<ScreenHeader title={t('groups.create.title')} />}
      selection={selection}
      submitTitle={t('groups.create.next')}
      onSubmit={openDetails}
    />
  );
}
