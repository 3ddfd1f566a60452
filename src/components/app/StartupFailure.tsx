import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteUnreadableDataButton } from '@/components/backup/DeleteUnreadableDataButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PortalHost } from '@/components/ui/PortalHost';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRestartServices } from '@/hooks/useRestartServices';
import { getErrorCode } from '@/utils/app-error';

const EXPECTED_FAILURES = [
  { code: 'storageUnavailable', icon: 'file-tray-full' },
  { code: 'storageFull', icon: 'pie-chart' },
  { code: 'databaseTooNew', icon: 'arrow-up' },
  { code: 'identityKeyMissing', icon: 'key' },
] as const;
const UNEXPECTED_FAILURE = { code: 'unexpected', icon: 'warning' } as const;

export function StartupFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const restartServices = useRestartServices();
  const errorCode = getErrorCode(error);
  const { code, icon } =
    EXPECTED_FAILURES.find((failure) => failure.code === errorCode) ?? UNEXPECTED_FAILURE;

  // After these two failures the data may never open again. Deleting it leads to Onboarding and its Restore.
  const canDeleteData = code === 'identityKeyMissing' || code === 'storageUnavailable';
  const footer = (
    <>
      <Button title={t('common.tryAgain')} onPress={restartServices} />
      {canDeleteData && <DeleteUnreadableDataButton />}
    </>
  );

  return (
    <PortalHost>
      <ScrollScreen footer={footer}>
        <EmptyState
          tone="error"
          icon={icon}
          title={t(`startup.${code}.title`)}
          text={t(`startup.${code}.text`)}
        />
      </ScrollScreen>
    </PortalHost>
  );
}
