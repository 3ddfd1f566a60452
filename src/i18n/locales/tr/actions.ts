import type { Translation } from '../translation';

export const actions: Translation<'actions'> = {};
