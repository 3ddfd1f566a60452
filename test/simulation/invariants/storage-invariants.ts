import { ATTACHMENT_DIRECTORY } from '@/services/attachments/attachment-files';

import type { SimulatedPhone } from '../../../dev/network/device-network';
import { dumpTables } from '../../helpers/test-network';
import type { Model } from '../model';
import type { Simulation } from '../simulation';
import { checkEqual } from './check-equal';

function checkAttachments(model: Model, phone: SimulatedPhone): void {
  const { fileSystem } = phone.device;
  const orphanedUris = new Set(fileSystem.listFileUris(fileSystem.dataDirectoryUri + ATTACHMENT_DIRECTORY));
  for (const { id, kind, chatId, senderId, bytes } of model.messages.values()) {
    const attachment = bytes && phone.history.getMessage(id)?.attachment;
    if (!bytes || !attachment) continue;
    orphanedUris.delete(attachment.uri);

    const subject = `${kind} ${id} on ${phone.displayName}`;
    const isOwn = senderId === phone.installId;
    if (!isOwn && !model.hasAnyDeparted(chatId, [senderId, phone.installId])) {
      checkEqual(`The transfer of ${subject}`, attachment.transfer, 'done');
    }
    const isComplete = isOwn || attachment.transfer === 'done';
    if (isComplete && Buffer.compare(fileSystem.readFile(attachment.uri), bytes) !== 0) {
      throw new Error(`The bytes of ${subject} differ from the source`);
    }
  }
  checkEqual(`The list of orphaned files on ${phone.displayName}`, [...orphanedUris], []);
  checkEqual(`openHandleCount on ${phone.displayName}`, fileSystem.openHandleCount, 0);
}

function checkErasure(model: Model, phone: SimulatedPhone): void {
  // A forwarded copy has the text of its original, and each outlives the deletion of the other.
  const erasedTexts = [...model.messages.values()]
    .filter((message) => message.isDeleted && !message.forwarded && !message.hasForwardedCopy)
    .filter((message) => model.isDeliveryGuaranteed(message, phone.installId))
    .flatMap((message) => message.previewText ?? []);
  if (erasedTexts.length === 0) return;
  const dump = JSON.stringify(dumpTables(phone));
  const remainingTexts = erasedTexts.filter((text) => dump.includes(text));
  checkEqual(`The deleted content on ${phone.displayName}`, remainingTexts, []);
}

/** Attachments are byte-identical, no file outlives its message, and no table holds deleted content. */
export function checkStorage({ model, phones }: Simulation): void {
  for (const phone of phones) {
    checkAttachments(model, phone);
    checkErasure(model, phone);
  }
}
