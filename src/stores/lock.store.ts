import { createStore, type StoreApi } from 'zustand';

import type { AuthenticationResult, PlatformAdapters } from '@/platform/interfaces';
import type { Services } from '@/services/create-services';

import { createLockState, type LockEvent, type LockState, reduceLockState } from './lock-state';

export type PromptResult = AuthenticationResult | 'noCredential';

export interface LockStore extends StoreApi<LockState> {
  dispatch: (event: LockEvent) => void;
  runSystemActivity: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Never rejects. A call during an open prompt gets the result of that prompt. */
  showPrompt: (promptMessage: string) => Promise<PromptResult>;
  dispose: () => void;
}

export function createLockStore(
  { appState, biometrics, clock, system }: PlatformAdapters,
  { events, settings }: Services,
): LockStore {
  const store = createStore(() => createLockState(appState.getStatus(), settings.getSettings().appLock));
  let openPrompt: Promise<PromptResult> | null = null;

  function dispatch(event: LockEvent): void {
    const now = { wallMs: clock.getTime(), monotonicMs: performance.now() };
    store.setState((state) => reduceLockState(state, event, now), true);
  }

  async function runSystemActivity<Result>(task: () => Promise<Result>): Promise<Result> {
    dispatch({ type: 'activityStarted' });
    try {
      return await task();
    } finally {
      dispatch({ type: 'activityEnded' });
    }
  }

  async function requestAuthentication(promptMessage: string): Promise<PromptResult> {
    try {
      if (!(await biometrics.hasDeviceCredential())) return 'noCredential';
      return await biometrics.authenticate(promptMessage);
    } catch (error) {
      system.logError(error);
      return 'failed';
    }
  }

  async function runPrompt(promptMessage: string): Promise<PromptResult> {
    dispatch({ type: 'promptStarted' });
    const result = await requestAuthentication(promptMessage);
    openPrompt = null;
    dispatch({ type: 'promptEnded', isAuthenticated: result === 'success' });
    return result;
  }

  function showPrompt(promptMessage: string): Promise<PromptResult> {
    openPrompt ??= runPrompt(promptMessage);
    return openPrompt;
  }

  const subscriptions = [
    appState.subscribe((appStatus) => dispatch({ type: 'appStatusChanged', appStatus })),
    events.on('settingsChanged', ({ appLock }) =>
      dispatch({ type: 'appLockSettingChanged', isEnabled: appLock }),
    ),
  ];

  function dispose(): void {
    for (const unsubscribe of subscriptions) unsubscribe();
  }

  return { ...store, dispatch, runSystemActivity, showPrompt, dispose };
}
