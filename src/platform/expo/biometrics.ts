import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { AuthenticationResult, Biometrics } from '@/platform/interfaces';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const biometrics: Biometrics = {
  async hasDeviceCredential(): Promise<boolean> {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'success';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
