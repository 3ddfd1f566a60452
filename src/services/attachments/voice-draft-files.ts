import { z } from 'zod';

import type { PlatformAdapters } from '@/platform/interfaces';
import { createRandomId } from '@/protocol/ids';

import { ATTACHMENT_DIRECTORY } from './attachment-files';

/** Inside ATTACHMENT_DIRECTORY, so that a restore and Delete all data remove the drafts too. */
const DRAFT_DIRECTORY = `${ATTACHMENT_DIRECTORY}voice-drafts/`;
/** Appended to the URI of a recording. */
const METADATA_SUFFIX = '.json';

const metadataSchema = z.object({
  chatId: z.string(),
  durationMs: z.number(),
  levels: z.array(z.number()),
  reason: z.enum(['stopped', 'interrupted', 'timeLimit']),
});

/** A recording that waits to be sent or discarded. */
export interface VoiceDraft extends z.infer<typeof metadataSchema> {
  uri: string;
}

/** Stores each draft as its recording and a metadata file. A backup includes neither. */
export class VoiceDraftFiles {
  private readonly directoryUri: string;

  constructor(private readonly adapters: Pick<PlatformAdapters, 'fileSystem' | 'random' | 'system'>) {
    this.directoryUri = adapters.fileSystem.dataDirectoryUri + DRAFT_DIRECTORY;
  }

  /** Moves the recording out of the cache, which startup clears, and returns the draft with its new `uri`. */
  async saveDraft({ uri: cacheUri, ...metadata }: VoiceDraft): Promise<VoiceDraft> {
    const { fileSystem, random } = this.adapters;
    const uri = `${this.directoryUri}${createRandomId(random)}.m4a`;
    this.writeText(uri + METADATA_SUFFIX, JSON.stringify(metadata));
    await fileSystem.moveFile(cacheUri, uri);
    return { ...metadata, uri };
  }

  /** Also deletes what remains of a save or a deletion that a crash interrupted. */
  loadDrafts(): VoiceDraft[] {
    const drafts: VoiceDraft[] = [];
    for (const fileUri of this.adapters.fileSystem.listDirectory(this.directoryUri)) {
      if (!fileUri.endsWith(METADATA_SUFFIX)) continue;
      const uri = fileUri.slice(0, -METADATA_SUFFIX.length);
      const draft = this.readDraft(uri);
      if (draft) drafts.push(draft);
      else this.deleteDraft(uri);
    }
    return drafts;
  }

  /** Never throws. */
  deleteDraft(uri: string): void {
    const { fileSystem, system } = this.adapters;
    try {
      fileSystem.deleteFile(uri);
      fileSystem.deleteFile(uri + METADATA_SUFFIX);
    } catch (error) {
      system.logError(error);
    }
  }

  /** Returns null for a missing recording or damaged metadata, which must not prevent startup. */
  private readDraft(uri: string): VoiceDraft | null {
    const { fileSystem, system } = this.adapters;
    if (fileSystem.getFileSize(uri) === null) return null;
    try {
      return { ...metadataSchema.parse(JSON.parse(this.readText(uri + METADATA_SUFFIX))), uri };
    } catch (error) {
      system.logError(error);
      return null;
    }
  }

  private readText(uri: string): string {
    const { fileSystem } = this.adapters;
    const handle = fileSystem.openFile(uri);
    try {
      return new TextDecoder().decode(handle.readBytes(fileSystem.getFileSize(uri) ?? 0));
    } finally {
      handle.close();
    }
  }

  private writeText(uri: string, text: string): void {
    const { fileSystem } = this.adapters;
    fileSystem.createFile(uri);
    const handle = fileSystem.openFile(uri);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  }
}
