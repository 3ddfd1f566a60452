export const startup = {
  storageUnavailable: {
    title: 'Earshot can’t open your chats',
    text: 'Nothing has been deleted. Restart your phone, then try again.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    text: 'Earshot needs a little room to open your chats. Free up some space, then try again.',
  },
  databaseTooNew: {
    title: 'Update Earshot',
    text: 'Your chats were saved by a newer version. They are untouched and open again after you update.',
  },
  identityKeyMissing: {
    title: 'Your identity key is missing',
    text: 'Without it, other phones can’t tell that it’s you. Restart your phone, then try again.',
  },
  unexpected: {
    title: 'Something went wrong',
    text: 'Your chats and queued messages are still on this phone.',
  },
} as const;
