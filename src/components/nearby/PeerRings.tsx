import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Rings } from '@/components/ui/Rings';
import { springs } from '@/theme/tokens';
import type { Person } from '@/types/contact';

const RINGS_SIZE = 192;
const MARKER_SIZE = 32;
/** Offsets from the centre, ordered so that any count looks balanced. They imply no direction or distance. */
const MARKER_OFFSETS = [
  { x: -71, y: -41 },
  { x: 58, y: 50 },
  { x: 65, y: -56 },
  { x: -52, y: 54 },
  { x: -8, y: -76 },
  { x: 84, y: -2 },
  { x: -86, y: 10 },
];
const OVERFLOW_OFFSET = { x: 4, y: 76 };

interface PeerRingsProps {
  identity: Person;
  peers: Person[];
  isSearching: boolean;
}

/** Decorative: the list below it names every peer. */
export function PeerRings({ identity, peers, isSearching }: PeerRingsProps): ReactElement {
  const overflowCount = peers.length - MARKER_OFFSETS.length;
  return (
    <Rings size={RINGS_SIZE} color={isSearching ? 'primary' : 'textMuted'} isPulsing={isSearching}>
      <Avatar id={identity.installId} name={identity.displayName} size={60} />
      {MARKER_OFFSETS.map((offset, index) => {
        const peer = peers[index];
        return (
          peer && (
            <Marker key={peer.installId} {...offset}>
              <Avatar id={peer.installId} name={peer.displayName} size={MARKER_SIZE} />
            </Marker>
          )
        );
      })}
      {overflowCount > 0 && (
        <Marker {...OVERFLOW_OFFSET}>
          <View style={styles.overflow}>
            <AppText variant="monoStrong" color="onPrimary" maxFontSizeMultiplier={1}>
              +{overflowCount}
            </AppText>
          </View>
        </Marker>
      )}
    </Rings>
  );
}

function Marker({ x, y, children }: { x: number; y: number; children: ReactNode }): ReactElement {
  const scale = useSharedValue(0);

  useEffect(() => {
    scale.set(withSpring(1, springs.overlay));
  }, [scale]);

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(x, springs.overlay) },
      { translateY: withSpring(y, springs.overlay) },
      { scale: scale.get() },
    ],
  }));

  return <Animated.View style={[styles.marker, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create((theme) => ({
  marker: { position: 'absolute' },
  overflow: {
    minWidth: MARKER_SIZE,
    minHeight: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
