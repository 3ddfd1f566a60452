import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { AvailabilityBanner } from '@/components/nearby/AvailabilityBanner';
import { InviteRow } from '@/components/nearby/InviteRow';
import { NearbyHelp } from '@/components/nearby/NearbyHelp';
import { NoMatchingPeople } from '@/components/nearby/NoMatchingPeople';
import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useContacts } from '@/hooks/useContacts';
import { useNearby } from '@/hooks/useNearby';
import { spacing } from '@/theme/tokens';

import { buildPickerItems, type PickerItem } from './picker-items';
import { PresenceRow } from './PresenceRow';
import type { MemberSelection } from './useMemberSelection';

interface CandidateListProps {
  selection: MemberSelection;
  query: string;
}

export function CandidateList({ selection, query }: CandidateListProps): ReactElement {
  const { t } = useTranslation();
  const { memberIds, invitedIds, selectedContacts, toggleContact, invitePeer } = selection;
  const contacts = useContacts();
  const peersById = useNearby((state) => state.peers);
  const items = buildPickerItems({ contacts, peersById, memberIds, invitedIds, query });

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item.type === 'heading') return <SectionHeading title={t(`groups.picker.sections.${item.key}`)} />;
    const { person, suffix } = item;
    return (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        {'status' in person ? (
          <InviteRow peer={person} suffix={suffix} onInvite={() => invitePeer(person.installId)} />
        ) : (
          <PresenceRow
            person={person}
            suffix={suffix}
            checked={selectedContacts.some(({ installId }) => installId === person.installId)}
            onPress={() => toggleContact(person.installId)}
          />
        )}
      </CardListItem>
    );
  }

  return (
    <CardList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      paddingBottom={spacing.sm}
      ListHeaderComponent={<AvailabilityBanner style={styles.banner} />}
      ListEmptyComponent={<NoCandidates hasQuery={query.trim() !== ''} hasMembers={memberIds.length > 0} />}
      ListFooterComponent={
        <>
          {items.some((item) => item.key === 'new') && <Footnote text={t('groups.picker.inviteNote')} />}
          <NearbyHelp />
        </>
      }
    />
  );
}

function NoCandidates({ hasQuery, hasMembers }: { hasQuery: boolean; hasMembers: boolean }): ReactElement {
  const { t } = useTranslation();
  if (hasQuery) return <NoMatchingPeople />;
  return (
    <EmptyState
      icon="people"
      title={t('groups.picker.nobody.title')}
      text={t(hasMembers ? 'groups.picker.nobody.allAddedText' : 'groups.picker.nobody.text')}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginTop: theme.spacing.sm },
}));
