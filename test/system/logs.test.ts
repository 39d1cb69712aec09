import { buildAddChild } from '@snackbox/dev/runner/seeding';
import { expect } from 'vitest';
import { getResultCode } from '../support/api-results';
import { rejectTextsTo } from '../support/gateway-faults';
import { test } from '../support/vitest/fixture';

test('signing in logs no address, code or token', async ({ system }) => {
  const { email, token } = await system.signIn();

  const log = system.logLines.join('');
  expect(log).toContain('"route":"/auth/verify"');
  expect(log).not.toContain(email);
  expect(log).not.toContain(token);
  expect(log).not.toMatch(new RegExp(`\\b${system.smtpServer.getLatestCode(email)}\\b`));
});

test("a mail server's refusal is logged without the address that it quotes", async ({ system }) => {
  system.smtpServer.setFailing(true);

  await getResultCode(system.signIn('anna@example.com'));

  const log = system.logLines.join('');
  expect(log).toContain('"responseCode":450');
  expect(log).not.toContain('anna@example.com');
});

test("a gateway's refusal is logged without the number that it quotes", async ({ system }) => {
  const { tablet, recipient } = await system.createFamily();
  rejectTextsTo(system.gateway, recipient);

  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();

  const log = system.logLines.join('');
  expect(log).toContain('"failureCode":"gateway-rejected"');
  expect(log).not.toContain(recipient.phone);
});

test('a database error is logged without the row that it quotes', async ({ system }) => {
  const parent = await system.seedFamily({ childNames: [] });
  await system.database.runQuery('alter table children add constraint fault check (false)');

  await getResultCode(parent.sendCommands([buildAddChild('Wilhelmina')]));

  const log = system.logLines.join('');
  expect(log).toContain('"constraint":"fault"');
  expect(log).not.toContain('Wilhelmina');
});

test("a request's URL is not logged", async ({ system }) => {
  await fetch(`${system.server.url}/anna@example.com?email=anna@example.com`);

  await expect.poll(() => system.logLines.join('')).toContain('"status":404');
  expect(system.logLines.join('')).not.toContain('anna');
});
