import type { i18n } from 'i18next';

import type { Clock } from '@/platform/interfaces';

import { createDateFormatters, type DateFormatters } from './date-formatters';
import { formatList } from './format-list';
import { createNumberFormatters, type NumberFormatters } from './number-formatters';

export interface Formatters extends DateFormatters, NumberFormatters {
  /** "Elif, Jonas and Mert". */
  formatList: (items: string[]) => string;
  /** Follows the app's language (i → İ in Turkish), which the `textTransform` style does not. */
  formatUpperCase: (text: string) => string;
}

export function createFormatters(i18nInstance: i18n, clock: Clock, uses24HourClock: boolean): Formatters {
  const { language, t } = i18nInstance;
  return {
    ...createDateFormatters(i18nInstance, clock, uses24HourClock),
    ...createNumberFormatters(language),
    formatList: (items) => formatList(t, items),
    formatUpperCase: (text) => text.toLocaleUpperCase(language),
  };
}
