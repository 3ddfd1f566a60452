import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ForwardPicker } from '@/components/forward/ForwardPicker';
import { useWritableChats } from '@/components/forward/useWritableChats';
import { DeletedMessageScreen } from '@/components/message-actions/DeletedMessageScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PickerScreen } from '@/components/ui/PickerScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useMessage } from '@/hooks/useMessage';
import type { ScreenProps } from '@/navigation/routes';

export function ForwardScreen({ navigation, route }: ScreenProps<'Forward'>): ReactElement {
  const { t } = useTranslation();
  const message = useMessage(route.params.chatId, route.params.messageId);
  const chats = useWritableChats();
  const header = <ScreenHeader leading="close" title={t('actions.forward.title')} />;

  if (!message || message.deleted) return <DeletedMessageScreen header={header} />;
  if (chats.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="arrow-redo"
          title={t('actions.forward.noChats.title')}
          text={t('actions.forward.noChats.text')}
        >
          <Button title={t('actions.forward.noChats.action')} onPress={() => navigation.replace('Nearby')} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  return (
    <PickerScreen>
      {header}
      <ForwardPicker message={message} chats={chats} />
    </PickerScreen>
  );
}
