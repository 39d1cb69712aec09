import fc from 'fast-check';

/** Values that JavaScript, a schema and PostgreSQL might each treat differently. */
const EDGE_VALUES: readonly unknown[] = [
  ...[undefined, null, true, [], [null], {}, { constructor: 1 }, { '\0': 1 }],
  ...[0, -1, 0.5, 23, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e21],
  ...['', ' ', 'a\0b', 'a\uD800', 'a\uFFFF', '\\u0000', `a'"{,}\\`, 'NULL', '__proto__'],
  // At the length limits of names and notes. NFC turns U+FB2C into three code points.
  ...[30, 40, 80].map((length) => '🍎'.repeat(length)),
  ...['\uFB2C'.repeat(10), '\uFB2C'.repeat(30), 'a'.repeat(3000)],
  ...['0000-01-01', '1900-01-01', '2027-02-29', '2028-02-29', '9999-12-31', 'infinity'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['+999999999999999', 'İ@example.com', `${'a'.repeat(242)}@example.com`],
];

/** Returns a copy of the root value in which one node is `replacement`. */
type ReplaceNode = (replacement: unknown) => unknown;

/** Returns a function for each node below `root`. */
function listNodeReplacers(root: unknown): ReplaceNode[] {
  if (typeof root !== 'object' || root === null) return [];
  return Object.entries(root).flatMap(([key, child]) => {
    const replaceChild: ReplaceNode = (replacement) =>
      Object.assign(structuredClone(root), { [key]: replacement });
    const descendantReplacers = listNodeReplacers(child).map(
      (replaceDescendant): ReplaceNode =>
        (replacement) =>
          replaceChild(replaceDescendant(replacement)),
    );
    return [replaceChild, ...descendantReplacers];
  });
}

/** Returns every copy of `value` in which one node is an edge value. */
export function listEdgeMutations(value: object): unknown[] {
  return listNodeReplacers(value).flatMap((replaceNode) => EDGE_VALUES.map(replaceNode));
}

/** Generates copies of `value` in which one node is an edge value or any JSON value. */
export function anyMutationOf(value: object): fc.Arbitrary<unknown> {
  const anyReplacement = fc.oneof(
    fc.constantFrom(...EDGE_VALUES),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
  );
  return fc
    .tuple(fc.constantFrom(...listNodeReplacers(value)), anyReplacement)
    .map(([replaceNode, replacement]) => replaceNode(replacement));
}

/** Generates the JSON of a mutation of `value`, a truncation of its JSON, or any other text. */
export function anyCorruptJsonOf(value: object): fc.Arbitrary<string> {
  const json = JSON.stringify(value);
  return fc.oneof(
    { weight: 4, arbitrary: anyMutationOf(value).map((mutation) => JSON.stringify(mutation)) },
    fc.nat(json.length - 1).map((length) => json.slice(0, length)),
    fc.string({ unit: 'binary' }),
  );
}
