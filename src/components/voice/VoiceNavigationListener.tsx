import { useEffect } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useServices';

/** Stops playback and recording when another screen is shown. A row cannot do this, because it is recycled. */
export function VoiceNavigationListener(): null {
  const navigation = useAppNavigation();
  const { voicePlayer, voiceRecorder } = useStores();

  useEffect(() => {
    let previousRouteKey: string | undefined;
    return navigation.addListener('state', ({ data }) => {
      const routeKey = data.state?.routes.at(-1)?.key;
      if (routeKey === previousRouteKey) return;
      previousRouteKey = routeKey;
      voicePlayer.stop();
      voiceRecorder.interruptRecording();
    });
  }, [navigation, voicePlayer, voiceRecorder]);

  return null;
}
