import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageThumbnail } from '@/components/attachments/MessageThumbnail';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { MessageSummaryLine } from '@/components/ui/MessageSummaryLine';
import { useSenderName } from '@/hooks/useSenderName';
import type { ColorName } from '@/theme/themes';
import type { MessageSummary } from '@/types/message';

import type { BubbleColors } from './bubble-colors';

interface BubbleQuoteProps {
  original: MessageSummary;
  colors: BubbleColors;
  onPress?: (messageId: string) => void;
  onLongPress?: () => void;
}

export function BubbleQuote({ original, colors, onPress, onLongPress }: BubbleQuoteProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppPressable
      role="button"
      label={t('chat.bubble.showOriginal')}
      accessible={onPress !== undefined}
      feedback={onPress ? 'dim' : 'none'}
      style={[styles.quote(colors.inset), styles.row]}
      onPress={() => onPress?.(original.id)}
      onLongPress={onLongPress}
    >
      <View style={styles.texts}>
        <AppText variant="detailStrong" color={colors.accent} numberOfLines={1}>
          {useSenderName(original)}
        </AppText>
        <MessageSummaryLine message={original} color={colors.text} numberOfLines={2} />
      </View>
      <MessageThumbnail message={original} />
    </AppPressable>
  );
}

export function UnavailableQuote({ colors }: { colors: BubbleColors }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.quote(colors.inset)}>
      <AppText variant="detail" color={colors.muted} style={styles.unavailableText}>
        {t('chat.quoteUnavailable')}
      </AppText>
    </View>
  );
}

const QUOTE_MARGIN = 6;

const styles = StyleSheet.create((theme) => ({
  quote: (fill: ColorName) => ({
    marginTop: QUOTE_MARGIN,
    marginHorizontal: QUOTE_MARGIN,
    marginBottom: theme.spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: theme.radius.card - QUOTE_MARGIN,
    backgroundColor: theme.colors[fill],
  }),
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
  unavailableText: { fontStyle: 'italic' },
}));
