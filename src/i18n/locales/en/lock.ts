export const lock = {
  app: {
    title: 'Earshot is locked',
    text: 'Unlock to see your chats.',
    prompt: 'Unlock Earshot',
    toggle: 'App lock',
    disablePrompt: 'Turn off the app lock',
  },
  chat: {
    title: 'This chat is locked',
    text: 'Unlock to see its messages.',
    prompt: 'Unlock this chat',
    toggle: 'Lock this chat',
    disablePrompt: 'Turn off the lock for this chat',
  },
  unlock: 'Unlock',
  failed: 'Your phone couldn’t confirm it’s you. Try again.',
  cancelled: 'Tap Unlock when you’re ready.',
  noCredential: {
    title: 'Your phone has no passcode',
    text: 'Without one, Earshot can’t check it’s you. Set a passcode in your phone’s settings and the lock will work again.',
    action: 'Continue without the lock',
  },
  passcodeRequired: 'To use a lock, first set a passcode in your phone’s settings.',
  stillEnabled: 'The lock stays on until you confirm it’s you.',
} as const;
