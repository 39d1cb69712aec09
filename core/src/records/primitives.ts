import * as v from 'valibot';

/** Lower-cased because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const Id = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const Count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** Milliseconds since the Unix epoch, on the server's clock. */
export const Timestamp = Count;

/** The timestamp of each field's latest edit. A field that was never edited has no entry. */
export const FieldTimestamps = v.record(v.string(), Timestamp);
export type FieldTimestamps = v.InferOutput<typeof FieldTimestamps>;
