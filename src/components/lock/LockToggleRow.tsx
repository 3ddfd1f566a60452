import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowTextProps } from '@/components/ui/RowContent';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useAuthentication } from '@/hooks/useAuthentication';
import { useNotices } from '@/hooks/useNotices';

interface LockToggleRowProps extends RowTextProps {
  checked: boolean;
  /** The text of the system prompt for turning the lock off. */
  promptMessage: string;
  onChange: (checked: boolean) => void | Promise<void>;
}

/** The switch of a lock. Turning it on needs a device passcode, and turning it off needs authentication. */
export function LockToggleRow({ promptMessage, onChange, ...rowProps }: LockToggleRowProps): ReactElement {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const { showNotice } = useNotices();
  const authenticate = useAuthentication();

  async function enableLock(): Promise<void> {
    if (await biometrics.hasDeviceCredential()) await onChange(true);
    else showNotice({ tone: 'warning', icon: 'keypad', title: t('lock.passcodeRequired') });
  }

  async function disableLock(): Promise<void> {
    if (await authenticate(promptMessage)) await onChange(false);
    else showNotice({ tone: 'warning', icon: 'lock-closed', title: t('lock.stillEnabled') });
  }

  const toggleLock = useAction((checked: boolean) => (checked ? enableLock() : disableLock()));

  return <ToggleRow {...rowProps} onChange={toggleLock.mutate} />;
}
