import { expect } from 'vitest';
import {
  blockCommits,
  terminateConnections,
  waitUntilWriteIsBlocked,
} from '../../support/database-faults';
import type { TestDevice } from '../../support/device';
import { MUM } from '../../support/family';
import { acceptTexts, pauseTextsTo } from '../../support/gateway-faults';
import type { ProcessSystem } from '../../support/system';
import { testWithProcesses } from '../../support/vitest/fixture';
import { waitUntil } from '../../support/wait-until';

const MIAS_TEXT = "Mia's lunchbox for 2027-01-07: Apple.";
const LEOS_TEXT = "Leo's lunchbox for 2027-01-07: Water.";

interface Devices {
  /** Connected to `system.server`. */
  readonly tablet: TestDevice;
  /** Connected to a second process. */
  readonly phone: TestDevice;
}

const test = testWithProcesses.extend<{ devices: Devices }>({
  devices: async ({ system }, provideFixture) => {
    const { tablet } = await system.createFamily();
    await provideFixture({ tablet, phone: await openDeviceOnNewProcess(system, tablet) });
  },
});

async function openDeviceOnNewProcess(
  system: ProcessSystem,
  { parent }: TestDevice,
): Promise<TestDevice> {
  const { url } = await system.addServer();
  return system.openDevice(parent.connectTo(url));
}

async function expectConvergence(system: ProcessSystem, { tablet, phone }: Devices): Promise<void> {
  await system.waitUntilSynced();
  const serverState = await phone.parent.fetchState();
  expect(tablet.getState().view).toEqual(serverState);
  expect(phone.getState().view).toEqual(serverState);
}

test.for([
  { moment: 'before', timing: 'immediate' },
  { moment: 'during', timing: 'deferred' },
] as const)(
  'a confirmation applies once if its process is killed $moment COMMIT',
  async ({ timing }, { system, devices }) => {
    const releaseCommits = await blockCommits(system.database, timing);
    await devices.tablet.confirmBox('Mia', ['Apple']);
    await waitUntilWriteIsBlocked(system.database);

    await system.server.stopWithSignal('SIGKILL');
    await releaseCommits();
    await system.server.restart();

    await expectConvergence(system, devices);
    expect(devices.phone.getBox('Mia').confirmCount).toBe(1);
    expect(system.listTextsTo(MUM)).toEqual([MIAS_TEXT]);
  },
);

test('a confirmation applies once if all connections are cut during COMMIT', async ({
  system,
  devices,
}) => {
  await blockCommits(system.database, 'deferred');
  await devices.tablet.confirmBox('Mia', ['Apple']);
  await waitUntilWriteIsBlocked(system.database);

  // Also ends the connection that blocks the commits.
  await terminateConnections(system.database);

  await expectConvergence(system, devices);
  expect(system.listTextsTo(MUM)).toEqual([MIAS_TEXT]);
});

test("a text's result is stored although all connections were cut in mid-send", async ({
  system,
  devices,
}) => {
  const resumeTexts = pauseTextsTo(system.gateway, MUM);
  await devices.tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the gateway has the text', () => system.gateway.texts.length > 0);

  await terminateConnections(system.database);
  await waitUntil('both processes have noticed', () => {
    return system.logLines.filter((line) => line.includes('LISTEN connection failed')).length === 2;
  });
  resumeTexts();

  await expectConvergence(system, devices);
  expect(devices.phone.getBoxStatus('Mia')).toBe('sent');
  expect(system.listTextsTo(MUM)).toEqual([MIAS_TEXT]);
});

test("another process fails a killed process's text within a minute, and sends the next", async ({
  system,
}) => {
  const { tablet } = await system.createFamily();
  pauseTextsTo(system.gateway, MUM);
  await tablet.confirmBox('Mia', ['Apple']);
  await waitUntil('the gateway has the text', () => system.gateway.texts.length > 0);

  await system.server.stopWithSignal('SIGKILL');
  acceptTexts(system.gateway);
  // A minute, less the 5 s between a process's checks for abandoned texts.
  await system.database.runQuery('update texts set deadline = deadline - 55000');
  const phone = await openDeviceOnNewProcess(system, tablet);
  await phone.confirmBox('Leo', ['Water']);

  await expect.poll(() => phone.getBoxStatus('Leo')).toBe('sent');
  expect(phone.getBox('Mia').deliveries).toMatchObject([{ failure: { code: 'may-have-arrived' } }]);
  expect(system.listTextsTo(MUM)).toEqual([MIAS_TEXT, LEOS_TEXT]);
});
