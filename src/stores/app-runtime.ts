import type { QueryClient } from '@tanstack/react-query';

import type { PlatformAdapters } from '@/platform/interfaces';
import type { NearbyState } from '@/services/connections/nearby-state';
import { createServices, type Services } from '@/services/create-services';
import type { Settings } from '@/services/settings/settings';

import { createLockStore, type LockStore } from './lock.store';
import { createMirrorStore, type MirrorStore } from './mirror-store';
import { createQueryClient, subscribeQueryClient } from './query-cache';
import { createTransfersStore, type TransfersState } from './transfers.store';
import { VoiceDrafts } from './voice-drafts.store';
import { VoicePlayer } from './voice-player.store';
import { VoiceRecorder } from './voice-recorder.store';

/** The services, with the in-memory state that follows them and must not outlive them. */
export interface AppRuntime {
  services: Services;
  queryClient: QueryClient;
  stores: {
    lock: LockStore;
    nearby: MirrorStore<NearbyState>;
    settings: MirrorStore<Settings>;
    transfers: MirrorStore<TransfersState>;
    voiceDrafts: VoiceDrafts;
    voicePlayer: VoicePlayer;
    voiceRecorder: VoiceRecorder;
  };
  dispose: () => Promise<void>;
}

export async function createAppRuntime(adapters: PlatformAdapters): Promise<AppRuntime> {
  const services = await createServices(adapters);
  const { connections, events, settings } = services;

  const queryClient = createQueryClient();
  const unsubscribeQueryClient = subscribeQueryClient(queryClient, events);
  const voiceDrafts = new VoiceDrafts(adapters, services);
  const stores = {
    lock: createLockStore(adapters, services),
    nearby: createMirrorStore(connections.getState(), (setState) => events.on('nearbyChanged', setState)),
    settings: createMirrorStore(settings.getSettings(), (setState) => events.on('settingsChanged', setState)),
    transfers: createTransfersStore(events),
    voiceDrafts,
    voicePlayer: new VoicePlayer(adapters, services),
    voiceRecorder: new VoiceRecorder(adapters, services, voiceDrafts),
  };

  async function dispose(): Promise<void> {
    for (const store of Object.values(stores)) store.dispose();
    unsubscribeQueryClient();
    queryClient.clear();
    await services.dispose();
  }

  return { services, queryClient, stores, dispose };
}
