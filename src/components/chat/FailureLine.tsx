import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { canRetryMessage } from '@/components/message-actions/message-actions';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAction } from '@/hooks/useAction';
import { useReceipts } from '@/hooks/useReceipts';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

/** Follows the bubble of a failed message, and offers Retry when that can succeed. */
export function FailureLine({ chat, message }: { chat: Chat; message: Message }): ReactElement {
  const { t } = useTranslation();
  const { messages } = useServices();
  const retry = useAction(() => messages.retryMessage(message.id));
  const receipts = useReceipts(chat.id, message.id);

  if (!canRetryMessage({ chat, message, receipts })) {
    return (
      <AppText variant="detail" color="error" style={styles.status}>
        {t('messages.status.failed')}
      </AppText>
    );
  }
  return (
    <AppPressable
      role="button"
      label={t('common.retry')}
      feedback="dim"
      style={styles.button}
      onPress={() => retry.mutate()}
    >
      <AppText variant="detail" color="error" style={styles.text}>
        {`${t('messages.status.failed')} · `}
        <AppText variant="detailStrong" color="error">
          {t('common.retry')}
        </AppText>
      </AppText>
      <Icon scalesWithText name="refresh" size={16} color="error" />
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  status: { padding: theme.spacing.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: theme.spacing.xs,
  },
  text: { flexShrink: 1, textAlign: 'right' },
}));
