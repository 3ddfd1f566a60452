import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { PersonRow } from '@/components/ui/PersonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useIdentity } from '@/hooks/useIdentity';
import { getIdSuffix } from '@/utils/id-suffix';

import { DisplayNameForm } from './DisplayNameForm';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { installId, displayName } = useIdentity();
  const [editorState, setEditorState] = useState<'closed' | 'open' | 'confirmingDiscard'>('closed');
  const [hasChanges, setHasChanges] = useState(false);
  // An accepted invite can open a chat above Settings, where the editor must not stay open to ask.
  const isFocused = useIsFocused();
  if (!isFocused && editorState !== 'closed') setEditorState('closed');

  return (
    <>
      <Card>
        <PersonRow
          id={installId}
          name={displayName}
          suffix={getIdSuffix(installId)}
          subtitle={t('settings.name.change')}
          onPress={() => setEditorState('open')}
        />
      </Card>
      <Sheet
        visible={editorState !== 'closed'}
        title={t('settings.name.change')}
        onClose={() => setEditorState(hasChanges ? 'confirmingDiscard' : 'closed')}
      >
        <DisplayNameForm
          displayName={displayName}
          onDirtyChange={setHasChanges}
          onSaved={() => setEditorState('closed')}
        />
      </Sheet>
      <DiscardSheet
        visible={editorState === 'confirmingDiscard'}
        onConfirm={() => setEditorState('closed')}
        onClose={() => setEditorState('open')}
      />
    </>
  );
}
