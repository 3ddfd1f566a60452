export const messages = {
  deleted: 'Message deleted',
  kind: {
    text: 'Message',
    photo: 'Photo',
    voice: 'Voice message',
    file: 'File',
    poll: 'Poll',
    system: 'Group update',
  },
  status: {
    queued: 'Queued',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Not sent',
  },
  systemEvent: {
    created: { own: 'You created the group', peer: '{{senderName}} created the group' },
    left: { own: 'You left the group', peer: '{{senderName}} left the group' },
    renamed: {
      own: 'You renamed the group to “{{groupName}}”',
      peer: '{{senderName}} renamed the group to “{{groupName}}”',
    },
    descriptionChanged: {
      own: 'You changed the description',
      peer: '{{senderName}} changed the description',
    },
    adminChanged: { own: 'You’re now the admin', peer: '{{senderName}} is now the admin' },
    added: {
      own_one: 'You added {{names}}',
      own_other: 'You added {{names}}',
      peer_one: '{{senderName}} added {{names}}',
      peer_other: '{{senderName}} added {{names}}',
      you: '{{senderName}} added you',
    },
    removed: {
      own_one: 'You removed {{names}}',
      own_other: 'You removed {{names}}',
      peer_one: '{{senderName}} removed {{names}}',
      peer_other: '{{senderName}} removed {{names}}',
      you: '{{senderName}} removed you',
    },
  },
} as const;
