import { afterEach, expect, test, vi } from 'vitest';
import { addCalendarDays, getLocalDate, getWorkingSetStart, isClockSkewed } from './box-date';

const HOUR_MS = 3_600_000;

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
