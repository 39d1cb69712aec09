import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { DEFAULT_SCHEDULE, WEEKDAYS, type Schedule } from '../records/schedule';
import {
  addCalendarDays,
  countDaysBetween,
  getBoxDate,
  getLocalDate,
  getWorkingSetStart,
  isClockSkewed,
} from './box-date';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const EVENING_SCHEDULE: Schedule = { ...DEFAULT_SCHEDULE, choosingTime: 'evening' };

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each([
  ['Pacific/Pago_Pago', '2027-01-06'],
  ['Europe/Berlin', '2027-01-07'],
  ['Pacific/Kiritimati', '2027-01-08'],
])('the same instant in %s is on %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(getLocalDate(Date.parse('2027-01-07T10:30Z'))).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2027-10-31', '2027-11-01'],
  ['America/Santiago', '2024-09-07', '2024-09-08'],
  ['America/Los_Angeles', '2028-02-28', '2028-02-29'],
  ['Pacific/Auckland', '2027-12-31', '2028-01-01'],
])('in %s, the day after %s is %s', (timeZone, date, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(addCalendarDays(date, 1)).toBe(expected);
});

test('the working set starts 30 days before today', () => {
  expect(getWorkingSetStart('2027-01-07')).toBe('2026-12-08');
});

test.each([
  [23, false],
  [24, true],
  [-24, true],
])('a clock offset of %i hours is skewed: %s', (hourCount, expected) => {
  expect(isClockSkewed(hourCount * HOUR_MS)).toBe(expected);
});

test.each([
  ['Sunday evening', '2027-01-10T18:00', '2027-01-11'],
  ['Monday after midnight', '2027-01-11T00:00', '2027-01-11'],
  ['Monday before the switch hour', '2027-01-11T12:59', '2027-01-11'],
  ['Monday at the switch hour', '2027-01-11T13:00', '2027-01-12'],
  ['Friday afternoon', '2027-01-15T13:00', '2027-01-18'],
  ['Saturday morning', '2027-01-16T08:00', '2027-01-18'],
])('on %s (%s), an evening household fills the box for %s', (_, localTime, expected) => {
  expect(getBoxDate(Date.parse(localTime), EVENING_SCHEDULE)).toBe(expected);
});

// The expected values below come from `Intl` and UTC arithmetic, which the rules do not use.
function addUtcDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

describe.each([
  ['Europe/Berlin', ['2027-03-28', '2027-10-31']],
  ['America/Los_Angeles', ['2027-03-14', '2027-11-07']],
  // These two change their clocks at midnight, so a day can lack it or have it twice.
  ['America/Santiago', ['2024-04-07', '2024-09-08']],
  ['America/Havana', ['2024-03-10', '2024-11-03']],
  // Changes by half an hour.
  ['Australia/Lord_Howe', ['2027-04-04', '2027-10-03']],
  // The furthest from UTC. They have no clock change, so these are a year's end and a leap day.
  ['Pacific/Kiritimati', ['2027-12-31', '2028-02-29']],
  ['Pacific/Pago_Pago', ['2027-12-31', '2028-02-29']],
])('in %s, around %j', (timeZone, dates) => {
  const wallClock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const anyInstant = fc
    .tuple(fc.constantFrom(...dates), fc.integer({ min: -200, max: 200 }), fc.constantFrom(-1, 0))
    .map(
      ([date, quarterHours, offsetMs]) =>
        Date.parse(date) + (quarterHours * HOUR_MS) / 4 + offsetMs,
    );
  const anyEveningSchedule = fc.record<Schedule>({
    choosingTime: fc.constant('evening'),
    switchHour: fc.integer({ min: 1, max: 23 }),
    schoolDays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
  });

  function getWallClockDate(instant: number): string {
    return wallClock.format(instant).slice(0, 10);
  }

  beforeEach(() => {
    vi.stubEnv('TZ', timeZone);
  });

  test.each([null, 'morning'] as const)(
    "with choosingTime %s, the box is today's",
    (choosingTime) => {
      const property = fc.property(anyInstant, anyEveningSchedule, (now, schedule) => {
        expect(getBoxDate(now, { ...schedule, choosingTime })).toBe(getWallClockDate(now));
      });
      fc.assert(property, PROPERTY_OPTIONS);
    },
  );

  test('an evening box is for the first school day whose switch hour is still ahead', () => {
    const property = fc.property(anyInstant, anyEveningSchedule, (now, schedule) => {
      const switchTime = `${String(schedule.switchHour).padStart(2, '0')}:00`;
      const expected = [0, ...WEEKDAYS]
        .map((dayCount) => addUtcDays(getWallClockDate(now), dayCount))
        .filter((date) => schedule.schoolDays.some((day) => day % 7 === new Date(date).getUTCDay()))
        .find((date) => `${date} ${switchTime}` > wallClock.format(now));
      expect(getBoxDate(now, schedule)).toBe(expected);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });

  test('adding and counting days follow the calendar, whatever the length of a day', () => {
    const property = fc.property(anyInstant, fc.integer({ min: -40, max: 40 }), (now, dayCount) => {
      const date = getWallClockDate(now);
      const expectedDate = addUtcDays(date, dayCount);
      expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
      expect(countDaysBetween(date, expectedDate)).toBe(dayCount);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
