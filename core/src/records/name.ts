import * as v from 'valibot';

export type NameIssue = 'name-empty' | 'name-too-long';

// U+200C and U+200D are kept: emoji sequences and Persian spelling depend on them.
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}\p{Bidi_Control}\u00AD\u200B\u2060]/gu;
const VISIBLE_CHARACTER = /[^\s\p{M}\p{Default_Ignorable_Code_Point}]/u;

/** Converts typed or pasted text to a single trimmed line in NFC. Idempotent. */
export function normalizeLine(input: string): string {
  return input
    .replace(/[\s\u0085]/g, ' ')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC');
}

/** A line that may be empty. `maxLength` counts code points, as PostgreSQL's `char_length` does. */
export function createLineSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeLine),
    v.maxCodePoints(maxLength, 'name-too-long' satisfies NameIssue),
  );
}

export function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    createLineSchema(maxLength),
    v.check((name) => VISIBLE_CHARACTER.test(name), 'name-empty' satisfies NameIssue),
  );
}
