import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '@/components/ui/Button';
import { useAction } from '@/hooks/useAction';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import type { Person } from '@/types/contact';

import type { InvitePrompt } from './useInvitePrompt';

interface InviteButtonsProps {
  prompt: InvitePrompt;
  onDismiss: () => void;
}

export function InviteButtons({ prompt, onDismiss }: InviteButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { connections, contacts } = useServices();
  const { showNotice } = useNotices();
  const isLargeText = useIsLargeText();
  const { invite, phase } = prompt;

  const accept = useAction((inviteId: string) => connections.acceptInvite(inviteId));
  const unblock = useAction((person: Person) => contacts.setBlocked(person, false));
  const block = useAction((person: Person) => {
    contacts.setBlocked(person, true);
    onDismiss();
    showNotice({
      tone: 'neutral',
      icon: 'ban',
      title: t('nearby.incoming.blocked', { name: person.displayName }),
      actionTitle: t('nearby.incoming.undo'),
      onPress: () => unblock.mutate(person),
    });
  });

  if (phase === 'ended') return <Button variant="tinted" title={t('common.close')} onPress={onDismiss} />;

  const disabled = phase === 'appearing';
  return (
    <View style={styles.column}>
      <View style={isLargeText ? styles.stack : styles.row}>
        <Button
          variant="tinted"
          title={t('nearby.incoming.decline')}
          disabled={disabled}
          style={!isLargeText && styles.rowButton}
          onPress={onDismiss}
        />
        <Button
          title={t('nearby.incoming.accept')}
          haptic="success"
          disabled={disabled}
          style={!isLargeText && styles.rowButton}
          onPress={() => accept.mutate(invite.inviteId)}
        />
      </View>
      <Button
        small
        variant="destructiveText"
        title={t('settings.blocked.block')}
        disabled={disabled}
        style={styles.blockButton}
        onPress={() => block.mutate(invite)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  column: { gap: theme.spacing.sm },
  row: { flexDirection: 'row', gap: theme.spacing.md },
  stack: { flexDirection: 'column-reverse', gap: theme.spacing.sm },
  rowButton: { flex: 1 },
  blockButton: { alignSelf: 'center' },
}));
