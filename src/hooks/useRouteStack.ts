import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';

import type { RouteParameters } from '@/navigation/routes';

export interface StackRoute {
  name: keyof RouteParameters;
  chatId?: string;
}

/** Returns the function that lists the open screens, topmost first. Navigation causes no render. */
export function useRouteStack(): () => StackRoute[] {
  const container = useContext(NavigationContainerRefContext);
  return () => {
    const routes = container?.getRootState()?.routes ?? [];
    return routes.map(({ name, params }) => ({ ...params, name }) as StackRoute).reverse();
  };
}
