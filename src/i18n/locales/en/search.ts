export const search = {
  close: 'Close search',
  chats: 'Chats',
  messages: 'Messages',
  noResults: {
    title: 'No results',
    text: 'No name or message matches. Check the spelling, or try fewer words.',
  },
  tryAnotherName: 'Check the spelling or try another name.',
  lockedChats: 'Messages in locked chats aren’t searched.',
} as const;
