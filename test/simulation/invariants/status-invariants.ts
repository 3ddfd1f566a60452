import { getAttachment } from '@/database/attachment-repository';
import { getDeferredEnvelope } from '@/database/envelope-repository';
import { getMessageHeader } from '@/database/message-repository';
import { getEnvelopeFile } from '@/services/attachments/attachment-files';
import type { MessageStatus } from '@/types/message';

import { getDatabase, type SimulatedPhone } from '../../../dev/network/device-network';
import type { ModelMessage } from '../model';
import type { Simulation } from '../simulation';
import { checkEqual } from './check-equal';

/** `stored` and `deferred` include every byte of an attachment. */
function getCopyState(
  phone: SimulatedPhone,
  messageId: string,
): 'stored' | 'deferred' | 'incomplete' | 'missing' {
  const database = getDatabase(phone);
  if (getMessageHeader(database, messageId)) {
    return getAttachment(database, messageId)?.complete === false ? 'incomplete' : 'stored';
  }

  const envelope = getDeferredEnvelope(database, messageId);
  if (!envelope) return 'missing';
  const { fileSystem } = phone.device;
  const file = getEnvelopeFile(envelope);
  const isComplete =
    !file || fileSystem.getFileSize(fileSystem.dataDirectoryUri + file.localPath) === file.sizeBytes;
  return isComplete ? 'deferred' : 'incomplete';
}

function checkStatusIsNotAhead(
  simulation: Simulation,
  message: ModelMessage,
  recipientId: string,
  status: MessageStatus | null | undefined,
): void {
  if (status !== 'delivered' && status !== 'read') return;
  const recipient = simulation.getPhone(recipientId);
  const claim = `${message.kind} ${message.id} has status ${status} for ${recipient.displayName}`;
  if (status === 'read' && !message.readerIds.has(recipientId))
    throw new Error(`${claim}, who has not read it`);
  if (message.localDeleterIds.has(recipientId)) return;

  const state = getCopyState(recipient, message.id);
  if (state === 'deferred') simulation.countEvent('messageDeferred');
  // A departure can discard an envelope that was deferred and acknowledged.
  const isLost = state === 'missing' && simulation.model.isDeliveryGuaranteed(message, recipientId);
  if (isLost || state === 'incomplete') throw new Error(`${claim}, whose copy is ${state}`);
}

function checkStatusesAreNotAhead(simulation: Simulation, message: ModelMessage): void {
  const { history } = simulation.getPhone(message.senderId);
  const overallStatus = history.getMessage(message.id)?.status;
  for (const { installId, status } of history.listReceipts(message.id)) {
    checkStatusIsNotAhead(simulation, message, installId, status);
    if (overallStatus !== status && simulation.model.isDeliveryGuaranteed(message, installId)) {
      checkStatusIsNotAhead(simulation, message, installId, overallStatus);
    }
  }
}

/** Checks each status of `phone` at the moment it changes, until the next restart. A violation is logged. */
export function monitorStatuses(simulation: Simulation, phone: SimulatedPhone): void {
  phone.events.on('dataChanged', ({ messageIds }) => {
    try {
      for (const messageId of messageIds) {
        const message = simulation.model.messages.get(messageId);
        if (message?.senderId !== phone.installId) continue;
        simulation.runCheck(() => checkStatusesAreNotAhead(simulation, message));
      }
    } catch (error) {
      phone.device.system.logError(error);
    }
  });
}

/** On a stable network no message is waiting, and each receipt matches the state of its recipient. */
export function checkFinalStatuses(simulation: Simulation): void {
  for (const message of simulation.model.messages.values()) {
    if (message.isDeleted || message.localDeleterIds.has(message.senderId)) continue;
    checkStatusesAreNotAhead(simulation, message);

    const receipts = simulation.getPhone(message.senderId).history.listReceipts(message.id);
    for (const recipientId of message.recipientIds) {
      const subject = `The status of ${message.kind} ${message.id} for ${simulation.getPhone(recipientId).displayName}`;
      const status = receipts.find(({ installId }) => installId === recipientId)?.status;
      if (simulation.model.isDeliveryGuaranteed(message, recipientId)) {
        checkEqual(subject, status, message.readerIds.has(recipientId) ? 'read' : 'delivered');
      } else if (status === 'queued' || status === 'sent') {
        throw new Error(`${subject} is ${status} although the outbox is empty`);
      }
    }
  }
}
