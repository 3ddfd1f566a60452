import { actions } from './actions';
import { attachments } from './attachments';
import { backup } from './backup';
import { chat } from './chat';
import { chats } from './chats';
import { common } from './common';
import { errors } from './errors';
import { groups } from './groups';
import { lock } from './lock';
import { messages } from './messages';
import { nearby } from './nearby';
import { onboarding } from './onboarding';
import { polls } from './polls';
import { search } from './search';
import { settings } from './settings';
import { startup } from './startup';
import { voice } from './voice';

export const en = {
  actions,
  attachments,
  backup,
  chat,
  chats,
  common,
  errors,
  groups,
  lock,
  messages,
  nearby,
  onboarding,
  polls,
  search,
  settings,
  startup,
  voice,
};
