import type { ServiceContext } from '../service-context';
import { saveSettings, type Settings } from './settings';

export class SettingsService {
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly context: Pick<ServiceContext, 'adapters' | 'events'>,
    private settings: Settings,
  ) {}

  getSettings(): Settings {
    return this.settings;
  }

  /** Stores `patch`, then applies it. Updates run one at a time, because each rewrites the stored object. */
  updateSettings(patch: Partial<Settings>): Promise<void> {
    const update = this.lastUpdate.then(() => this.applyPatch(patch));
    this.lastUpdate = Promise.allSettled([update]);
    return update;
  }

  private async applyPatch(patch: Partial<Settings>): Promise<void> {
    const { adapters, events } = this.context;
    await saveSettings(adapters, patch);
    this.settings = { ...this.settings, ...patch };
    events.emit('settingsChanged', this.settings);
  }
}
