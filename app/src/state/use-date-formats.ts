import { formats } from '@lingui/core';
import type { CalendarDate } from '@snackbox/core/records/calendar-date';
import { getStartOfDate } from '@snackbox/core/rules/box-date';
import { useDevice, useSetting } from './use-services';

interface DateFormats {
  /** "Thursday" */
  readonly formatWeekday: (date: CalendarDate) => string;
  /** "Thursday, 7 January", with the year if it is not that of `today`. */
  readonly formatDate: (date: CalendarDate, today: CalendarDate) => string;
  readonly formatTime: (timestamp: number) => string;
  readonly formatDateTime: (timestamp: number) => string;
}

/** Formats in the app's language, with the conventions of the device's region. */
export function useDateFormats(): DateFormats {
  const language = useSetting('language');
  const { region } = useDevice();
  const locale = region ? `${language}-${region}` : language;

  function formatInstant(instant: Date | number, options: Intl.DateTimeFormatOptions): string {
    return formats.date(locale, new Date(instant), options);
  }

  function formatDate(date: CalendarDate, today: CalendarDate): string {
    const startOfDate = getStartOfDate(date);
    const isThisYear = startOfDate.getFullYear() === getStartOfDate(today).getFullYear();
    const year = isThisYear ? undefined : 'numeric';
    return formatInstant(startOfDate, { weekday: 'long', day: 'numeric', month: 'long', year });
  }

  return {
    formatDate,
    formatWeekday: (date) => formatInstant(getStartOfDate(date), { weekday: 'long' }),
    formatTime: (timestamp) => formatInstant(timestamp, { timeStyle: 'short' }),
    formatDateTime: (timestamp) =>
      formatInstant(timestamp, { dateStyle: 'medium', timeStyle: 'short' }),
  };
}
