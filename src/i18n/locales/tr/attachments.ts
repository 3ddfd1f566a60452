import type { Translation } from '../translation';

export const attachments: Translation<'attachments'> = {};
