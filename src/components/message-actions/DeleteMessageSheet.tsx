import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

import { type DeletionAction, listCancelledRecipients, type MessageState } from './message-actions';

interface DeleteMessageSheetProps {
  state: MessageState;
  action: DeletionAction;
  visible: boolean;
  onClose: () => void;
}

export function DeleteMessageSheet({
  state,
  action,
  visible,
  onClose,
}: DeleteMessageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { messages } = useServices();
  const deletion = useAction(() => messages[action](state.message.id));
  const cancelledNames = listCancelledRecipients(state).map((recipient) => recipient.displayName);
  const cancellationText =
    cancelledNames.length > 0 && t('actions.deletion.cancelsSending', { names: formatList(cancelledNames) });
  // With large text, a second paragraph would put this warning out of view.
  const isLargeText = useIsLargeText();

  function deleteMessage(): void {
    onClose();
    deletion.mutate();
  }

  return (
    <ConfirmationSheet
      destructive
      visible={visible}
      icon="trash"
      title={t(`actions.deletion.${action}.title`)}
      text={isLargeText && cancellationText ? cancellationText : t(`actions.deletion.${action}.text`)}
      confirmTitle={t(`actions.menu.${action}`)}
      onConfirm={deleteMessage}
      onClose={onClose}
    >
      {!isLargeText && cancellationText && (
        <Banner tone="warning" icon="time-outline" text={cancellationText} />
      )}
    </ConfirmationSheet>
  );
}
