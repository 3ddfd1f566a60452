import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { PortalHost } from '@/components/ui/PortalHost';

import { createFakeDevice, type FakeDevice } from '../../dev/fakes/fake-device';
import { Hub } from '../../dev/hub/hub';
import { loadSqlJs } from './load-sql-js';

/** Renders a component that needs no services. Query it through Testing Library's `screen`. */
export async function renderComponent(element: ReactElement): Promise<FakeDevice> {
  const device = createFakeDevice({ sqlJs: await loadSqlJs() });
  const adapters = { ...device, nearby: new Hub({}).createModule('device') };

  function Providers({ children }: PropsWithChildren): ReactElement {
    return (
      <AppProviders adapters={adapters}>
        <PortalHost>{children}</PortalHost>
      </AppProviders>
    );
  }

  render(element, { wrapper: Providers });
  return device;
}
