import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme/tokens';

import { ChatsBanners } from './ChatsBanners';

export function EmptyChats(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const paddingBottom = useBottomInset() + spacing.xxxl;

  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom,
      }}
    >
      <ChatsBanners hasChats={false} />
      <EmptyState title={t('chats.empty.title')} text={t('chats.empty.text')}>
        <Button icon="radio" title={t('chats.newChat')} onPress={() => navigation.navigate('Nearby')} />
      </EmptyState>
    </ScrollView>
  );
}
