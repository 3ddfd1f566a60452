import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useServices } from '@/hooks/useServices';

import { InviteButtons } from './InviteButtons';
import { InviterId } from './InviterId';
import { type InvitePrompt, useInvitePrompt } from './useInvitePrompt';

function describePrompt(t: TFunction, { invite, phase }: InvitePrompt): { title: string; text: string } {
  const { displayName: name, sharedGroupName: groupName, isKnown } = invite;
  if (phase === 'ended') {
    return { title: t('nearby.incoming.endedTitle'), text: t('nearby.incoming.endedText', { name }) };
  }
  if (groupName !== null && !isKnown) {
    return {
      title: t('nearby.incoming.groupTitle', { name }),
      text: t('nearby.incoming.groupText', { groupName }),
    };
  }
  return {
    title: t('nearby.incoming.title', { name }),
    text: t(isKnown ? 'nearby.incoming.knownText' : 'nearby.incoming.strangerText'),
  };
}

/** Dismissing the sheet declines the invite, so that the inviter does not wait for the timeout. */
export function InviteSheet(): ReactElement {
  const { t } = useTranslation();
  const { connections } = useServices();
  const avatarSize = useIsLargeText() ? 48 : 80;
  const prompt = useInvitePrompt();
  const { title, text } = prompt ? describePrompt(t, prompt) : { title: '', text: '' };

  function dismissPrompt(): void {
    if (!prompt || prompt.phase === 'appearing') return;
    connections.declineInvite(prompt.invite.inviteId);
    prompt.showNext();
  }

  return (
    <Sheet
      hideTitle
      visible={prompt !== null}
      title={title}
      footer={prompt && <InviteButtons prompt={prompt} onDismiss={dismissPrompt} />}
      onClose={dismissPrompt}
    >
      {prompt && (
        <View style={styles.summary}>
          {prompt.waitingCount > 0 && (
            <Badge tone="neutral" text={t('nearby.incoming.waiting', { count: prompt.waitingCount })} />
          )}
          {prompt.phase === 'ended' ? (
            <IconTile round icon="hourglass-outline" tone="neutral" size={avatarSize} />
          ) : (
            <Avatar id={prompt.invite.installId} name={prompt.invite.displayName} size={avatarSize} />
          )}
          <AppText centered role="heading" aria-live="polite" variant="title" style={styles.text}>
            {title}
          </AppText>
          {prompt.phase !== 'ended' && <InviterId invite={prompt.invite} />}
          <AppText centered variant="detail" color="textMuted" style={styles.text}>
            {text}
          </AppText>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { alignItems: 'center', gap: theme.spacing.md },
  text: { width: '100%', maxWidth: 320 },
}));
