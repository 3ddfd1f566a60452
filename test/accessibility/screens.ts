import type { RouteParameters } from '@/navigation/routes';

import { readFixture } from '../fixtures/read-fixture';
import { createPickedPhoto } from '../helpers/attachments';
import { returnToLockScreen } from '../helpers/locks';
import type { RenderedApp } from '../helpers/render-app';
import { CHAT_STATES } from './chat-states';
import type { PopulatedApp, StateSteps } from './render-populated-app';

interface ScreenEntry {
  getParameters?: (setup: PopulatedApp) => AnyRouteParameters | Promise<AnyRouteParameters>;
  /** The sheets and states that add controls. Their steps start on the screen. */
  states?: StateSteps;
}

type AnyRouteParameters = RouteParameters[keyof RouteParameters];

async function chooseBackupFile(app: RenderedApp, bytes: Uint8Array) {
  app.device.pickers.nextFile = { name: 'backup', mime: null, bytes };
  await app.press('Choose backup file');
}

/** Every route of an onboarded app. */
export const SCREENS: Record<Exclude<keyof RouteParameters, 'Onboarding'>, ScreenEntry> = {
  Chats: {
    states: {
      'search results': async ({ app }) => {
        await app.enterText('Search', 'torch');
        await app.findByText('MESSAGES');
      },
      'the hidden banner': async ({ app }) => {
        await app.settings.updateSettings({ visible: false });
        await app.findByText('Be visible');
      },
      'the invite sheet': async ({ app, jonas }) => {
        jonas.connections.invitePeer(app.installId);
        await app.findByText('Accept');
      },
      'the app lock': async ({ app, network }) => {
        await app.settings.updateSettings({ appLock: true });
        await network.settleTraffic();
        await returnToLockScreen(app);
        await app.findByText('Earshot is locked');
      },
    },
  },
  Nearby: { states: { 'the help sheet': ({ app }) => app.press('Can’t see someone?') } },
  Chat: { getParameters: ({ groupId }) => ({ chatId: groupId }), states: CHAT_STATES },
  ChatInfo: {
    getParameters: ({ directChatId }) => ({ chatId: directChatId }),
    states: {
      'the clear sheet': ({ app }) => app.press('Clear chat'),
      'the block sheet': ({ app }) => app.press('Block Mert'),
      'the chat lock': async ({ app }) => {
        await app.press('Lock this chat', 'switch');
        await returnToLockScreen(app);
        await app.findByText('This chat is locked');
      },
    },
  },
  GroupInfo: {
    getParameters: ({ groupId }) => ({ chatId: groupId }),
    states: {
      'the member sheet': ({ app }) => app.press(/^Elif/),
      'the removal sheet': async ({ app }) => {
        await app.press(/^Elif/);
        await app.press('Remove from group');
      },
      'the leave sheet': ({ app }) => app.press('Leave group'),
      'the deletion sheet': async ({ app, groupId }) => {
        app.groups.leaveGroup(groupId);
        await app.press('Delete chat');
      },
    },
  },
  NewGroup: { states: { 'a selection': ({ app }) => app.press(/^Elif/, 'checkbox') } },
  GroupDetails: { getParameters: ({ elif }) => ({ memberIds: [elif.installId] }) },
  EditGroup: { getParameters: ({ groupId }) => ({ chatId: groupId }) },
  AddMembers: { getParameters: ({ groupId }) => ({ chatId: groupId }) },
  NewPoll: {
    getParameters: ({ groupId }) => ({ chatId: groupId }),
    states: {
      'a third option': ({ app }) => app.press('Add option'),
      'the discard sheet': async ({ app }) => {
        await app.enterText('Question', 'When?');
        await app.press('Close');
        await app.findByText('Discard this poll?');
      },
    },
  },
  Forward: {
    getParameters: ({ groupId, messageId }) => ({ chatId: groupId, messageId }),
    states: { 'a selection': ({ app }) => app.press(/^Mert/, 'checkbox') },
  },
  MessageInfo: { getParameters: ({ groupId, messageId }) => ({ chatId: groupId, messageId }) },
  PhotoPreview: {
    getParameters: ({ app, groupId }) => ({
      chatId: groupId,
      photos: [createPickedPhoto(app), createPickedPhoto(app)],
    }),
  },
  PhotoViewer: {
    getParameters: async ({ app, groupId }) => {
      const [messageId] = await app.attachments.sendPhotos(groupId, [createPickedPhoto(app)], {});
      return { chatId: groupId, messageId };
    },
  },
  Settings: {
    states: {
      'the name sheet': ({ app }) => app.press(/Change your name/),
      'the language sheet': ({ app }) => app.press(/^Language/),
      'the appearance sheet': ({ app }) => app.press(/^Appearance/),
      'the deletion sheet': ({ app }) => app.press('Delete all data'),
      'a notice': async ({ app, elif, groupId }) => {
        elif.messages.sendText(groupId, 'On my way');
        await app.findByText(/On my way/);
      },
    },
  },
  BlockedPeople: {
    states: {
      'a blocked person': async ({ app, mert }) => {
        app.contacts.setBlocked(mert, true);
        await app.findByText('Unblock');
      },
    },
  },
  Backup: {
    states: {
      'a finished backup': async ({ app }) => {
        await app.press('Use a passphrase', 'switch');
        await app.press('Create backup');
        await app.findByText('Your backup is ready');
      },
    },
  },
  Restore: {
    states: {
      'the passphrase form': async ({ app }) => {
        await chooseBackupFile(app, readFixture('version-1.earshot'));
        await app.findByText('Enter your passphrase');
      },
      'the confirmation': async ({ app }) => {
        await chooseBackupFile(app, readFixture('version-1.zip'));
        await app.findByText('Restore this backup?');
      },
      'a failure': async ({ app }) => {
        await chooseBackupFile(app, new Uint8Array(100));
        await app.findByText('This isn’t an Earshot backup');
      },
    },
  },
};
