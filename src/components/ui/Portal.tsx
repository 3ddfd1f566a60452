import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useId, useLayoutEffect } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import { PortalContext } from './PortalHost';

interface PortalProps {
  /** An inactive portal takes no touches and does not hide the content beneath from screen readers. */
  isActive: boolean;
  children: ReactNode;
}

/** Renders `children` in the `PortalHost`. Of the contexts below the host, only the screen's navigation follows. */
export function Portal({ isActive, children }: PortalProps): null {
  const store = useRequiredContext(PortalContext, 'PortalContext');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const id = useId();

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    store.getState().setLayer({ id, content, isActive });
  }, [store, id, isActive, children, navigation, route]);

  useLayoutEffect(() => () => store.getState().removeLayer(id), [store, id]);

  return null;
}
