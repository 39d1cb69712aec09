import * as v from 'valibot';

// Created once: creating a pipe costs more than parsing a record, and launch parses every record.
const JsonText = v.pipe(v.string(), v.parseJson());

/** Returns undefined if `text` is not JSON or does not match `schema`. */
export function parseJson<Schema extends v.GenericSchema>(
  schema: Schema,
  text: unknown,
): v.InferOutput<Schema> | undefined {
  const json = v.safeParse(JsonText, text);
  if (!json.success) return undefined;
  const result = v.safeParse(schema, json.output, { abortEarly: true });
  return result.success ? result.output : undefined;
}
