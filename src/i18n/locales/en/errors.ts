/** One text for each `AppErrorCode`. */
export const errors = {
  unexpected: 'Something went wrong. Try again.',
  storageUnavailable: 'Earshot can’t open its storage',
  databaseTooNew: 'This data needs a newer version of Earshot',
  identityKeyMissing: 'The key to your Earshot identity is missing',
  storageFull: 'Your phone’s storage is full. Free up some space and try again.',
  storageFullInBackground: 'Your phone’s storage is full. Free up some space to receive messages.',
  invalidInput: 'Check what you entered and try again',
  textTooLong: 'This text is too long',
  chatReadOnly: 'You can’t send anything in this chat',
  messageUnavailable: 'This message is no longer available',
  noRecipients: 'Nobody is left to receive this message',
  fileTooLarge: 'File exceeds 15 MB',
  fileMissing: 'This file is no longer on your phone',
  imageUnreadable: 'This photo can’t be opened. Choose another one.',
  notGroupAdmin: 'Only the admin can change this group',
  groupFull: 'A group can have up to 64 members',
} as const;
