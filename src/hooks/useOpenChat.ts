import { StackActions } from '@react-navigation/native';

import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useRouteStack } from './useRouteStack';
import { useServices } from './useServices';

/** Opens a chat from any screen. A chat that is already in the stack is returned to, never opened twice. */
export function useOpenChat(): (chatId: string) => void {
  const navigation = useAppNavigation();
  const listRoutes = useRouteStack();

  return (chatId) => {
    const routes = listRoutes();
    const depth = routes.findIndex((route) => route.name === 'Chat' && route.chatId === chatId);
    if (depth === 0) return;
    if (depth > 0) navigation.dispatch(StackActions.pop(depth));
    // Nearby only leads to a chat, so Back skips it.
    else if (routes[0]?.name === 'Nearby') navigation.dispatch(StackActions.replace('Chat', { chatId }));
    else navigation.dispatch(StackActions.push('Chat', { chatId }));
  };
}

/** Opens the direct chat with a contact, and creates it first when it is missing. */
export function useOpenDirectChat(): (installId: string) => void {
  const { chats } = useServices();
  const openChat = useOpenChat();
  return useAction((installId: string) => chats.ensureDirectChat(installId), openChat).mutate;
}
