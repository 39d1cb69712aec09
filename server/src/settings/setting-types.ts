// Each message completes a sentence that starts with the variable's name. None quotes the value,
// which may be a secret.
import * as v from 'valibot';

export function createIntegerSetting(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be an integer from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export function createUrlSetting(schemes: readonly string[]): v.GenericSchema<string> {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  const message = `must be a URL that starts with ${prefixes.join(' or ')}`;
  return v.pipe(
    v.string(),
    v.url(message),
    v.check((url) => prefixes.some((prefix) => url.startsWith(prefix)), message),
  );
}

export function createListSetting(
  itemSchema: v.GenericSchema<string>,
  itemDescription: string,
): v.GenericSchema<string, string[]> {
  return v.pipe(
    v.string(),
    v.transform((list) => list.split(',').map((item) => item.trim())),
    v.array(v.message(itemSchema, `must be a comma-separated list of ${itemDescription}`)),
  );
}
