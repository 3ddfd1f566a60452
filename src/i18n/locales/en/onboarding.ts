export const onboarding = {
  title: 'Chat with people within earshot',
  introduction: {
    ios: 'Phone to phone, over direct Wi-Fi.\nNo internet, no account, no phone number.',
    android: 'Phone to phone, over Wi-Fi and Bluetooth.\nNo internet, no account, no phone number.',
  },
  permission: {
    ios: 'Next, your iPhone asks for local network access to find other iPhones. It can’t reach Android phones. Keep Wi-Fi on, even in airplane mode.',
    android:
      'Next, your phone asks for nearby devices and location access to find other Android phones. It can’t reach iPhones. Earshot never reads your location.',
  },
  illustration: { question: 'No signal?', answer: 'Still here 👋' },
  nameLabel: 'Your name',
  namePlaceholder: 'What people nearby will see',
  nameRequired: 'Enter a name so people can recognize you',
  nameTooLong: 'That name is too long. Use up to {{maxLength}} characters.',
  restore: 'Restore from a backup',
} as const;
