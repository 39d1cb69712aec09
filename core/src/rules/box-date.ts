import { addDays } from 'date-fns/addDays';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { CalendarDate } from '../records/calendar-date';
import type { Schedule } from '../records/schedule';

export const WORKING_SET_DAYS = 30;

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: number | Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

function getDateAtOffset(timestamp: number, utcOffsetHours: number): CalendarDate {
  const isoString = new Date(timestamp + utcOffsetHours * millisecondsInHour).toISOString();
  return isoString.slice(0, isoString.indexOf('T'));
}

/** Returns the range of dates that `timestamp` has over all time zones. */
export function getPossibleDates(timestamp: number): {
  earliest: CalendarDate;
  latest: CalendarDate;
} {
  return {
    earliest: getDateAtOffset(timestamp, MIN_UTC_OFFSET_HOURS),
    latest: getDateAtOffset(timestamp, MAX_UTC_OFFSET_HOURS),
  };
}

/** Returns the first instant of `date` in the device's time zone. */
export function getStartOfDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getLocalDate(addDays(getStartOfDate(date), dayCount));
}

export function countDaysBetween(firstDate: CalendarDate, laterDate: CalendarDate): number {
  return differenceInCalendarDays(getStartOfDate(laterDate), getStartOfDate(firstDate));
}

function isSchoolDay(date: CalendarDate, { schoolDays }: Schedule): boolean {
  const weekday = getISODay(getStartOfDate(date));
  return schoolDays.some((schoolDay) => schoolDay === weekday);
}

/** Returns the date of the box that children fill at `now`: the day on which it is eaten. */
export function getBoxDate(now: number, schedule: Schedule): CalendarDate {
  const today = getLocalDate(now);
  if (schedule.choosingTime !== 'evening') return today;

  const isBeforeSwitch = new Date(now).getHours() < schedule.switchHour;
  let date = isBeforeSwitch ? today : addCalendarDays(today, 1);
  while (!isSchoolDay(date, schedule)) date = addCalendarDays(date, 1);
  return date;
}

/** Returns the date of the oldest boxes that a device stores. Older ones are paged in. */
export function getWorkingSetStart(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, -WORKING_SET_DAYS);
}

/** Whether the device's clock is a day or more from the server's, which misdates its boxes. */
export function isClockSkewed(clockOffsetMs: number): boolean {
  return Math.abs(clockOffsetMs) >= millisecondsInDay;
}
