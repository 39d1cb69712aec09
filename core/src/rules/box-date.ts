import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '../records/calendar-date';

const WORKING_SET_DAYS = 30;
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: number | Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(getStartOfDate(date), dayCount));
}

/** Returns the date of the oldest boxes that a device stores. Older ones are paged in. */
export function getWorkingSetStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -WORKING_SET_DAYS);
}

/** Whether the device's clock is a day or more from the server's, which misdates its boxes. */
export function isClockSkewed(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) >= MILLISECONDS_PER_DAY;
}
