import { createStore } from 'zustand';

import type { PlatformAdapters } from '@/platform/interfaces';
import { type VoiceDraft, VoiceDraftFiles } from '@/services/attachments/voice-draft-files';
import type { Services } from '@/services/create-services';
import { getErrorCode } from '@/utils/app-error';

/** Holds the unsent recordings, which outlive the chat screen, the lock and the process. */
export class VoiceDrafts {
  readonly store = createStore<{ drafts: VoiceDraft[] }>(() => ({ drafts: [] }));
  readonly dispose: () => void;
  private readonly files: VoiceDraftFiles;

  constructor(
    private readonly adapters: Pick<PlatformAdapters, 'fileSystem' | 'random' | 'system'>,
    private readonly services: Pick<Services, 'attachments' | 'events'>,
  ) {
    this.files = new VoiceDraftFiles(adapters);
    this.store.setState({ drafts: this.files.loadDrafts() });
    this.dispose = services.events.on('chatCleared', (chatId) => {
      for (const draft of this.store.getState().drafts) {
        if (draft.chatId === chatId) this.discardDraft(draft);
      }
    });
  }

  /** On a full disk the recording stays in the cache, from where it can be sent until the next startup. */
  async keepRecording(recording: VoiceDraft): Promise<void> {
    try {
      this.addDraft(await this.files.saveDraft(recording));
    } catch (error) {
      this.addDraft(recording);
      if (getErrorCode(error) !== 'storageFull') this.adapters.system.logError(error);
    }
  }

  /** The draft is hidden while it is being sent, so a second press has no effect. It returns after a failure. */
  async sendDraft(draft: VoiceDraft, replyToId?: string): Promise<void> {
    if (!this.store.getState().drafts.includes(draft)) return;
    this.removeDraft(draft);
    try {
      await this.services.attachments.sendVoice(draft.chatId, draft, replyToId);
    } catch (error) {
      this.addDraft(draft);
      throw error;
    }
    this.files.deleteDraft(draft.uri);
  }

  discardDraft(draft: VoiceDraft): void {
    this.removeDraft(draft);
    this.files.deleteDraft(draft.uri);
  }

  private addDraft(draft: VoiceDraft): void {
    this.store.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));
  }

  private removeDraft(draft: VoiceDraft): void {
    this.store.setState(({ drafts }) => ({ drafts: drafts.filter((candidate) => candidate !== draft) }));
  }
}
