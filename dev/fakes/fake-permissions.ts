import type { Permissions, System } from '@/platform/interfaces';

type PermissionName = 'nearby' | 'camera' | 'microphone';

export class FakePermissions implements Permissions {
  /** What the user answers to a prompt, or has since chosen in the system settings. */
  readonly answers: Record<PermissionName, boolean> = { nearby: true, camera: true, microphone: true };
  /** Every request, in order. */
  readonly requests: PermissionName[] = [];

  constructor(private readonly os: System['os']) {}

  async hasNearbyPermission(): Promise<boolean> {
    return this.os === 'ios' || this.answers.nearby;
  }

  requestNearbyPermission(): Promise<boolean> {
    this.requests.push('nearby');
    return this.hasNearbyPermission();
  }

  async requestCameraPermission(): Promise<boolean> {
    this.requests.push('camera');
    return this.answers.camera;
  }

  async requestMicrophonePermission(): Promise<boolean> {
    this.requests.push('microphone');
    return this.answers.microphone;
  }

  assertGranted(name: PermissionName): void {
    if (!this.requests.includes(name) || !this.answers[name]) {
      throw new Error(`The ${name} permission has not been granted`);
    }
  }
}
