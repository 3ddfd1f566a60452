import type { Translation } from '../translation';

export const nearby: Translation<'nearby'> = {};
