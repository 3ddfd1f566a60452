// Fast Refresh runs effects again, which disposes the runtime, so it must also discard the state that holds it.
// @refresh reset
import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { RestartContext } from '@/hooks/useRestartServices';
import { RuntimeContext } from '@/hooks/useServices';

import { ErrorBoundary } from './ErrorBoundary';
import { StartupFailure } from './StartupFailure';
import { StartupProgress } from './StartupProgress';
import { useStartup } from './useStartup';

/** Renders `children` while the services run. An error in startup or in `children` replaces them. */
export function StartupGate({ children }: PropsWithChildren): ReactElement {
  const { system } = useAdapters();
  const { state, restart, reportFailure } = useStartup();

  useEffect(() => {
    if (state.status !== 'starting') system.hideSplashScreen();
  }, [state.status, system]);

  return (
    <RestartContext value={restart}>
      {state.status === 'starting' && <StartupProgress />}
      {state.status === 'failed' && <StartupFailure error={state.error} />}
      {state.status === 'ready' && (
        <RuntimeContext value={state.runtime}>
          <QueryClientProvider client={state.runtime.queryClient}>
            <ErrorBoundary onError={reportFailure}>{children}</ErrorBoundary>
          </QueryClientProvider>
        </RuntimeContext>
      )}
    </RestartContext>
  );
}
