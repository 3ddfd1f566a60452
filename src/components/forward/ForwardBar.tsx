import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';

interface ForwardBarProps {
  chatNames: string[];
  isSending: boolean;
  onSend: () => void;
}

export function ForwardBar({ chatNames, isSending, onSend }: ForwardBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const isLargeText = useIsLargeText();
  const count = chatNames.length;

  return (
    <View style={[styles.bar, !isLargeText && styles.inlineBar, { paddingBottom: useBottomInset() }]}>
      <View aria-live="polite" style={!isLargeText && styles.inlineSummary}>
        {count === 0 ? (
          <AppText variant="detail" color="textMuted" centered={isLargeText}>
            {t('actions.forward.chooseChats')}
          </AppText>
        ) : (
          <AppText variant="detailStrong" centered={isLargeText}>
            {t('actions.forward.selected', { count })}
          </AppText>
        )}
        {count > 0 && !isLargeText && (
          <AppText variant="detail" color="textMuted" numberOfLines={1}>
            {formatList(chatNames)}
          </AppText>
        )}
      </View>
      <Button
        icon="arrow-redo"
        title={t('actions.forward.send')}
        disabled={count === 0}
        loading={isSending}
        haptic="light"
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingTop: theme.spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  inlineBar: { flexDirection: 'row', alignItems: 'center' },
  inlineSummary: { flex: 1, paddingLeft: theme.spacing.xs },
}));
