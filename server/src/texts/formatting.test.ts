import type { BoxTextRequest } from '@snackbox/core/commands/decision';
import { LANGUAGES } from '@snackbox/core/records/language';
import type { Snack } from '@snackbox/core/records/snack';
import type { AllergyWarning } from '@snackbox/core/rules/allergies';
import { listPackingItems } from '@snackbox/core/rules/contents';
import { createPendingDelivery } from '@snackbox/core/rules/deliveries';
import { describe, expect, test } from 'vitest';
import {
  APPLE,
  buildChosenSlots,
  buildRecords,
  buildSnack,
  CHEESE,
  MIA_BOX_KEY,
  MUM,
  WATER,
} from '../../../test/builders/records';
import { formatFailureMail, formatText } from './formatting';

const ENGLISH = { language: 'en', multiplicationSign: '×' } as const;

const LONG_NAME = 'a'.repeat(40);
const LONG_SNACKS = buildRecords(9, (index) => buildSnack(index, { name: LONG_NAME }));

function buildRequest(snacks: readonly Snack[], childName = 'Mia'): BoxTextRequest {
  return {
    kind: 'box',
    ...MIA_BOX_KEY,
    childName,
    recipientId: MUM.id,
    delivery: {
      ...createPendingDelivery(MUM, 0),
      kind: 'box',
      recipientId: MUM.id,
      contentsKey: '',
    },
    items: listPackingItems(buildChosenSlots(snacks)),
  };
}

test.for([
  ['en', "Mia's lunchbox for 2027-01-07: Apple ×2, Water."],
  ['de', 'Brotdose von Mia für den 07.01.2027: Apple ×2, Water.'],
  ['es', 'Fiambrera de Mia para el 07/01/2027: Apple ×2, Water.'],
  ['fr', 'Mia a rempli sa boîte à goûter du 07/01/2027 : Apple ×2, Water.'],
] as const)('formats a box in %s', ([language, expected]) => {
  expect(formatText(buildRequest([APPLE, WATER, APPLE]), { ...ENGLISH, language }, [])).toBe(
    expected,
  );
});

test('uses the configured multiplication sign', () => {
  const text = formatText(
    buildRequest([APPLE, APPLE]),
    { ...ENGLISH, multiplicationSign: 'x' },
    [],
  );

  expect(text).toContain('Apple x2');
});

test('replaces the whole names that do not fit with their number', () => {
  const text = formatText(buildRequest(LONG_SNACKS), ENGLISH, []);

  expect(text).toBe(`Mia's lunchbox for 2027-01-07: ${`${LONG_NAME}, `.repeat(6)}+3 more.`);
});

test.for(LANGUAGES)('the longest names fit into 320 characters in %s', (language) => {
  const snacks = buildRecords(9, (index) => buildSnack(index, { name: '🍎'.repeat(40) }));

  const text = formatText(buildRequest(snacks, '🦊'.repeat(30)), { ...ENGLISH, language }, []);

  expect(text.length).toBeLessThanOrEqual(320);
});

test.for(['{date}', '<b>$&</b>', "'{'", String.raw`\u0041\x0a`])(
  'the name %s stays text',
  (name) => {
    const text = formatText(buildRequest([buildSnack(1, { name })], name), ENGLISH, []);

    expect(text).toBe(`${name}'s lunchbox for 2027-01-07: ${name}.`);
  },
);

test('the failure mail lists the items that a text would omit', () => {
  const { text } = formatFailureMail(buildRequest(LONG_SNACKS), [], ['Mum'], 'en');

  expect(text).toContain(`- ${LONG_NAME}\n`.repeat(9));
});

describe('with allergy warnings', () => {
  const HEADING = "ALLERGY WARNING for Mia's lunchbox for 2027-01-07.";
  const WARNING = `${HEADING} Do not pack: Cheese. Not checked for allergens: Apple.`;
  const request = buildRequest([APPLE, WATER, CHEESE, WATER]);
  const warnings: AllergyWarning[] = [
    { snack: APPLE, risk: 'unchecked' },
    { snack: CHEESE, risk: 'contains' },
  ];

  test('a box text leads with them, and lists only the other snacks to pack', () => {
    expect(formatText(request, ENGLISH, warnings)).toBe(`${WARNING} The rest: Water ×2.`);
  });

  test('a box text lists a safe food that shares its snack id with a warned one', () => {
    const renamedRequest = buildRequest([APPLE, { ...APPLE, name: 'Pear' }, CHEESE]);

    expect(formatText(renamedRequest, ENGLISH, warnings)).toBe(`${WARNING} The rest: Pear.`);
  });

  test('a warning text holds nothing else', () => {
    expect(formatText({ ...request, kind: 'warning' }, ENGLISH, warnings)).toBe(WARNING);
  });

  test.for(LANGUAGES)('"+N more" shortens only the rest in %s', (language) => {
    const longRequest = buildRequest([...LONG_SNACKS.slice(2), APPLE, CHEESE]);

    const text = formatText(longRequest, { ...ENGLISH, language }, warnings);

    expect(text).toMatch(/Cheese.*Apple.*\+\s?\d/);
    expect(text.length).toBeLessThanOrEqual(320);
  });

  test('every warning is named, even past 320 characters', () => {
    const longWarnings = LONG_SNACKS.map((snack): AllergyWarning => ({ snack, risk: 'contains' }));

    expect(formatText(buildRequest(LONG_SNACKS), ENGLISH, longWarnings)).toBe(
      `${HEADING} Do not pack: ${`${LONG_NAME}, `.repeat(8)}${LONG_NAME}.`,
    );
  });

  test('the failure mail warns in its subject, and lists only the other snacks to pack', () => {
    expect(formatFailureMail(request, warnings, ['Mum'], 'en')).toEqual({
      subject: HEADING,
      text: expect.stringContaining(`${WARNING}\n\n- Water ×2\n\n`),
    });
  });
});
