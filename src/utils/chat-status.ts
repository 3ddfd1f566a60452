import type { Chat } from '@/types/chat';

export function isChatWritable({ blocked, membership }: Pick<Chat, 'blocked' | 'membership'>): boolean {
  return !blocked && membership === 'active';
}
