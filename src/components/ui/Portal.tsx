import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect } from 'react';

import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { LockableContent } from './LockableContent';
import { PortalContext } from './PortalHost';

interface PortalProps {
  /** An inactive portal takes no touches and does not hide the content beneath from screen readers. */
  isActive: boolean;
  children: ReactNode;
}

/** Renders `children` in the `PortalHost`. Of the contexts below the host, only the navigation and the lock follow. */
export function Portal({ isActive, children }: PortalProps): null {
  const store = useRequiredContext(PortalContext, 'PortalContext');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isLocked = useIsBehindLock();
  const id = useId();

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <LockableContent isLocked={isLocked}>{children}</LockableContent>
        </NavigationRouteContext>
      </NavigationContext>
    );
    store.getState().setLayer({ id, content, isActive: isActive && !isLocked });
  }, [store, id, isActive, isLocked, children, navigation, route]);

  useEffect(() => () => store.getState().removeLayer(id), [store, id]);

  return null;
}
