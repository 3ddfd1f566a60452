import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageThumbnail } from '@/components/attachments/MessageThumbnail';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MessageSummaryLine } from '@/components/ui/MessageSummaryLine';
import { usePinnedMessages } from '@/hooks/usePinnedMessages';
import { describeMessage } from '@/i18n/describe-message';
import { joinLabel } from '@/utils/join-label';

interface PinnedBarProps {
  chatId: string;
  onSelect: (messageId: string) => void;
}

/** A press selects the pin that shows, and steps to the next one. */
export function PinnedBar({ chatId, onSelect }: PinnedBarProps): ReactElement | null {
  const { t } = useTranslation();
  const pins = usePinnedMessages(chatId);
  const newestPinId = pins[0]?.id;
  const [step, setStep] = useState({ newestPinId, count: 0 });
  // A new pin restarts the cycle.
  const currentIndex = step.newestPinId === newestPinId ? step.count % pins.length : 0;
  const pin = pins[currentIndex];
  if (!pin) return null;

  const title =
    pins.length === 1
      ? t('chat.pins.single')
      : t('chat.pins.position', { position: currentIndex + 1, total: pins.length });

  return (
    <View style={styles.bar}>
      <AppPressable
        role="button"
        label={joinLabel(title, describeMessage(t, pin).text)}
        feedback="dim"
        style={styles.content}
        onPress={() => {
          onSelect(pin.id);
          setStep({ newestPinId, count: currentIndex + 1 });
        }}
      >
        <View style={styles.segments}>
          {pins.map(({ id }) => (
            <View key={id} style={styles.segment(id === pin.id)} />
          ))}
        </View>
        <MessageThumbnail message={pin} />
        <View style={styles.texts}>
          <AppText variant="caption" color="primary" numberOfLines={1}>
            {title}
          </AppText>
          <MessageSummaryLine message={pin} color="text" />
        </View>
        <Icon name="pin-outline" size={20} color="textMuted" />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { borderBottomWidth: 1, borderColor: theme.colors.border, backgroundColor: theme.colors.surface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 6,
  },
  segments: { alignSelf: 'stretch', gap: theme.spacing.xxs, paddingVertical: 1 },
  segment: (isCurrent: boolean) => ({
    flex: 1,
    width: 3,
    borderRadius: theme.radius.pill,
    backgroundColor: isCurrent ? theme.colors.primary : theme.colors.border,
  }),
  texts: { flex: 1 },
}));
