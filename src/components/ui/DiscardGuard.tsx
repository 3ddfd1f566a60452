import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

/** The header button and Android Back dispatch `GO_BACK`, and the iOS back gesture dispatches `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  hasChanges: boolean;
  title?: string;
  text?: string;
  cancelTitle?: string;
}

/** Asks before the user goes back from a form with unsaved input. A saved form leaves with `popTo` or `reset`. */
export function DiscardGuard({ hasChanges, title, text, cancelTitle }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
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
    <ConfirmationSheet
      destructive
      visible={blockedAction !== null}
      icon="trash"
      title={title ?? t('common.discard.title')}
      text={text ?? t('common.discard.text')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={cancelTitle ?? t('common.discard.cancel')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
