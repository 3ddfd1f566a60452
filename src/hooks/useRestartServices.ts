import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const RestartContext = createContext<(() => void) | null>(null);

/**
 * Returns the function that unmounts every screen, disposes the services and runs startup again.
 * Restore and Delete all data stage their work before they call it, and startup completes that work.
 */
export function useRestartServices(): () => void {
  return useRequiredContext(RestartContext, 'RestartContext');
}
