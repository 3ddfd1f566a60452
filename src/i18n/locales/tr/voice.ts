import type { Translation } from '../translation';

export const voice: Translation<'voice'> = {};
