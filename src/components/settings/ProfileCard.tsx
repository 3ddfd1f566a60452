import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { PersonRow } from '@/components/ui/PersonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIdentity } from '@/hooks/useIdentity';
import { getIdSuffix } from '@/utils/id-suffix';

import { DisplayNameForm } from './DisplayNameForm';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { installId, displayName } = useIdentity();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Card>
        <PersonRow
          id={installId}
          name={displayName}
          suffix={getIdSuffix(installId)}
          subtitle={t('settings.name.change')}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <Sheet visible={isEditing} title={t('settings.name.change')} onClose={() => setIsEditing(false)}>
        <DisplayNameForm displayName={displayName} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
