import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { BubbleColors } from '@/components/chat/bubble-colors';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import type { Message, Poll } from '@/types/message';
import { isChatWritable } from '@/utils/chat-status';

import { countVotes, listOptionResults, toggleOption } from './poll-results';
import { PollOption } from './PollOption';
import { PollVotesSheet } from './PollVotesSheet';

interface PollContentProps {
  chat: Chat;
  message: Message;
  poll: Poll;
  colors: BubbleColors;
  meta: ReactNode;
  onLongPress?: () => void;
}

export function PollContent({
  chat,
  message,
  poll,
  colors,
  meta,
  onLongPress,
}: PollContentProps): ReactElement {
  const { t } = useTranslation();
  const { history, messages } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const voteCount = countVotes(poll);

  const vote = useAction((optionId: string) => {
    // The rendered poll may not yet include the previous tap.
    const storedPoll = history.getMessage(message.id)?.poll ?? poll;
    messages.setVote(message.id, toggleOption(storedPoll, optionId));
  });

  return (
    <View style={styles.poll}>
      <AppText variant="bodyStrong" color={colors.text}>
        {poll.question}
      </AppText>
      <AppText variant="footnote" color={colors.muted} style={styles.instruction}>
        {t(poll.multi ? 'polls.chooseMany' : 'polls.chooseOne')}
      </AppText>
      {listOptionResults(poll).map((result) => (
        <PollOption
          key={result.id}
          result={result}
          role={poll.multi ? 'checkbox' : 'radio'}
          colors={colors}
          isReadOnly={!isChatWritable(chat)}
          onPress={() => vote.mutate(result.id)}
          onLongPress={onLongPress}
        />
      ))}
      <View style={styles.footer}>
        {voteCount === 0 ? (
          <View style={styles.voteCount}>
            <AppText variant="detail" color={colors.muted}>
              {t('polls.noVotes')}
            </AppText>
          </View>
        ) : (
          <AppPressable
            role="button"
            label={t('polls.viewVotes', { count: voteCount })}
            feedback="dim"
            style={styles.voteCount}
            onPress={() => setIsSheetVisible(true)}
            onLongPress={onLongPress}
          >
            <AppText variant="detailStrong" color={colors.accent}>
              {t('polls.viewVotes', { count: voteCount })}
            </AppText>
          </AppPressable>
        )}
        <View style={styles.meta}>{meta}</View>
      </View>
      <PollVotesSheet poll={poll} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  poll: { width: 272, maxWidth: '100%', paddingTop: theme.spacing.sm, paddingHorizontal: theme.spacing.md },
  instruction: { marginTop: theme.spacing.xxs, marginBottom: theme.spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: theme.spacing.md },
  voteCount: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  meta: { marginLeft: 'auto', paddingVertical: theme.spacing.sm },
}));
