import type { Participant, Poll } from '@/types/message';

export interface OptionResult {
  id: string;
  label: string;
  voters: Participant[];
  /** The share of the poll's voters who chose this option, from 0 to 1. */
  fraction: number;
  isChosen: boolean;
}

export function countVoters({ votes }: Poll): number {
  return votes.filter((vote) => vote.optionIds.length > 0).length;
}

/** A voter in a multiple-choice poll has one vote for each chosen option. */
export function countVotes({ votes }: Poll): number {
  return votes.flatMap((vote) => vote.optionIds).length;
}

export function listOptionResults(poll: Poll): OptionResult[] {
  const voterCount = countVoters(poll);
  return poll.options.map(({ id, label }) => {
    const voters = poll.votes.filter((vote) => vote.optionIds.includes(id)).map((vote) => vote.voter);
    return {
      id,
      label,
      voters,
      fraction: voterCount === 0 ? 0 : voters.length / voterCount,
      isChosen: voters.some((voter) => voter.isSelf),
    };
  });
}

/** Returns the option ids of the user's vote after a tap on `optionId`. A tap on a chosen option withdraws it. */
export function toggleOption(poll: Poll, optionId: string): string[] {
  const chosenIds = poll.votes.find((vote) => vote.voter.isSelf)?.optionIds ?? [];
  if (chosenIds.includes(optionId)) return chosenIds.filter((id) => id !== optionId);
  return poll.multi ? [...chosenIds, optionId] : [optionId];
}
