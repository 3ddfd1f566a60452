import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { PortalContext } from '@/components/ui/PortalHost';
import { useIsContentVisible } from '@/hooks/useIsContentVisible';
import { useNotices } from '@/hooks/useNotices';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { useRouteStack } from '@/hooks/useRouteStack';
import { useServiceEvent } from '@/hooks/useServiceEvent';
import { useServices } from '@/hooks/useServices';

import { chooseAcceptanceResponse } from './acceptance-response';

/** Opens the chat after an accepted invite, or offers it in a notice when that would interrupt the user. */
export function AcceptedInviteHandler(): null {
  const { t } = useTranslation();
  const { chats } = useServices();
  const { showNotice } = useNotices();
  const portalStore = useRequiredContext(PortalContext, 'PortalContext');
  const isContentVisible = useIsContentVisible();
  const listRoutes = useRouteStack();
  const openChat = useOpenChat();

  useServiceEvent('inviteAccepted', (invite) => {
    const response = chooseAcceptanceResponse(invite, listRoutes());
    const chat = chats.getChat(invite.chatId);
    if (response === 'none' || !chat) return;

    // Navigation would close a sheet beneath the invite sheet, with whatever was typed in it.
    const hasCoveredSheet = portalStore.getState().layers.filter((layer) => layer.isActive).length > 1;
    if (response === 'openChat' && !hasCoveredSheet) {
      openChat(chat.id);
    } else if (isContentVisible) {
      showNotice({
        leading: <Avatar isInRange id={invite.installId} name={chat.name} size={40} />,
        title: t('nearby.accepted.title', { name: chat.name }),
        actionTitle: t('nearby.accepted.action'),
        onPress: () => openChat(chat.id),
      });
    }
  });

  return null;
}
