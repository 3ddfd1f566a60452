import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ImageFile } from '@/platform/interfaces';

/** A route with a `chatId` is shown behind that chat's lock. */
export type RouteParameters = {
  Onboarding: undefined;
  Chats: undefined;
  Nearby: undefined;
  Chat: { chatId: string; anchorMessageId?: string };
  ChatInfo: { chatId: string };
  GroupInfo: { chatId: string };
  NewGroup: undefined;
  GroupDetails: { memberIds: string[] };
  EditGroup: { chatId: string };
  AddMembers: { chatId: string };
  NewPoll: { chatId: string; replyToId?: string };
  Forward: { chatId: string; messageId: string };
  MessageInfo: { chatId: string; messageId: string };
  PhotoPreview: { chatId: string; photos: ImageFile[]; replyToId?: string };
  PhotoViewer: { chatId: string; messageId: string };
  Settings: undefined;
  BlockedPeople: undefined;
  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;
