import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

export function RetryButton({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation();
  const { messages } = useServices();
  const retry = useAction(() => messages.retryMessage(messageId));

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
