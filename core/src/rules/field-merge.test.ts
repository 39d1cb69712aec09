import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../../../test/builders/arbitraries';
import { APPLE } from '../../../test/builders/records';
import type { Snack } from '../records/snack';
import { mergeFields } from './field-merge';

type Edit = [timestamp: number, fields: Partial<Snack>];

function applyEdits(...edits: Edit[]): Snack {
  return edits.reduce((snack, [timestamp, fields]) => mergeFields(snack, fields, timestamp), APPLE);
}

test('an earlier edit loses only the fields that were edited later', () => {
  const snack = applyEdits([20, { name: 'Pear' }], [10, { name: 'Cake', category: 'treat' }]);
  expect(snack).toMatchObject({ name: 'Pear', category: 'treat' });
});

test('a tie goes to the later arrival', () => {
  expect(applyEdits([10, { name: 'Pear' }], [10, { name: 'Plum' }]).name).toBe('Plum');
});

test('an undefined field is not an edit', () => {
  expect(applyEdits([10, { name: undefined }])).toBe(APPLE);
});

test('the order of arrival does not matter for distinct timestamps', () => {
  const anyFields = fc.record({ name: fc.string(), available: fc.boolean() }, { requiredKeys: [] });
  const anyEdits = fc
    .array(anyFields)
    .chain((fields) => fc.shuffledSubarray([...fields.entries()]));
  const property = fc.property(anyEdits, (edits) => {
    const chronologicalEdits = [...edits].sort(([first], [second]) => first - second);
    expect(applyEdits(...edits)).toEqual(applyEdits(...chronologicalEdits));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
