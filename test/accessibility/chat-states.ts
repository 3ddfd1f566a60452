import { fireEvent } from '@testing-library/react-native';

import { createPickedPhoto, createRecording, sendTestFile } from '../helpers/attachments';
import { findBubble } from '../helpers/chat-steps';
import { openMenu, selectMenuItem } from '../helpers/menu-steps';
import type { RenderedApp } from '../helpers/render-app';
import type { StateSteps } from './render-populated-app';

const OWN_BUBBLE = /^You, Bring the torch/;
const POLL = { question: 'When?', options: ['Sunrise', 'Noon'], multi: false };

async function runButtonAction(app: RenderedApp, name: string | RegExp, actionName: string) {
  fireEvent(await app.findByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Each starts in the group chat. */
export const CHAT_STATES: StateSteps = {
  'a quote, a pin and a long text': async ({ app, elif, groupId, messageId }) => {
    elif.messages.setPinned(messageId, true);
    elif.messages.sendText(groupId, 'I will. '.repeat(300), messageId);
    await app.findByText('Read more');
  },
  'a photo': async ({ app, elif, groupId }) => {
    await elif.attachments.sendPhotos(groupId, [createPickedPhoto(elif)], {});
    await app.findByRole('button', { name: /^Open photo/ });
  },
  'a file': async ({ app, elif, groupId }) => {
    await sendTestFile(elif, groupId);
    await app.findByRole('button', { name: /^Open map.pdf/ });
  },
  'a playing voice message': async ({ app, elif, groupId }) => {
    await elif.attachments.sendVoice(groupId, createRecording(elif));
    await app.press('Play voice message');
  },
  'a recording': async ({ app }) => {
    await runButtonAction(app, 'Record voice message', 'activate');
    await app.findByRole('button', { name: 'Stop recording' });
  },
  'a stopped recording': async ({ app }) => {
    await runButtonAction(app, 'Record voice message', 'activate');
    await jest.advanceTimersByTimeAsync(2000);
    await app.press('Stop recording');
  },
  'a poll': async ({ app, elif, groupId }) => {
    elif.messages.sendPoll(groupId, POLL);
    await findBubble(app, /When\?/);
  },
  'a reply in the composer': async ({ app }) => {
    await selectMenuItem(app, OWN_BUBBLE, 'Reply');
    await app.enterText('Message', 'And batteries');
  },
  'an edit in the composer': ({ app }) => selectMenuItem(app, OWN_BUBBLE, 'Edit'),
  'a blocked person': async ({ app, mert, directChatId }) => {
    app.contacts.setBlocked(mert, true);
    await app.openScreen('Chat', { chatId: directChatId });
    await app.findByText('Unblock');
  },
  'the votes sheet': async ({ app, elif, groupId }) => {
    elif.messages.sendPoll(groupId, POLL);
    await app.press(/^Sunrise/, 'radio');
    await app.press('View 1 vote');
  },
  'the reactions sheet': async ({ app, messageId }) => {
    app.messages.setReaction(messageId, '👍');
    await runButtonAction(app, /^👍/, 'longpress');
    await app.findByText('Reactions');
  },
  'the message menu': ({ app }) => openMenu(app, OWN_BUBBLE),
  'the emoji picker': ({ app }) => selectMenuItem(app, OWN_BUBBLE, 'More reactions'),
  'the deletion sheet': ({ app }) => selectMenuItem(app, OWN_BUBBLE, 'Delete for everyone'),
  'the attach menu': ({ app }) => app.press('Attach'),
  'the permission sheet': async ({ app }) => {
    app.device.permissions.answers.camera = false;
    await app.press('Attach');
    await app.press('Camera');
    await app.findByText('Allow camera access');
  },
};
