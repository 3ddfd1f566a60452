import { useStore } from 'zustand';

import type { Settings } from '@/services/settings/settings';

import { useStores } from './useServices';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settings, (settings) => settings[name]);
}
