import { createServices } from '@/services/create-services';

import { getDatabase, type SimulatedPhone } from '../../dev/network/device-network';
import { createPickedPhoto, sendTestFile } from '../helpers/attachments';
import {
  createConnectedPair,
  createDeliveredMessage,
  getStatus,
  listMessages,
} from '../helpers/test-network';

describe('dispose', () => {
  /** Unlike `restartPhone`, it lets the old services finish their work. */
  async function recreateServices(hub, phone: SimulatedPhone) {
    await phone.dispose();
    Object.assign(phone, await createServices({ ...phone.device, nearby: hub.createModule(phone.deviceId) }));
  }

  test('lets a pending search finish', async () => {
    const { hub, sender } = await createDeliveredMessage('lake');
    const searching = sender.search.searchMessages('lake');

    await recreateServices(hub, sender);

    expect(await searching).toMatchObject([{ text: 'lake' }]);
  });

  test.each([
    ['file copy', sendTestFile],
    [
      'photo encoding',
      (phone: SimulatedPhone, chatId: string) =>
        phone.attachments.sendPhotos(chatId, [createPickedPhoto(phone)]),
    ],
  ])('does not lose the message of a pending %s', async (_task, sendAttachment) => {
    const { network, hub, sender, recipient, chatId } = await createConnectedPair();

    await Promise.all([sendAttachment(sender, chatId), recreateServices(hub, sender)]);
    await network.settleTraffic();

    expect(listMessages(recipient, chatId)).toMatchObject([{ attachment: { transfer: 'done' } }]);
  });
});

test('truncates the write-ahead log only after a pending search', async () => {
  const { network, sender, messageId } = await createDeliveredMessage('lake');
  const execSync = jest.spyOn(getDatabase(sender), 'execSync');
  const checkpoint = expect.stringContaining('wal_checkpoint');
  void sender.search.searchMessages('lake');

  sender.messages.deleteForMe(messageId);
  expect(execSync).not.toHaveBeenCalledWith(checkpoint);

  await network.settleTraffic();
  expect(execSync).toHaveBeenCalledWith(checkpoint);
});

test('deletes at startup a file whose deletion was interrupted', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  const { fileSystem, system } = sender.device;
  const messageId = await sendTestFile(sender, chatId);
  jest.spyOn(fileSystem, 'deleteFile').mockImplementationOnce(() => {
    throw new Error('interrupted');
  });
  sender.messages.deleteForMe(messageId);

  await network.restartPhone(sender);

  expect(fileSystem.listFileUris()).toEqual([]);
  expect(system.loggedErrors.splice(0)).toEqual([new Error('interrupted')]);
});

test('does not undo a stored send when a listener throws', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  const unsubscribe = sender.events.on('dataChanged', () => {
    unsubscribe();
    throw new Error('listener failed');
  });

  const messageId = await sendTestFile(sender, chatId);
  await network.settleTraffic();

  expect(getStatus(sender, messageId)).toBe('delivered');
  expect(sender.device.system.loggedErrors.splice(0)).toEqual([new Error('listener failed')]);
});
