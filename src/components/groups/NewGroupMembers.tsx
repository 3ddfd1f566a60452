import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useIdentity } from '@/hooks/useIdentity';

import { MemberRow } from './MemberRow';
import { PresenceRow } from './PresenceRow';
import type { ChosenPeople } from './useChosenPeople';

/** Lists the members that a group would have if it were created now. */
export function NewGroupMembers({ selectedContacts, pendingPeers }: ChosenPeople): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const identity = useIdentity();
  const pendingNames = pendingPeers.map((peer) => peer.displayName);

  return (
    <>
      {pendingNames.length > 0 && (
        <Banner
          tone="warning"
          icon="time-outline"
          text={t('groups.create.unanswered', { names: formatList(pendingNames) })}
          style={styles.banner}
        />
      )}
      <SectionHeading title={t('groups.memberCount', { count: selectedContacts.length + 1 })} />
      <Card separatorInset="avatar">
        <MemberRow member={{ ...identity, isSelf: true, role: 'admin', blocked: false, lastSeenAt: null }} />
        {selectedContacts.map((contact) => (
          <PresenceRow key={contact.installId} person={contact} />
        ))}
      </Card>
      <Footnote text={t('groups.create.note')} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginTop: theme.spacing.xl },
}));
