import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';
import { startOfDay } from 'date-fns/startOfDay';
import type { i18n } from 'i18next';

import type { Clock } from '@/platform/interfaces';

const DAYS_PER_WEEK = 7;

export interface DateFormatters {
  /** "18:07" or "6:07 PM". */
  formatTime: (time: number) => string;
  /** "2 Jan", or "2 Jan 2025" in another year. */
  formatDate: (time: number) => string;
  /** For a day separator: "Today", "Yesterday", "Tuesday", "2 January". */
  formatDay: (time: number) => string;
  /** For a list row: "18:07" today, then "Thu", then "2 Jan". */
  formatTimeOrDate: (time: number) => string;
  /** "18:07" today, then "Thu 18:07", then "2 Jan 18:07". */
  formatDateTime: (time: number) => string;
  isToday: (time: number) => boolean;
}

export function getMsUntilNextDay(time: number): number {
  return startOfDay(addDays(time, 1)).getTime() - time;
}

export function createDateFormatters(
  { language, t }: i18n,
  clock: Clock,
  uses24HourClock: boolean,
): DateFormatters {
  const options = { locale: language === 'tr' ? tr : enUS };

  function getAgeInDays(time: number): number {
    return differenceInCalendarDays(clock.getTime(), time);
  }

  function isToday(time: number): boolean {
    return getAgeInDays(time) === 0;
  }

  function isInPastWeek(time: number): boolean {
    const ageInDays = getAgeInDays(time);
    return ageInDays > 0 && ageInDays < DAYS_PER_WEEK;
  }

  function formatTime(time: number): string {
    return format(time, uses24HourClock ? 'HH:mm' : 'h:mm a', options);
  }

  function formatWithOptionalYear(time: number, pattern: string): string {
    return format(time, isSameYear(time, clock.getTime()) ? pattern : `${pattern} yyyy`, options);
  }

  function formatDate(time: number): string {
    return formatWithOptionalYear(time, 'd MMM');
  }

  function formatShortDay(time: number): string {
    return isInPastWeek(time) ? format(time, 'EEE', options) : formatDate(time);
  }

  function formatDay(time: number): string {
    if (isToday(time)) return t('common.today');
    if (getAgeInDays(time) === 1) return t('common.yesterday');
    return isInPastWeek(time) ? format(time, 'EEEE', options) : formatWithOptionalYear(time, 'd MMMM');
  }

  function formatTimeOrDate(time: number): string {
    return isToday(time) ? formatTime(time) : formatShortDay(time);
  }

  function formatDateTime(time: number): string {
    return isToday(time) ? formatTime(time) : `${formatShortDay(time)} ${formatTime(time)}`;
  }

  return { formatTime, formatDate, formatDay, formatTimeOrDate, formatDateTime, isToday };
}
