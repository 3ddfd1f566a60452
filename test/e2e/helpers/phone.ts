import type { FrameLocator, Locator, Page } from '@playwright/test';
import type { DeviceControls } from '../../../dev/preview/device-host';
import type { PictureName } from '../../../dev/samples/pictures';

const STARTUP_TIMEOUT_MS = 90_000;
const LONG_PRESS_MS = 700;

/** One phone of the preview, with the controls beside it. */
export class Phone {
  /** The content of the app. */
  readonly app: FrameLocator;
  /** The app together with the status bar and the system pickers. */
  readonly screen: Locator;
  private readonly controls: Locator;
  private readonly picker: Locator;

  constructor(page: Page, deviceNumber: number) {
    this.app = page.frameLocator(`iframe[name="device-${deviceNumber}"]`);
    this.screen = page.getByTestId(`device-${deviceNumber}-screen`);
    this.controls = page.getByRole('group', { name: `Device ${deviceNumber} controls` });
    this.picker = page.getByRole('dialog', { name: `Device ${deviceNumber} picker` });
  }

  async waitUntilStarted(): Promise<void> {
    const pageError = await Promise.race([
      new Promise<Error>((resolve) => this.screen.page().once('pageerror', resolve)),
      this.app.locator('html[data-started]').waitFor({ state: 'attached', timeout: STARTUP_TIMEOUT_MS }),
    ]);
    if (pageError) throw pageError;
  }

  /** A string must equal the whole accessible name. */
  getButton(name: string | RegExp): Locator {
    return this.app.getByRole('button', { name, exact: true });
  }

  /** Matches a substring, and ignores the screens that are hidden under the current one. */
  getText(text: string | RegExp): Locator {
    return this.app.getByText(text).filter({ visible: true });
  }

  async longPress(target: Locator): Promise<void> {
    await target.click({ delay: LONG_PRESS_MS });
  }

  async restart(): Promise<void> {
    await this.controls.getByRole('button', { name: 'Restart' }).click();
    await this.waitUntilStarted();
  }

  setInRange(isInRange: boolean): Promise<void> {
    return this.controls.getByLabel('in range').setChecked(isInRange);
  }

  setInBackground(isInBackground: boolean): Promise<void> {
    return this.controls.getByLabel('background').setChecked(isInBackground);
  }

  /** Applies to the nearby, camera and microphone permissions. */
  setPermissionDenied(isDenied: boolean): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('permission denied').setChecked(isDenied));
  }

  setRadiosOff(areOff: boolean): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('radios off').setChecked(areOff));
  }

  setStorageFull(isFull: boolean): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('storage full').setChecked(isFull));
  }

  setMissingService(service: DeviceControls['missingService']): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('Missing service').selectOption(service));
  }

  setStartupFailure(failure: DeviceControls['startupFailure']): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('Startup failure').selectOption(failure));
  }

  setBiometricResult(result: DeviceControls['biometricResult']): Promise<void> {
    return this.operateMenu(() => this.controls.getByLabel('Biometric result').selectOption(result));
  }

  /** Does not move the mouse, which may be holding the record button. */
  interruptRecording(): Promise<void> {
    return this.controls.getByText('Interrupt recording').dispatchEvent('click');
  }

  deleteAttachmentFiles(): Promise<void> {
    return this.operateMenu(() => this.controls.getByText('Delete attachment files').click());
  }

  async pickPhotos(names: PictureName[]): Promise<void> {
    for (const name of names) await this.pickFile(name);
    await this.picker.getByRole('button', { name: 'Add' }).click();
  }

  /** Answers the file picker or the camera with a sample, or with a file that a phone has shared. */
  pickFile(name: string | RegExp): Promise<void> {
    return this.picker.getByRole('button', { name }).click();
  }

  uploadFile(file: { name: string; mimeType: string; buffer: Buffer }): Promise<void> {
    return this.picker.getByLabel('Choose from this computer').setInputFiles(file);
  }

  cancelPicker(): Promise<void> {
    return this.picker.getByRole('button', { name: 'Cancel' }).click();
  }

  private async operateMenu(operateControl: () => Promise<unknown>): Promise<void> {
    const disclosure = this.controls.getByLabel('More controls');
    await disclosure.click();
    await operateControl();
    await disclosure.click();
  }
}
