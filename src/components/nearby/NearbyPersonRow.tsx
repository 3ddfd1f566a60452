import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { PersonRow } from '@/components/ui/PersonRow';
import { useAdapters } from '@/hooks/useAdapters';
import { usePeerStatus, usePresenceText } from '@/hooks/usePresence';
import { useServices } from '@/hooks/useServices';
import type { PeerStatus } from '@/services/connections/nearby-state';
import type { ColorName } from '@/theme/themes';
import { joinLabel } from '@/utils/join-label';

import type { ListedPerson } from './nearby-items';

const STATUS_COLORS: Partial<Record<PeerStatus, ColorName>> = {
  declined: 'error',
  noAnswer: 'warning',
  connectionFailed: 'error',
};

interface NearbyPersonRowProps extends ListedPerson {
  onOpenChat: (installId: string) => void;
}

/** A press sends an invite when the connection needs one, and otherwise opens the chat. */
export const NearbyPersonRow = memo(function NearbyPersonRow({
  installId,
  displayName: name,
  suffix,
  isKnown,
  lastSeenAt,
  onOpenChat,
}: NearbyPersonRowProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { connections } = useServices();
  const status = usePeerStatus(installId);
  const presenceText = usePresenceText(installId, lastSeenAt);
  const person = { id: installId, name, suffix, isInRange: isKnown && status !== 'outOfRange' };

  function sendInvite(): void {
    system.playHaptic('light');
    connections.invitePeer(installId);
  }

  if (status === 'outOfRange' || status === 'connected' || (isKnown && status === 'connecting')) {
    return <PersonRow {...person} subtitle={presenceText} onPress={() => onOpenChat(installId)} />;
  }

  const subtitle = t(`nearby.status.${status}`);
  if (status === 'inviting') {
    return (
      <PersonRow {...person} subtitle={subtitle} trailing={<Pill isTinted text={t('nearby.inviting')} />} />
    );
  }

  const action = isKnown ? 'connect' : 'invite';
  return (
    <PersonRow
      {...person}
      subtitle={subtitle}
      subtitleColor={STATUS_COLORS[status]}
      label={joinLabel(t(`nearby.${action}Label`, { name }), suffix, subtitle)}
      trailing={<Pill text={t(`nearby.${action}`)} />}
      onPress={sendInvite}
    />
  );
});

/** Looks like a small button, but the whole row takes the press. */
function Pill({ text, isTinted = false }: { text: string; isTinted?: boolean }): ReactElement {
  return (
    <View style={styles.pill(isTinted ? 'primaryTint' : 'primary')}>
      <AppText variant="detailStrong" color={isTinted ? 'primary' : 'onPrimary'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: (fill: ColorName) => ({
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: theme.radius.sheet,
    backgroundColor: theme.colors[fill],
  }),
}));
