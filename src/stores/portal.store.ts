import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface PortalLayer {
  id: string;
  content: ReactNode;
  /** False while the layer animates out. */
  isActive: boolean;
}

export interface PortalState {
  /** From the bottom to the top. */
  layers: PortalLayer[];
  setLayer: (layer: PortalLayer) => void;
  removeLayer: (id: string) => void;
}

export function createPortalStore(): StoreApi<PortalState> {
  return createStore<PortalState>((set) => ({
    layers: [],
    setLayer: (layer) =>
      set(({ layers }) => ({
        layers: layers.some(({ id }) => id === layer.id)
          ? layers.map((existing) => (existing.id === layer.id ? layer : existing))
          : [...layers, layer],
      })),
    removeLayer: (id) => set(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
  }));
}
