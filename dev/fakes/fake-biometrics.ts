import type { AuthenticationResult, Biometrics } from '@/platform/interfaces';

export class FakeBiometrics implements Biometrics {
  /** A promise keeps the prompt open until it resolves. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  hasCredential = true;
  promptCount = 0;

  async hasDeviceCredential(): Promise<boolean> {
    return this.hasCredential;
  }

  async authenticate(promptMessage: string): Promise<AuthenticationResult> {
    if (promptMessage === '') throw new Error('promptMessage must not be empty');
    if (!this.hasCredential) return 'failed';
    this.promptCount++;
    return this.result;
  }
}
