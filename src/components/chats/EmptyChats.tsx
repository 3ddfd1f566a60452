import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { ChatsBanners } from './ChatsBanners';
import { ChatsHeader } from './ChatsHeader';

export function EmptyChats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ScrollScreen header={<ChatsHeader />}>
      <ChatsBanners hasChats={false} />
      <EmptyState title={t('chats.empty.title')} text={t('chats.empty.text')}>
        <Button icon="radio" title={t('chats.newChat')} onPress={() => navigation.navigate('Nearby')} />
      </EmptyState>
    </ScrollScreen>
  );
}
