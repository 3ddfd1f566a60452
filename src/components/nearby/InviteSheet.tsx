import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';

import { InviteButtons } from './InviteButtons';
import { InviteSummary } from './InviteSummary';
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
      {prompt && <InviteSummary prompt={prompt} title={title} text={text} />}
    </Sheet>
  );
}
