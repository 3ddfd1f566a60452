import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '@/hooks/useAdapters';
import type { PlatformAdapters } from '@/platform/interfaces';

import { LocaleProvider } from './LocaleProvider';
import { ThemedWindow } from './ThemedWindow';

interface AppProvidersProps {
  adapters: PlatformAdapters;
  children: ReactNode;
}

/** The providers that need no services, and so also serve the screen for a failed startup. */
export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <LocaleProvider>
              <ThemedWindow>{children}</ThemedWindow>
            </LocaleProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
