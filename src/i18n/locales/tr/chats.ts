import type { Translation } from '../translation';

export const chats: Translation<'chats'> = {};
