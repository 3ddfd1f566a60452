import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { rowStyles } from '@/components/ui/row-styles';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsInRange } from '@/hooks/usePresence';
import { useSameNameSuffix } from '@/hooks/useSameNameSuffix';
import type { Chat } from '@/types/chat';
import { joinLabel } from '@/utils/join-label';

interface ChatRowLayoutProps {
  chat: Chat;
  time: number;
  unreadCount?: number;
  /** The screen reader's text for `children`. */
  contentLabel: string;
  onPress: () => void;
  /** The line below the name. */
  children: ReactNode;
}

/** The layout that a row of Chats and a search result share. With large text the time gets its own line. */
export function ChatRowLayout({
  chat,
  time,
  unreadCount = 0,
  contentLabel,
  onPress,
  children,
}: ChatRowLayoutProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isInRange = useIsInRange(chat.recipientIds) && chat.membership === 'active';
  const suffix = useSameNameSuffix(chat.peerId);
  const { formatCount, formatTimeOrDate } = useFormatters();
  const timeText = formatTimeOrDate(time);
  const isGroup = chat.type === 'group';

  const label = joinLabel(
    chat.name,
    suffix,
    isGroup && t('chats.row.group'),
    chat.locked && t('chats.row.locked'),
    isInRange && t('common.presence.inRange'),
    unreadCount > 0 &&
      t('chat.list.unread', { count: unreadCount, formattedCount: formatCount(unreadCount) }),
    contentLabel,
    timeText,
  );
  const unreadBadge = unreadCount > 0 && <CountBadge count={unreadCount} />;
  const timestamp = (
    <AppText variant="mono" color="textMuted">
      {timeText}
    </AppText>
  );

  return (
    <AppPressable
      role="button"
      label={label}
      feedback="dim"
      style={[rowStyles.row, styles.row]}
      onPress={onPress}
    >
      <Avatar id={chat.peerId ?? chat.id} name={chat.name} isGroup={isGroup} isInRange={isInRange} />
      <View style={rowStyles.texts}>
        <View style={styles.line}>
          <View style={[styles.title, isLargeText && styles.wrappedTitle]}>
            <AppText variant="bodyStrong" numberOfLines={isLargeText ? 3 : 1} style={styles.name}>
              {chat.name}
            </AppText>
            {suffix !== null && <IdSuffixChip suffix={suffix} />}
            {chat.locked && <Icon scalesWithText name="lock-closed" size={14} color="textMuted" />}
          </View>
          {!isLargeText && timestamp}
        </View>
        <View style={styles.line}>
          {children}
          {!isLargeText && unreadBadge}
        </View>
        {isLargeText && (
          <View style={styles.line}>
            {timestamp}
            {unreadBadge}
          </View>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingVertical: 14 },
  // `minHeight` is that of the unread badge, so the text stays still when the badge appears.
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
    minHeight: 22,
  },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrappedTitle: { flexWrap: 'wrap' },
  name: { flexShrink: 1 },
}));
