import { expect } from 'vitest';
import { MUM } from '../../support/family';
import { pauseTextsTo } from '../../support/gateway-faults';
import { recordSocket } from '../../support/socket-recorder';
import { testWithProcesses as test } from '../../support/vitest/fixture';
import { waitUntil } from '../../support/wait-until';

test('on SIGTERM a process stores the result of its text, then exits', async ({ system }) => {
  const { parent, tablet } = await system.createFamily();
  const socket = await recordSocket(parent);
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the gateway has the text', () => system.gateway.texts.length > 0);

  const exitCode = system.server.stopWithSignal('SIGTERM');
  await waitUntil('the shutdown has begun', socket.isClosed);
  resumeTexts();

  expect(await exitCode).toBe(0);
  expect(await system.database.runQuery('select deliveries from boxes')).toMatchObject([
    { deliveries: [{ status: 'accepted' }] },
  ]);
});

test('a process with an invalid setting names it and exits', async ({ system }) => {
  await expect(system.server.restart({ SESSION_SECRET: '' })).rejects.toThrow(
    /code 1:.*SESSION_SECRET is not set/s,
  );
});

test('a process whose port is taken says so and exits', async ({ system }) => {
  await expect(system.server.restart({ PORT: new URL(system.gateway.url).port })).rejects.toThrow(
    /code 1:.*EADDRINUSE/s,
  );
});

test('a process that fails after connecting to the database exits', async ({ system }) => {
  await expect(system.server.restart({ TRUSTED_PROXIES: '0.0.0.0/0' })).rejects.toThrow(
    /code 1:.*invalid range/s,
  );
});
