import type { EndpointRequest } from '@snackbox/core/api/endpoints';
import { createResendRequest } from '@snackbox/core/commands/resend';
import type { ReceivedMail } from '@snackbox/dev/fakes/smtp-server';
import { MINUTE_MS } from '@snackbox/server/scheduling/clock';
import { expect } from 'vitest';
import { countParallelResults, getResultCode } from '../support/api-results';
import type { TestDevice } from '../support/device';
import { DAD, MUM } from '../support/family';
import { acceptTexts, rejectTextsTo } from '../support/gateway-faults';
import type { Parent } from '../support/parent';
import type { TestSystem } from '../support/system';
import { test } from '../support/vitest/fixture';
import { waitUntil } from '../support/wait-until';

/** Returns the request that the Resend button would make for Mia's box. */
function buildResend(device: TestDevice): EndpointRequest<'resendBox'> {
  const box = device.getConfirmedBox('Mia');
  return { params: { id: box.id }, body: createResendRequest(box, device.getState().view) };
}

function listFailureMails(system: TestSystem, parent: Parent): ReceivedMail[] {
  return system.listMailsTo(parent).filter(({ subject }) => subject.includes('lunchbox'));
}

test('a repeated resend texts only the recipient who lacks the text, once', async ({ system }) => {
  const { parent, tablet } = await system.createFamily({ recipients: [MUM, DAD] });
  rejectTextsTo(system.gateway, DAD);
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();
  acceptTexts(system.gateway);
  const request = buildResend(tablet);

  await countParallelResults(3, () => parent.callApi('resendBox', request));
  await system.waitUntilSynced();

  expect(system.listTextsTo(MUM)).toHaveLength(1);
  expect(system.listTextsTo(DAD)).toHaveLength(2);
  expect(tablet.getBoxStatus('Mia')).toBe('sent');
});

test('a resend reports how many texts it queued', async ({ system }) => {
  const { parent, tablet } = await system.createFamily({ recipients: [MUM, DAD] });
  rejectTextsTo(system.gateway, MUM, DAD);
  await tablet.confirmBox('Mia', ['Apple']);
  await system.waitUntilSynced();
  const request = buildResend(tablet);

  expect(await parent.callApi('resendBox', request)).toEqual({ queuedTextCount: 2 });
  expect(await parent.callApi('resendBox', request)).toEqual({ queuedTextCount: 0 });
});

test('a resend of a box that has changed is refused', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  await tablet.confirmBox('Mia', ['Apple']);
  const request = buildResend(tablet);
  await tablet.confirmBox('Mia', ['Water']);
  await system.waitUntilSynced();

  expect(await getResultCode(parent.callApi('resendBox', request))).toBe('box-changed');
});

test("each parent gets one mail with the contents when a box's texts fail", async ({ system }) => {
  const { parent, tablet } = await system.createFamily({ recipients: [MUM, DAD] });
  const secondParent = await system.addParent(parent);
  rejectTextsTo(system.gateway, MUM, DAD);

  await tablet.confirmBox('Mia', ['Apple', 'Apple', 'Water']);
  await system.waitUntilSynced();
  await expect.poll(() => system.database.countRows('failed_texts')).toBe(0);

  const expectedMail = {
    subject: "Mia's lunchbox for 2027-01-07: the text may not have arrived",
    text: expect.stringContaining('Mum and Dad. Here is what Mia chose:\n\n- Apple ×2\n- Water'),
  };
  expect(listFailureMails(system, parent)).toMatchObject([expectedMail]);
  expect(listFailureMails(system, secondParent)).toMatchObject([expectedMail]);
});

test('the failure mail is retried after a mail server outage', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  rejectTextsTo(system.gateway, MUM);
  system.smtpServer.setFailing(true);
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the mail fails', () => system.logLines.join().includes('was not sent'));

  system.smtpServer.setFailing(false);
  system.clock.advanceTime(5 * MINUTE_MS);

  await expect.poll(() => listFailureMails(system, parent)).toHaveLength(1);
});

test('no failure mail lists contents that the child has since changed', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  system.gateway.setResponder(({ content }) => ({ status: content.includes('Apple') ? 500 : 201 }));
  tablet.network.disconnect();
  await tablet.confirmBox('Mia', ['Apple']);
  await tablet.confirmBox('Mia', ['Water']);

  tablet.network.reconnect();
  await system.waitUntilSynced();
  await expect.poll(() => system.database.countRows('failed_texts')).toBe(0);

  expect(listFailureMails(system, parent)).toEqual([]);
});
