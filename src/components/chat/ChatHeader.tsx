import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useShallow } from 'zustand/react/shallow';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IdSuffixChip } from '@/components/ui/IdSuffixChip';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useNearby } from '@/hooks/useNearby';
import { useIsInRange } from '@/hooks/usePresence';
import { useSameNameSuffix } from '@/hooks/useSameNameSuffix';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';
import { joinLabel } from '@/utils/join-label';

import { describeChatStatus } from './describe-chat-status';

/** The header does not scroll, so its text grows less than the messages do. */
const MAX_STATUS_FONT_SCALE = 1.3;

export function ChatHeader({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { connections } = useServices();
  const isLargeText = useIsLargeText();
  const suffix = useSameNameSuffix(chat.peerId);
  const isInRange = useIsInRange(chat.recipientIds) && isChatWritable(chat);
  const status = useNearby(useShallow(({ peers }) => describeChatStatus(t, chat, peers)));
  const connect = useAction(() =>
    chat.recipientIds.forEach((installId) => connections.invitePeer(installId)),
  );

  const isGroup = chat.type === 'group';
  const openInfo = (): void => navigation.navigate(isGroup ? 'GroupInfo' : 'ChatInfo', { chatId: chat.id });
  const connectButton = status.canConnect && (
    <Button small title={t('nearby.connect')} onPress={() => connect.mutate()} />
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigation.goBack()} />
        <AppPressable
          role="button"
          label={joinLabel(chat.name, suffix, status.text)}
          feedback="dim"
          style={styles.identity}
          onPress={openInfo}
        >
          {!isLargeText && (
            <Avatar
              id={chat.peerId ?? chat.id}
              name={chat.name}
              isGroup={isGroup}
              size={40}
              isInRange={isInRange}
              backdrop="background"
            />
          )}
          <View style={styles.texts}>
            <View style={styles.nameLine}>
              <AppText variant="headline" numberOfLines={1} style={styles.name}>
                {chat.name}
              </AppText>
              {suffix !== null && <IdSuffixChip suffix={suffix} />}
            </View>
            <AppText
              aria-live="polite"
              variant="footnote"
              color={status.color}
              maxFontSizeMultiplier={MAX_STATUS_FONT_SCALE}
            >
              {status.text}
            </AppText>
          </View>
        </AppPressable>
        {!isLargeText && connectButton}
        <IconButton
          icon="information-circle-outline"
          iconSize={24}
          label={t(isGroup ? 'chat.header.groupInfo' : 'chat.header.chatInfo')}
          onPress={openInfo}
        />
      </View>
      {isLargeText && connectButton && <View style={styles.connectLine}>{connectButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { borderBottomWidth: 1, borderColor: theme.colors.border },
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 6 },
  identity: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: theme.spacing.xs,
  },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  connectLine: { paddingHorizontal: theme.spacing.md, paddingBottom: theme.spacing.sm },
}));
