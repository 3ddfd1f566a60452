import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useSystemActivity } from '@/hooks/useSystemActivity';

interface PermissionSheetProps {
  permission: 'camera' | 'microphone';
  visible: boolean;
  onClose: () => void;
}

/** Explains a denied permission and leads to the system settings. */
export function PermissionSheet({ permission, visible, onClose }: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const runSystemActivity = useSystemActivity();
  const openSettings = useAction(() => runSystemActivity(() => system.openSettings('app')));

  return (
    <ConfirmationSheet
      visible={visible}
      icon={permission === 'camera' ? 'camera' : 'mic'}
      title={t(`attachments.permission.${permission}.title`)}
      text={t(`attachments.permission.${permission}.text`)}
      confirmTitle={t('common.openSettings')}
      onConfirm={() => {
        onClose();
        openSettings.mutate();
      }}
      onClose={onClose}
    />
  );
}
