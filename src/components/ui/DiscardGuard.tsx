import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { BehindLockContext } from '@/hooks/useIsBehindLock';

import { DiscardSheet, type DiscardTexts } from './DiscardSheet';

/** The header button and Android Back dispatch `GO_BACK`, and the iOS back gesture and a lock screen dispatch `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps extends DiscardTexts {
  hasChanges: boolean;
}

/** Asks before the user goes back from a form with unsaved input. A saved form leaves with `popTo` or `reset`. */
export function DiscardGuard({ hasChanges, ...texts }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    // Back on a chat's lock screen asks too. The question shows none of the input, so it need not hide.
    <BehindLockContext value={false}>
      <DiscardSheet
        {...texts}
        visible={blockedAction !== null}
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    </BehindLockContext>
  );
}
