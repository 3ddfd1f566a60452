import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useShallow } from 'zustand/react/shallow';

import { Banner } from '@/components/ui/Banner';
import { useChatMembers } from '@/hooks/useChatMembers';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useNearby } from '@/hooks/useNearby';
import { usePeerStatus } from '@/hooks/usePresence';
import { useServices } from '@/hooks/useServices';
import { useStoredData } from '@/hooks/useStoredData';
import { queryKeys } from '@/stores/query-keys';
import type { Chat } from '@/types/chat';

const MAX_LISTED_NAMES = 3;

/** Ignores connected recipients, for whom a message is queued only while it is in flight. */
export function QueueBanner({ chat }: { chat: Chat }): ReactElement | null {
  if (chat.queuedCount === 0) return null;
  return chat.peerId === null ? (
    <GroupQueueBanner chat={chat} />
  ) : (
    <DirectQueueBanner chat={chat} peerId={chat.peerId} />
  );
}

function DirectQueueBanner({ chat, peerId }: { chat: Chat; peerId: string }): ReactElement | null {
  const { t } = useTranslation();
  const status = usePeerStatus(peerId);
  if (status === 'connected') return null;

  const count = chat.queuedCount;
  const textKey = status === 'outOfRange' ? 'chat.queue.outOfRange' : 'chat.queue.inRange';
  return <QueuedCountBanner count={count} text={t(textKey, { count, names: chat.name })} />;
}

function GroupQueueBanner({ chat }: { chat: Chat }): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { chats } = useServices();
  const members = useChatMembers(chat.id);
  const queuedIds = useStoredData([...queryKeys.chat(chat.id), 'queuedRecipients'], () =>
    chats.listQueuedRecipientIds(chat.id),
  );
  const waitingIds = useNearby(
    useShallow(({ peers }) => queuedIds.filter((installId) => peers[installId]?.status !== 'connected')),
  );
  const areAllInRange = useNearby(({ peers }) => waitingIds.every((installId) => installId in peers));
  const names = members
    .filter((member) => waitingIds.includes(member.installId))
    .map((member) => member.displayName);
  if (names.length === 0) return null;

  const listedNames = names.slice(0, MAX_LISTED_NAMES);
  if (names.length > MAX_LISTED_NAMES) {
    listedNames.push(t('chat.queue.otherPeople', { count: names.length - MAX_LISTED_NAMES }));
  }
  const count = chat.queuedCount;
  return (
    <QueuedCountBanner
      count={count}
      text={t(areAllInRange ? 'chat.queue.inRange' : 'chat.queue.group', {
        count,
        names: formatList(listedNames),
      })}
    />
  );
}

function QueuedCountBanner({ count, text }: { count: number; text: string }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('chat.queue.count', { count, formattedCount: formatCount(count) });
  // At a large text size the explanation would push every message out of view.
  const content = isLargeText && !isExpanded ? { onPress: () => setIsExpanded(true) } : { text };
  return <Banner tone="warning" icon="time-outline" title={title} style={styles.banner} {...content} />;
}

const styles = StyleSheet.create((theme) => ({
  banner: { marginTop: theme.spacing.md, marginHorizontal: theme.spacing.md },
}));
