import type { Poll } from '@/types/message';

import { listOptionResults, toggleOption } from './poll-results';

/** The first vote is the user's. */
function createPoll(multi: boolean, ...optionIdsByVoter: string[][]): Poll {
  return {
    question: 'When?',
    multi,
    options: ['a', 'b'].map((id) => ({ id, label: id })),
    votes: optionIdsByVoter.map((optionIds, index) => ({
      optionIds,
      voter: { installId: `voter-${index}`, displayName: 'Voter', isSelf: index === 0 },
    })),
  };
}

function listFractions(poll: Poll) {
  return listOptionResults(poll).map((result) => result.fraction);
}

test('has empty bars without votes', () => {
  expect(listFractions(createPoll(false))).toEqual([0, 0]);
});

test('measures each option against the number of voters', () => {
  expect(listFractions(createPoll(true, ['a', 'b'], ['a']))).toEqual([1, 0.5]);
});

test('does not count a withdrawn vote', () => {
  expect(listFractions(createPoll(false, [], ['b']))).toEqual([0, 1]);
});

test('replaces the vote in a single-choice poll', () => {
  expect(toggleOption(createPoll(false, ['a']), 'b')).toEqual(['b']);
});

test('adds to the vote in a multiple-choice poll', () => {
  expect(toggleOption(createPoll(true, ['a']), 'b')).toEqual(['a', 'b']);
});

test('withdraws only the tapped option', () => {
  expect(toggleOption(createPoll(true, ['a', 'b']), 'a')).toEqual(['b']);
});
