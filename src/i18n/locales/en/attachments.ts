export const attachments = {
  attach: 'Attach',
  menu: {
    camera: 'Camera',
    library: 'Library',
    file: 'File',
    poll: 'Poll',
    sizeLimit: 'Files up to {{size}}',
  },
  permission: {
    camera: {
      title: 'Allow camera access',
      text: 'To take a photo, turn on the camera for Earshot in your phone’s settings.',
    },
    microphone: {
      title: 'Allow microphone access',
      text: 'To record a voice message, turn on the microphone for Earshot in your phone’s settings.',
    },
  },
  preparing: 'Preparing…',
  openFile: 'Open {{fileName}}',
  openPhoto: 'Open photo',
  photoUnreadable: 'This photo can’t be shown',
  transfer: {
    sending: 'Sending',
    receiving: 'Receiving',
    progress: '{{transferredSize}} of {{size}}',
    waiting: 'Waiting…',
    paused: 'Paused, out of range',
    failed: 'Transfer failed',
    damaged: 'Transfer failed. Ask for it again.',
    storageFull: 'Storage full. Free up space and ask for it again.',
    missing: 'No longer on this phone',
  },
  preview: {
    title: 'Send to {{name}}',
    position: 'Photo {{number}} of {{total}}',
    caption: 'Add a caption',
    add: 'Add photos',
    remove: 'Remove this photo',
    send_one: 'Send photo',
    send_other: 'Send photos',
  },
} as const;
