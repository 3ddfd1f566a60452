import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { MAX_GROUP_MEMBERS } from '@/protocol/limits';
import type { Chat, ChatMember } from '@/types/chat';

import { sortMembers } from './member-order';
import { MemberListAction } from './MemberListAction';
import { MemberRow } from './MemberRow';
import { useIsAdmin } from './useIsAdmin';

/** Keeps the actions below a long list within a short scroll. */
const COLLAPSED_MEMBER_COUNT = 8;

interface MemberListProps {
  chat: Chat;
  members: ChatMember[];
  /** `header` and `footer` scroll with the members. */
  header: ReactNode;
  footer: ReactNode;
  onSelectMember: (installId: string) => void;
}

export function MemberList({ chat, members, header, footer, onSelectMember }: MemberListProps): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const isAdmin = useIsAdmin(chat);
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedMembers = useMemo(() => sortMembers(members, i18n.language), [members, i18n.language]);

  // The button that expands the list takes a row itself, so it never hides only one member.
  const isCollapsed = !isExpanded && members.length > COLLAPSED_MEMBER_COUNT + 1;
  const visibleMembers = isCollapsed ? sortedMembers.slice(0, COLLAPSED_MEMBER_COUNT) : sortedMembers;
  const isFull = members.length >= MAX_GROUP_MEMBERS;
  const canAddPeople = isAdmin && !isFull;

  return (
    <CardList
      data={visibleMembers}
      keyExtractor={(member) => member.installId}
      paddingBottom={bottomInset}
      ListHeaderComponent={
        <>
          {header}
          {members.length > 0 && (
            <SectionHeading title={t('groups.memberCount', { count: members.length })} />
          )}
          {canAddPeople && (
            <CardListItem isFirst isLast={false}>
              <MemberListAction
                icon="person-add"
                title={t('groups.add.title')}
                onPress={() => navigation.navigate('AddMembers', { chatId: chat.id })}
              />
            </CardListItem>
          )}
        </>
      }
      renderItem={({ item: member, index }) => (
        <CardListItem isFirst={index === 0 && !canAddPeople} isLast={index === members.length - 1}>
          <MemberRow member={member} onSelect={member.isSelf ? undefined : onSelectMember} />
        </CardListItem>
      )}
      ListFooterComponent={
        <>
          {isCollapsed && (
            <CardListItem isFirst={false} isLast>
              <MemberListAction
                icon="chevron-down"
                title={t('groups.info.showAll')}
                onPress={() => setIsExpanded(true)}
              />
            </CardListItem>
          )}
          {isAdmin && isFull && <Footnote text={t('groups.info.full')} />}
          <MembersNote chat={chat} members={members} />
          {footer}
        </>
      }
    />
  );
}

function MembersNote({ chat, members }: { chat: Chat; members: ChatMember[] }): ReactElement | null {
  const { t } = useTranslation();
  if (members.length === 0) return null;
  if (chat.membership !== 'active') return <Footnote text={t('groups.info.staleMembers')} />;
  return members.some((member) => member.blocked) ? <Footnote text={t('groups.info.blockedNote')} /> : null;
}
