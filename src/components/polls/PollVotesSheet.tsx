import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { Sheet } from '@/components/ui/Sheet';
import type { Poll } from '@/types/message';
import { joinLabel } from '@/utils/join-label';

import { countVoters, listOptionResults, type OptionResult } from './poll-results';

interface PollVotesSheetProps {
  poll: Poll;
  visible: boolean;
  onClose: () => void;
}

export function PollVotesSheet({ poll, visible, onClose }: PollVotesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={poll.question} onClose={onClose}>
      <AppText centered variant="detail" color="textMuted" style={styles.summary}>
        {t('polls.voters', { count: countVoters(poll) })}
      </AppText>
      {listOptionResults(poll).map((result) => (
        <OptionVoters key={result.id} result={result} />
      ))}
    </Sheet>
  );
}

function OptionVoters({ result: { label, voters } }: { result: OptionResult }): ReactElement {
  const { t } = useTranslation();
  const voteCountText = t('polls.votes', { count: voters.length });
  return (
    <View style={styles.option}>
      <View accessible role="heading" aria-label={joinLabel(label, voteCountText)} style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {voteCountText}
        </AppText>
      </View>
      {voters.map((voter) => (
        <ParticipantRow key={voter.installId} person={voter} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { marginTop: -theme.spacing.sm, marginBottom: theme.spacing.xs },
  option: {
    overflow: 'hidden',
    marginTop: theme.spacing.md,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    backgroundColor: theme.colors.background,
  },
  label: { flexShrink: 1 },
}));
