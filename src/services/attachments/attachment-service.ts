import { getAttachment } from '@/database/attachment-repository';
import type { ImageFile, PickedFile } from '@/platform/interfaces';
import { type AttachmentMetadata, mimeSchema } from '@/protocol/body-schemas';
import { MAX_ATTACHMENT_BYTES, MAX_VOICE_DURATION_MS } from '@/protocol/limits';
import { AppError } from '@/utils/app-error';
import { sanitizeText } from '@/utils/text';

import { runBackgroundTask } from '../background-task';
import type { ServiceContext } from '../service-context';
import { getAttachmentUri, getShareDirectoryUri, getStoredSize } from './attachment-files';
import { encodePhoto } from './encode-photo';
import { createSafeFileName, normalizeFileName } from './file-name';
import { type OutgoingAttachment, sendAttachments } from './send-attachments';

export interface VoiceRecording {
  uri: string;
  durationMs: number;
  /** At most MAX_VOICE_LEVEL_COUNT integers from 0 to MAX_VOICE_LEVEL. */
  levels: number[];
}

interface PhotoOptions {
  caption?: string;
  replyToId?: string;
}

export class AttachmentService {
  constructor(private readonly context: ServiceContext) {}

  /**
   * Sends one message for each photo: the first carries the quote and the last the caption.
   * The sources are deleted after success and kept after a failure, for another attempt.
   */
  sendPhotos(chatId: string, photos: ImageFile[], options: PhotoOptions = {}): Promise<string[]> {
    return this.context.pendingTasks.trackTask(() => this.encodeAndSendPhotos(chatId, photos, options));
  }

  /** The recording is deleted after success and kept after a failure, for another attempt. */
  async sendVoice(chatId: string, recording: VoiceRecording, replyToId?: string): Promise<string> {
    const durationMs = Math.min(Math.round(recording.durationMs), MAX_VOICE_DURATION_MS);
    const metadata = { fileName: 'voice.m4a', mime: 'audio/mp4', durationMs, levels: recording.levels };
    const messageId = await this.sendSource(chatId, 'voice', recording.uri, metadata, replyToId);
    this.deleteTemporaryFiles([recording]);
    return messageId;
  }

  /** The picker's copy is always deleted; the user's original is not affected. */
  async sendFile(chatId: string, file: PickedFile, replyToId?: string): Promise<string> {
    try {
      const mime = mimeSchema.safeParse(file.mime).data ?? 'application/octet-stream';
      return await this.sendSource(
        chatId,
        'file',
        file.uri,
        { fileName: normalizeFileName(file.name), mime },
        replyToId,
      );
    } finally {
      this.deleteTemporaryFiles([file]);
    }
  }

  /** Opens the share sheet. The copy stays until the next startup, because the target app reads it later. */
  async shareAttachment(messageId: string): Promise<void> {
    const { context } = this;
    const { fileSystem, sharing } = context.adapters;
    const attachment = getAttachment(context.database, messageId);
    if (!attachment || getStoredSize(context, attachment.localPath) !== attachment.metadata.sizeBytes) {
      throw new AppError('fileMissing', `messageId ${messageId} has no complete file`);
    }
    const directoryUri = `${getShareDirectoryUri(context)}${attachment.localPath}/`;
    const copyUri = directoryUri + encodeURIComponent(createSafeFileName(attachment.metadata.fileName));
    fileSystem.deleteDirectory(directoryUri);
    fileSystem.createDirectory(directoryUri);
    const sourceUri = getAttachmentUri(context, attachment.localPath);
    await context.pendingTasks.trackTask(() => fileSystem.copyFile(sourceUri, copyUri));
    await sharing.shareFile(copyUri, attachment.metadata.mime);
  }

  /** Deletes picker, encoder or recorder output. Never throws. */
  deleteTemporaryFiles(files: { uri: string }[]): void {
    for (const { uri } of files)
      runBackgroundTask(this.context, () => this.context.adapters.fileSystem.deleteFile(uri));
  }

  private async encodeAndSendPhotos(
    chatId: string,
    photos: ImageFile[],
    { caption = '', replyToId }: PhotoOptions,
  ): Promise<string[]> {
    const images: ImageFile[] = [];
    try {
      for (const photo of photos)
        images.push(await encodePhoto(this.context.adapters.imageEncoder, photo.uri));
      const attachments = images.map(({ uri, width, height }, index): OutgoingAttachment => ({
        chatId,
        sourceUri: uri,
        content: {
          kind: 'photo',
          text: index === images.length - 1 ? sanitizeText(caption) || undefined : undefined,
          replyToId: index === 0 ? replyToId : undefined,
          attachment: {
            fileName: 'photo.jpg',
            mime: 'image/jpeg',
            sizeBytes: this.measureSource(uri),
            width,
            height,
          },
        },
      }));
      const messageIds = await sendAttachments(this.context, attachments);
      this.deleteTemporaryFiles(photos);
      return messageIds;
    } finally {
      this.deleteTemporaryFiles(images);
    }
  }

  private async sendSource(
    chatId: string,
    kind: 'voice' | 'file',
    sourceUri: string,
    metadata: Omit<AttachmentMetadata, 'sizeBytes'>,
    replyToId?: string,
  ): Promise<string> {
    const attachment = { ...metadata, sizeBytes: this.measureSource(sourceUri) };
    const [messageId] = await sendAttachments(this.context, [
      { chatId, sourceUri, content: { kind, attachment, replyToId } },
    ]);
    if (messageId === undefined)
      throw new Error(`sendAttachments returned no messageId for chatId ${chatId}`);
    return messageId;
  }

  /** Reads the size from the file, because a picker can omit it. */
  private measureSource(uri: string): number {
    const sizeBytes = this.context.adapters.fileSystem.getFileSize(uri);
    if (sizeBytes === null) throw new AppError('fileMissing', `no file exists at uri ${uri}`);
    if (sizeBytes > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        'fileTooLarge',
        `sizeBytes ${sizeBytes} exceeds MAX_ATTACHMENT_BYTES ${MAX_ATTACHMENT_BYTES}`,
      );
    }
    return sizeBytes;
  }
}
