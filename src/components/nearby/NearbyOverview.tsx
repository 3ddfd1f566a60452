import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useIdentity } from '@/hooks/useIdentity';
import { useNearby } from '@/hooks/useNearby';
import { useSetting } from '@/hooks/useSetting';
import { getIdSuffix } from '@/utils/id-suffix';

import { AvailabilityBanner } from './AvailabilityBanner';
import { HiddenBanner } from './HiddenBanner';
import { PeerRings } from './PeerRings';

/** The state of the search, and how others see this phone. Large text needs the height of the rings. */
export function NearbyOverview({ hasFoundNobody }: { hasFoundNobody: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const identity = useIdentity();
  const isVisible = useSetting('visible');
  const peers = useNearby((state) => state.peers);
  const isSearching = useNearby((state) => state.availability === 'ready');
  const searchText = t(hasFoundNobody ? 'nearby.nobody' : 'nearby.searching');

  return (
    <View>
      <AvailabilityBanner style={styles.banner} />
      <HiddenBanner style={styles.banner} />
      {!isLargeText && (
        <PeerRings identity={identity} peers={Object.values(peers)} isSearching={isSearching} />
      )}
      <AppText centered aria-live="polite" variant="bodyStrong" style={styles.status}>
        {isSearching ? searchText : t('nearby.unavailable')}
      </AppText>
      {isSearching && (
        <View accessible style={styles.identity}>
          <AppText centered variant="detail" color="textMuted" style={styles.identityText}>
            {t(isVisible ? 'nearby.visibleAs' : 'nearby.hiddenAs', { name: identity.displayName })}
          </AppText>
          <IdSuffixChip suffix={getIdSuffix(identity.installId)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginBottom: theme.spacing.md },
  status: { marginTop: theme.spacing.md },
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    marginTop: theme.spacing.xs,
  },
  identityText: { flexShrink: 1 },
}));
