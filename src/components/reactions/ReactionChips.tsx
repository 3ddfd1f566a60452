import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable, type AppPressableProps } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';
import { isChatWritable } from '@/utils/chat-status';
import { joinLabel } from '@/utils/join-label';

import { groupReactions, type ReactionGroup } from './reaction-groups';
import { ReactionRow } from './ReactionRow';
import { useToggleReaction } from './useToggleReaction';

const MAX_EMOJI_CHIPS = 4;

interface ReactionChipsProps {
  chat: Chat;
  message: Message;
}

/** A tap adds or removes the user's reaction, and a long press shows who reacted. */
export function ReactionChips({ chat, message }: ReactionChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const toggleReaction = useToggleReaction(message.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canReact = isChatWritable(chat);
  const groups = groupReactions(message.reactions);
  const overflowCount = groups.slice(MAX_EMOJI_CHIPS).flatMap((group) => group.users).length;

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  function renderGroup({ emoji, users }: ReactionGroup): ReactElement {
    const names = users.map((user) => (user.isSelf ? t('common.you') : user.displayName));
    const isSelected = users.some((user) => user.isSelf);
    return (
      <Chip
        key={emoji}
        label={joinLabel(emoji, formatList(names))}
        aria-selected={isSelected}
        accessibilityActions={[{ name: 'longpress', label: t('actions.reactions.showPeople') }]}
        haptic={canReact ? 'selection' : undefined}
        onAccessibilityAction={openSheet}
        onLongPress={openSheet}
        onPress={canReact ? () => toggleReaction(emoji) : openSheet}
      >
        <AppText variant="detail">{emoji}</AppText>
        {users.length > 1 && (
          <AppText variant="monoStrong" color={isSelected ? 'primary' : 'textMuted'}>
            {users.length}
          </AppText>
        )}
      </Chip>
    );
  }

  return (
    <View style={styles.chips}>
      {groups.slice(0, MAX_EMOJI_CHIPS).map(renderGroup)}
      {overflowCount > 0 && (
        <Chip label={t('actions.reactions.showPeople')} onPress={openSheet}>
          <AppText variant="monoStrong" color="textMuted">{`+${overflowCount}`}</AppText>
        </Chip>
      )}
      <Sheet
        edgeToEdge
        visible={isSheetVisible}
        title={t('actions.reactions.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        {groups.flatMap(({ emoji, users }) =>
          users.map((user) => (
            <ReactionRow
              key={user.installId}
              reaction={{ emoji, user }}
              onRemove={user.isSelf && canReact ? () => toggleReaction(emoji) : undefined}
            />
          )),
        )}
      </Sheet>
    </View>
  );
}

function Chip({ children, ...pressableProps }: Omit<AppPressableProps, 'role'>): ReactElement {
  return (
    <AppPressable {...pressableProps} role="button" style={styles.touchTarget}>
      <View style={[styles.pill, pressableProps['aria-selected'] && styles.selectedPill]}>{children}</View>
    </AppPressable>
  );
}

const PILL_HEIGHT = 26;
const TOUCH_PADDING = (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2;
const BUBBLE_OVERLAP = 5;

const styles = StyleSheet.create((theme) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -TOUCH_PADDING - BUBBLE_OVERLAP,
    marginBottom: theme.spacing.xs - TOUCH_PADDING,
    paddingHorizontal: 6,
    pointerEvents: 'box-none',
  },
  touchTarget: {
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: theme.spacing.xxs,
    paddingVertical: TOUCH_PADDING,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    minHeight: PILL_HEIGHT,
    paddingHorizontal: theme.spacing.sm,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  selectedPill: { borderColor: theme.colors.primary, backgroundColor: theme.colors.primaryTint },
}));
