import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

export interface DiscardTexts {
  title?: string;
  text?: string;
  cancelTitle?: string;
}

interface DiscardSheetProps extends DiscardTexts {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardSheet({ title, text, cancelTitle, ...sheetProps }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      destructive
      icon="trash"
      title={title ?? t('common.discard.title')}
      text={text ?? t('common.discard.text')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={cancelTitle ?? t('common.discard.cancel')}
    />
  );
}
