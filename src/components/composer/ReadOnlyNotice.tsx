import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';

/** Takes the place of the composer, and says why nothing can be sent. */
export function ReadOnlyNotice({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { membership, name, peerId } = chat;
  const unblock = useAction((installId: string) =>
    contacts.setBlocked({ installId, displayName: name }, false),
  );

  return (
    <View aria-live="polite" style={styles.notice}>
      <AppText centered variant="detail" color="textMuted">
        {membership === 'active' ? t('chat.readOnly.blocked', { name }) : t(`chat.readOnly.${membership}`)}
      </AppText>
      {peerId !== null && (
        <Button small title={t('settings.blocked.unblock')} onPress={() => unblock.mutate(peerId)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  notice: {
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.xl,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));
