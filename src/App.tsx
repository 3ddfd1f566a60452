// Unistyles must be configured before any module creates a stylesheet.
import '@/theme/unistyles';

import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { NoticeProvider } from '@/components/app/NoticeProvider';
import { StartupGate } from '@/components/app/StartupGate';
import { StorageFullNotifier } from '@/components/app/StorageFullNotifier';
import { IncomingMessageNotifier } from '@/components/chats/IncomingMessageNotifier';
import { AppLockGate } from '@/components/lock/AppLockGate';
import { AcceptedInviteHandler } from '@/components/nearby/AcceptedInviteHandler';
import { InviteSheet } from '@/components/nearby/InviteSheet';
import { PortalHost } from '@/components/ui/PortalHost';
import { VoiceNavigationListener } from '@/components/voice/VoiceNavigationListener';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ThemedNavigationContainer } from '@/navigation/ThemedNavigationContainer';
import type { PlatformAdapters } from '@/platform/interfaces';

/** The nesting sets the drawing order: screens, then sheets, then notices, then the lock. */
export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <StartupGate>
        <ThemedNavigationContainer>
          <AppLockGate>
            <NoticeProvider>
              <PortalHost>
                <RootNavigator />
                <InviteSheet />
                <AcceptedInviteHandler />
                <IncomingMessageNotifier />
                <StorageFullNotifier />
                <VoiceNavigationListener />
              </PortalHost>
            </NoticeProvider>
          </AppLockGate>
        </ThemedNavigationContainer>
      </StartupGate>
    </AppProviders>
  );
}
