import { useEffect, useEffectEvent } from 'react';

import type { ServiceEvents } from '@/services/service-context';

import { useServices } from './useServices';

type EventPayload<Name extends keyof ServiceEvents> = Parameters<ServiceEvents[Name]>[0];

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export function useServiceEvent<Name extends keyof ServiceEvents>(
  name: Name,
  listener: (payload: EventPayload<Name>) => void,
): void {
  const { events } = useServices();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (payload: EventPayload<Name>): void => handleEvent(payload);
    return events.on(name, forwardEvent as ServiceEvents[Name]);
  }, [events, name]);
}
