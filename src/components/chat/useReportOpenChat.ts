import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

/** While the screen has focus, the connection service gives priority to the people in `chatId`. */
export function useReportOpenChat(chatId: string): void {
  const navigation = useNavigation();
  const { connections } = useServices();

  useFocusEffect(
    useCallback(() => {
      connections.setOpenChat(chatId);
      return () => connections.setOpenChat(null);
    }, [connections, chatId]),
  );

  // A chat that is pushed over another one mounts before that one's blur event, which would clear its report.
  useEffect(
    () => navigation.addListener('focus', () => connections.setOpenChat(chatId)),
    [navigation, connections, chatId],
  );
}
