import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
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

  return (
    <ScrollScreen footer={<Button title={t('common.tryAgain')} onPress={restartServices} />}>
      <EmptyState icon={icon} title={t(`startup.${code}.title`)} text={t(`startup.${code}.text`)} />
    </ScrollScreen>
  );
}
