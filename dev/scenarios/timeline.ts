import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { MAX_VOICE_LEVEL, MAX_VOICE_LEVEL_COUNT } from '@/protocol/limits';
import type { DeviceNetwork, SimulatedPhone } from '../network/device-network';
import { getSpeechLevelDecibels } from '../fakes/fake-audio';
import type { ExternalFile } from '../fakes/fake-sharing';
import { createCanvasImageEncoder, importImage } from '../preview/device/browser-images';
import { drawPicture, type PictureName } from '../samples/pictures';
import { synthesizeVoice } from '../samples/voice';

const DELIVERY_TIME_MS = 500;
/** Days count back from before the recent messages, which keeps the order just after midnight too. */
const RECENT_HOURS = 5;
const LEVEL_RANGE_DECIBELS = 50;

/** Performs user actions at chosen times in the past. Each action is delivered before the next one. */
export class Timeline {
  constructor(readonly network: DeviceNetwork) {}

  setPastDay(dayCount: number, hours: number, minutes: number): void {
    this.setTime(set(subDays(subHours(Date.now(), RECENT_HOURS), dayCount), { hours, minutes }));
  }

  setMinutesAgo(minuteCount: number): void {
    this.setTime(subMinutes(Date.now(), minuteCount));
  }

  async deliverActions(): Promise<void> {
    await this.network.advanceTime(DELIVERY_TIME_MS);
  }

  async markRead(chatId: string, readers: SimulatedPhone[]): Promise<void> {
    for (const reader of readers) reader.messages.markRead(chatId);
    await this.deliverActions();
  }

  async sendText(sender: SimulatedPhone, chatId: string, text: string, replyToId?: string): Promise<string> {
    const messageId = sender.messages.sendText(chatId, text, replyToId);
    await this.markRead(chatId, [sender]);
    return messageId;
  }

  async sendPhoto(
    sender: SimulatedPhone,
    chatId: string,
    name: PictureName,
    caption?: string,
  ): Promise<string> {
    const { fileSystem, imageEncoder } = sender.device;
    imageEncoder.encodeJpeg = createCanvasImageEncoder(fileSystem).encodeJpeg;
    const photo = await importImage(fileSystem, drawPicture(name));
    const [messageId] = await sender.attachments.sendPhotos(chatId, [photo], { caption });
    if (!messageId) throw new Error(`sendPhotos returned no messageId for picture ${name}`);
    await this.markRead(chatId, [sender]);
    return messageId;
  }

  async sendVoice(sender: SimulatedPhone, chatId: string, durationMs: number): Promise<void> {
    const uri = sender.device.fileSystem.writeCacheFile(synthesizeVoice(durationMs), '.m4a');
    const levels = Array.from({ length: MAX_VOICE_LEVEL_COUNT }, (_, index) => {
      const decibels = getSpeechLevelDecibels((durationMs * index) / MAX_VOICE_LEVEL_COUNT);
      return Math.round((1 + decibels / LEVEL_RANGE_DECIBELS) * MAX_VOICE_LEVEL);
    });
    await sender.attachments.sendVoice(chatId, { uri, durationMs, levels });
    await this.markRead(chatId, [sender]);
  }

  async sendFile(sender: SimulatedPhone, chatId: string, { name, mime, bytes }: ExternalFile): Promise<void> {
    const uri = sender.device.fileSystem.writeCacheFile(bytes);
    await sender.attachments.sendFile(chatId, { uri, name, mime });
    await this.markRead(chatId, [sender]);
  }

  /** The keys of `votersByOption` are the options of the poll. */
  async sendPoll(
    sender: SimulatedPhone,
    chatId: string,
    question: string,
    votersByOption: Record<string, SimulatedPhone[]>,
  ): Promise<void> {
    const messageId = sender.messages.sendPoll(chatId, {
      question,
      options: Object.keys(votersByOption),
      multi: false,
    });
    await this.markRead(chatId, [sender]);
    for (const { id, label } of sender.history.getMessage(messageId)?.poll?.options ?? []) {
      votersByOption[label]?.forEach((voter) => voter.messages.setVote(messageId, [id]));
    }
    await this.deliverActions();
  }

  private setTime(date: Date): void {
    const offsetMs = date.getTime() - Date.now();
    for (const { device } of this.network.phones) device.clock.offsetMs = offsetMs;
  }
}
