import * as v from 'valibot';

const EARLIEST_DATE = '1900-01-01';

/** `v.isoDate` checks the pattern only, so it accepts dates such as 2027-02-31. */
function isExistingDate(date: string): boolean {
  const parsedDate = new Date(`${date}T00:00:00Z`);
  return date >= EARLIEST_DATE && parsedDate.getUTCDate() === Number(date.slice(-2));
}

/** A `yyyy-mm-dd` date with no time zone. Such strings sort chronologically. */
export const CalendarDate = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isExistingDate, 'Invalid date: no such day in the calendar'),
);
export type CalendarDate = v.InferOutput<typeof CalendarDate>;
