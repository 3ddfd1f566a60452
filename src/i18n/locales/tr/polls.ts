import type { Translation } from '../translation';

export const polls: Translation<'polls'> = {};
