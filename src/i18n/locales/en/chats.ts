export const chats = {
  title: 'Chats',
  newChat: 'New chat',
  newGroup: 'New group',
  settings: 'Settings',
  empty: {
    title: 'No chats yet — find people nearby.',
    text: 'Ask a friend to open Earshot next to you.',
  },
  summary: {
    nobody: 'Nobody nearby right now',
    nearby_one: '{{count}} person nearby',
    nearby_other: '{{count}} people nearby',
    connected_one: '{{count}} connected',
    connected_other: '{{count}} connected',
  },
  row: {
    hiddenPreview: 'Message',
    draft: 'Draft',
    group: 'Group',
    locked: 'Locked',
    queued_one: '{{count}} queued',
    queued_other: '{{count}} queued',
  },
} as const;
