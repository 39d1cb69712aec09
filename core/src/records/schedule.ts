import * as v from 'valibot';

/** ISO 8601: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const EARLIEST_SWITCH_HOUR = 1;
export const LATEST_SWITCH_HOUR = 23;

/** Decides which day's box the builder opens. Only an evening household uses the hour and days. */
export const Schedule = v.object({
  /** Null until a parent has answered, which behaves like `morning`. */
  choosingTime: v.nullable(v.picklist(['morning', 'evening'])),
  switchHour: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(EARLIEST_SWITCH_HOUR),
    v.maxValue(LATEST_SWITCH_HOUR),
  ),
  schoolDays: v.pipe(v.array(v.picklist(WEEKDAYS)), v.minLength(1), v.maxLength(WEEKDAYS.length)),
});
export type Schedule = v.InferOutput<typeof Schedule>;

export const DEFAULT_SCHEDULE: Schedule = {
  choosingTime: null,
  switchHour: 13,
  schoolDays: [1, 2, 3, 4, 5],
};
