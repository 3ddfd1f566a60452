import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { PersonRow } from '@/components/ui/PersonRow';
import type { NearbyPeer, PeerStatus } from '@/services/connections/nearby-state';
import type { ColorName } from '@/theme/themes';
import { joinLabel } from '@/utils/join-label';

const STATUS_COLORS: Partial<Record<PeerStatus, ColorName>> = {
  declined: 'error',
  noAnswer: 'warning',
  connectionFailed: 'error',
};

interface InviteRowProps {
  peer: NearbyPeer;
  suffix: string | undefined;
  onInvite: () => void;
}

/** A `PersonRow` for a peer who needs an invite. It shows the progress and the result of the last one. */
export function InviteRow({ peer, suffix, onInvite }: InviteRowProps): ReactElement {
  const { t } = useTranslation();
  const { installId, displayName: name, isKnown, status } = peer;
  const subtitle = t(`nearby.status.${status}`);
  const isInviting = status === 'inviting';
  const action = isKnown ? 'connect' : 'invite';

  return (
    <PersonRow
      id={installId}
      name={name}
      suffix={suffix}
      isInRange={isKnown}
      subtitle={subtitle}
      subtitleColor={STATUS_COLORS[status]}
      label={joinLabel(isInviting ? name : t(`nearby.${action}Label`, { name }), suffix, subtitle)}
      trailing={<Pill isTinted={isInviting} text={t(`nearby.${isInviting ? 'inviting' : action}`)} />}
      busy={isInviting}
      onPress={onInvite}
    />
  );
}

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
