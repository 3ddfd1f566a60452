import type { ComponentProps, ReactElement } from 'react';

import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { usePresenceText } from '@/hooks/usePresence';
import type { Contact } from '@/types/contact';

interface PresenceRowProps extends ComponentProps<typeof ParticipantRow> {
  person: Contact;
}

/** A `ParticipantRow` whose subtitle says whether the person is in range. */
export function PresenceRow(props: PresenceRowProps): ReactElement {
  const { installId, lastSeenAt } = props.person;
  return <ParticipantRow {...props} subtitle={usePresenceText(installId, lastSeenAt)} />;
}
