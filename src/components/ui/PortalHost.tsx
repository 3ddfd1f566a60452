import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type StoreApi, useStore } from 'zustand';

import { createPortalStore, type PortalState } from '@/stores/portal.store';

export const PortalContext = createContext<StoreApi<PortalState> | null>(null);

/**
 * Draws every `Portal` above `children`. Unlike React Native's `Modal` it opens no native window, so notices and
 * the lock can cover a layer, and iOS can present a picker while a layer is closing.
 */
export function PortalHost({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createPortalStore);
  const layers = useStore(store, (state) => state.layers);
  const topLayer = layers.findLast((layer) => layer.isActive);

  // Without `collapsable={false}`, a change of `aria-hidden` would reparent the native views inside.
  return (
    <PortalContext value={store}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={styles.layer(layer.isActive)}
        >
          {layer.content}
        </View>
      ))}
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: (isActive: boolean) => ({
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: isActive ? 'auto' : 'none',
  }),
});
