import type { Settings } from '@/services/settings/settings';

import { useAction } from './useAction';
import { useServices } from './useServices';

/** Returns the function that stores and applies a patch. A failed write is shown, and changes nothing. */
export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const { settings } = useServices();
  return useAction((patch: Partial<Settings>) => settings.updateSettings(patch)).mutate;
}
