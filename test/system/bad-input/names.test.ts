import { expect } from 'vitest';
import { TODAY } from '../../builders/records';
import { MUM } from '../../support/family';
import { rejectTextsTo } from '../../support/gateway-faults';
import { editSnack } from '../../support/household-actions';
import { test } from '../../support/vitest/fixture';

test.for([
  { kind: 'an emoji sequence', name: 'Mia 👩‍👩‍👧' },
  { kind: 'a combining mark', name: 'Zoe\u0308', cleanedName: 'Zoë' },
  { kind: 'right-to-left text', name: '\u202Eليلى', cleanedName: 'ليلى' },
  {
    kind: 'a mail header',
    name: 'Mia\r\nBcc: eve@example.com',
    cleanedName: 'Mia Bcc: eve@example.com',
  },
  { kind: 'an encoded mail word', name: '=?utf-8?q?Eve?=' },
  { kind: 'NUL and a lone surrogate', name: 'M\0i\uD800a', cleanedName: 'Mia' },
  { kind: 'markup', name: '<b>Mia</b> &amp; "Leo"' },
  { kind: 'placeholders', name: "{date} '{' $& %s" },
  { kind: 'escape sequences', name: String.raw`\u0041 \x41 \n` },
  { kind: 'SQL', name: "'); drop table boxes; --" },
])('a name with $kind stays text', async ({ name, cleanedName = name }, { system }) => {
  const { parent, tablet } = await system.createFamily({
    childNames: [name],
    recipients: [{ ...MUM, label: name }],
  });
  await editSnack(tablet, 'Apple', { name });
  rejectTextsTo(system.gateway, MUM);

  await tablet.confirmBox(cleanedName, [cleanedName]);

  await expect.poll(() => system.listMailsTo(parent)).toHaveLength(2);
  expect(system.listTextsTo(MUM)).toEqual([
    `${cleanedName}'s lunchbox for ${TODAY}: ${cleanedName}.`,
  ]);
  expect(system.listMailsTo(parent).at(-1)).toMatchObject({
    subject: `${cleanedName}'s lunchbox for ${TODAY}: the text may not have arrived`,
    text: expect.stringContaining(
      `to ${cleanedName}. Here is what ${cleanedName} chose:\n\n- ${cleanedName}\n`,
    ),
  });
});

test.for([
  { kind: 'only invisible characters', name: '\u200B\u0301\0\n', reason: 'name-empty' },
  { kind: 'stacked combining marks', name: `M${'\u0336'.repeat(200)}`, reason: 'name-too-long' },
])('a name with $kind is refused', async ({ name, reason }, { system }) => {
  const { callApi } = await system.signIn();

  await expect(callApi('createHousehold', { body: { name, language: 'en' } })).rejects.toThrow(
    `body.name: ${reason}`,
  );
});
