import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from '@/platform/interfaces';

function toAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppState = {
  getStatus(): AppStatus {
    return toAppStatus(NativeAppState.currentState);
  },

  subscribe(listener: (status: AppStatus) => void): () => void {
    const subscription = NativeAppState.addEventListener('change', (status) => listener(toAppStatus(status)));
    return () => subscription.remove();
  },
};
