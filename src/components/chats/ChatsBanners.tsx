import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AvailabilityBanner } from '@/components/nearby/AvailabilityBanner';
import { HiddenBanner } from '@/components/nearby/HiddenBanner';
import { Banner } from '@/components/ui/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNearby } from '@/hooks/useNearby';
import { useConnectedCount } from '@/hooks/usePresence';

/** Says who is nearby, or why nobody can be. Without chats, the empty state already says that nobody is. */
export function ChatsBanners({ hasChats }: { hasChats: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSearching = useNearby((state) => state.availability === 'ready');
  const peerIds = Object.keys(useNearby((state) => state.peers));
  const connectedCount = useConnectedCount(peerIds);
  const hasPeers = peerIds.length > 0;
  const connectedText =
    connectedCount > 0 ? `· ${t('chats.summary.connected', { count: connectedCount })}` : undefined;

  return (
    <View>
      <AvailabilityBanner style={styles.banner} />
      <HiddenBanner style={styles.banner} />
      {isSearching && (hasPeers || hasChats) && (
        <Banner
          tone="primary"
          icon="radio"
          title={hasPeers ? t('chats.summary.nearby', { count: peerIds.length }) : undefined}
          text={hasPeers ? connectedText : t('chats.summary.nobody')}
          style={styles.banner}
          onPress={() => navigation.navigate('Nearby')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginBottom: theme.spacing.md },
}));
