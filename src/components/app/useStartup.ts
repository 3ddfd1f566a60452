import type { i18n } from 'i18next';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { I18nContext } from 'react-i18next';

import { useAdapters } from '@/hooks/useAdapters';
import type { PlatformAdapters } from '@/platform/interfaces';
import type { Settings } from '@/services/settings/settings';
import { type AppRuntime, createAppRuntime } from '@/stores/app-runtime';
import { applyTheme } from '@/theme/apply-theme';
import { loadFonts } from '@/theme/load-fonts';

type StartupState =
  { status: 'starting' } | { status: 'ready'; runtime: AppRuntime } | { status: 'failed'; error: unknown };

interface Startup {
  state: StartupState;
  restart: () => void;
  reportFailure: (error: unknown) => void;
}

/** Resolves when the first screen can render with its fonts, theme and language. */
async function startRuntime(adapters: PlatformAdapters, i18nInstance: i18n): Promise<AppRuntime> {
  function applySettings({ theme, language }: Settings, previous?: Settings): void {
    if (theme !== previous?.theme) applyTheme(theme);
    if (language !== i18nInstance.language) void i18nInstance.changeLanguage(language);
  }

  await loadFonts();
  const runtime = await createAppRuntime(adapters);
  applySettings(runtime.stores.settings.getState());
  runtime.stores.settings.subscribe(applySettings);
  return runtime;
}

/** Owns the runtime: starts it on mount and on `restart`, each time after the previous one is disposed. */
export function useStartup(): Startup {
  const adapters = useAdapters();
  // `useTranslation` returns a new object for each language, which would restart the services.
  const i18nInstance = useContext(I18nContext).i18n;
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [restartCount, setRestartCount] = useState(0);
  const previousShutdown = useRef(Promise.resolve());

  const reportFailure = useCallback(
    (error: unknown) => {
      adapters.system.logError(error);
      setState({ status: 'failed', error });
    },
    [adapters],
  );

  useEffect(() => {
    let runtime: AppRuntime | undefined;
    let isCurrent = true;
    const startup = previousShutdown.current
      .then(async () => {
        runtime = await startRuntime(adapters, i18nInstance);
        if (isCurrent) setState({ status: 'ready', runtime });
      })
      .catch(reportFailure);

    return () => {
      isCurrent = false;
      // The screens' own cleanup runs after this one and may still call a service, so disposal is asynchronous.
      previousShutdown.current = startup.then(() => runtime?.dispose());
    };
  }, [adapters, i18nInstance, reportFailure, restartCount]);

  const restart = useCallback(() => {
    setState({ status: 'starting' });
    setRestartCount((count) => count + 1);
  }, []);

  return { state, restart, reportFailure };
}
