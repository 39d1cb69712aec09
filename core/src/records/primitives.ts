import * as v from 'valibot';

/** Lower-cased because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const END_OF_YEAR_9999 = Date.UTC(9999, 11, 31);

/** Milliseconds since the Unix epoch, on the server's clock. Bounded so that it is a valid date. */
export const Timestamp = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(END_OF_YEAR_9999),
);

/** The timestamp of each field's latest edit. A field that was never edited has no entry. */
export const FieldTimestamps = v.record(v.string(), Timestamp);
export type FieldTimestamps = v.InferOutput<typeof FieldTimestamps>;
