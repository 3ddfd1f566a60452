import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

const elementsByDeviceId = new Map<string, ReactElement | null>();

afterEach(() => elementsByDeviceId.clear());

/**
 * Shows `element` on the display of `deviceId` and returns that display, which outlives `element`.
 * All displays share one root, because Testing Library sends events only to the root that it rendered last.
 */
export function renderOnDevice(deviceId: string, element: ReactElement | null) {
  const isFirstRender = elementsByDeviceId.size === 0;
  elementsByDeviceId.set(deviceId, element);
  const root = (
    <View>
      {Array.from(elementsByDeviceId, ([id, content]) => (
        <View key={id} testID={id}>
          {content}
        </View>
      ))}
    </View>
  );
  if (isFirstRender) render(root);
  else screen.rerender(root);
  return screen.getByTestId(deviceId);
}
