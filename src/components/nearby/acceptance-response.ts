import type { StackRoute } from '@/hooks/useRouteStack';
import type { AcceptedInvite } from '@/services/service-context';

type RouteName = StackRoute['name'];

/** These screens send invites too, and show the answer themselves. */
const MEMBER_PICKER_ROUTES: RouteName[] = ['NewGroup', 'AddMembers'];
const FORM_ROUTES: RouteName[] = [
  ...MEMBER_PICKER_ROUTES,
  'GroupDetails',
  'EditGroup',
  'NewPoll',
  'Forward',
  'PhotoPreview',
  'Backup',
  'Restore',
];

/** `routes` are the open screens, topmost first. */
export function chooseAcceptanceResponse(
  { chatId, direction, isGroupIntroduction }: AcceptedInvite,
  routes: StackRoute[],
): 'openChat' | 'showNotice' | 'none' {
  const [currentRoute] = routes;
  if (isGroupIntroduction || !currentRoute) return 'none';
  if (currentRoute.name === 'Chat' && currentRoute.chatId === chatId) return 'none';

  if (direction === 'incoming') {
    return routes.some((route) => FORM_ROUTES.includes(route.name)) ? 'showNotice' : 'openChat';
  }
  if (MEMBER_PICKER_ROUTES.includes(currentRoute.name)) return 'none';
  // An answer can take 30 s, and must not interrupt an inviter who has started something else.
  return currentRoute.name === 'Nearby' || currentRoute.name === 'Chats' ? 'openChat' : 'showNotice';
}
