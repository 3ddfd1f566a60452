import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsInRange } from '@/hooks/usePresence';
import { useIdSuffix } from '@/hooks/useSameNameSuffix';
import type { Person } from '@/types/contact';

import { PersonRow } from './PersonRow';

interface ParticipantRowProps extends Omit<ComponentProps<typeof PersonRow>, 'id' | 'name'> {
  person: Person & { isSelf?: boolean };
}

/** A `PersonRow` for someone in a chat, with their ID suffix and presence. The user appears as "You". */
export function ParticipantRow({ person, ...rowProps }: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonRow
      id={person.installId}
      name={person.isSelf ? t('common.you') : person.displayName}
      avatarName={person.displayName}
      suffix={useIdSuffix(person.installId)}
      isInRange={useIsInRange([person.installId])}
      {...rowProps}
    />
  );
}
