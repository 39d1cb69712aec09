// The tests share one process, which exits if it needs more than its heap limit.
import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import type { Command } from '@snackbox/core/commands/command';
import { addCalendarDays } from '@snackbox/core/rules/box-date';
import { PROTOCOL_VERSION } from '@snackbox/core/sync/protocol';
import {
  buildAddChild,
  buildAddRecipient,
  buildAddSnack,
  buildConfirmBox,
} from '@snackbox/dev/runner/seeding';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { KIWI, TODAY } from '../../builders/records';
import { countParallelResults, getResultCode } from '../../support/api-results';
import { START_TIME } from '../../support/clock';
import { DAD } from '../../support/family';
import type { Parent } from '../../support/parent';
import { createImage, uploadPhoto } from '../../support/photos';
import { createRange } from '../../support/range';
import { startProcessSystem, type Family, type ProcessSystem } from '../../support/system';

let system: ProcessSystem;

beforeAll(async () => {
  system = await startProcessSystem({
    startTime: START_TIME,
    templateDatabaseUrl: inject('templateDatabaseUrl'),
    environment: { NODE_OPTIONS: '--max-old-space-size=96' },
  });
  return system.close;
});

function buildRecipient(index: number): { label: string; phone: string } {
  return { label: 'Aunt', phone: `+120255501${String(index).padStart(2, '0')}` };
}

/** Sends `commands` in parallel requests of 200, and returns the rejections. */
async function sendInParallel(parent: Parent, commands: readonly Command[]): Promise<string[]> {
  const updates = await Promise.all(
    createRange(Math.ceil(commands.length / 200)).map((index) =>
      parent.sendCommands(commands.slice(200 * index, 200 * (index + 1))),
    ),
  );
  return updates.flatMap(({ outcomes }) => outcomes.flatMap(({ rejection }) => rejection ?? []));
}

/** Returns the response to a body that stays unfinished after `byteCount` bytes. */
async function sendUnterminatedBody(
  method: string,
  path: string,
  byteCount: number,
): Promise<unknown> {
  const headers = { 'content-type': 'application/json' };
  const request = createRequest(system.server.url + path, { method, headers });
  request.write(' '.repeat(byteCount));
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return readJson(response).finally(() => request.destroy());
}

test.for([
  { kind: 'child', limit: 12, sentCount: 1000, buildCommand: () => buildAddChild('Ada') },
  { kind: 'snack', limit: 1000, sentCount: 4000, buildCommand: () => buildAddSnack('apple') },
  {
    kind: 'recipient',
    limit: 10,
    sentCount: 100,
    buildCommand: (index: number) => buildAddRecipient(buildRecipient(index)),
  },
])(
  '$limit of $sentCount $kind records are added',
  async ({ kind, limit, sentCount, buildCommand }) => {
    const parent = await system.seedFamily({ childNames: [], foods: [], recipients: [] });

    const rejections = await sendInParallel(
      parent,
      createRange(sentCount).map<Command>(buildCommand),
    );

    expect(rejections).toEqual(Array(sentCount - limit).fill(`${kind}-limit-reached`));
  },
);

test('9 of 25 invited parents join the first', async () => {
  const parent = await system.seedFamily();
  const accounts = await Promise.all(createRange(25).map(() => system.signIn()));

  const resultCodes: string[] = [];
  for (const { callApi } of accounts) {
    const invite = await parent.callApi('getInvite', {});
    resultCodes.push(await getResultCode(callApi('joinHousehold', { body: invite })));
  }

  expect(resultCodes).toEqual([...Array(9).fill('ok'), ...Array(16).fill('member-limit-reached')]);
});

test('150 of 300 texts of one household are sent', async () => {
  const recipients = createRange(10).map(buildRecipient);
  const { parent, tablet } = await system.createFamily({ recipients });
  const childId = tablet.getChild('Mia').id;
  const dates = createRange(30).map((index) => addCalendarDays(TODAY, index - 29));

  await parent.sendCommands(
    dates.map((date) => buildConfirmBox([tablet.getSnack('Apple')], { childId, date })),
  );
  await system.waitUntilSynced();

  expect(recipients.flatMap(system.listTextsTo)).toHaveLength(150);
  expect(tablet.getBox('Mia').deliveries[0]?.failure?.code).toBe('household-limit-reached');
});

test("5 of 15 households' test texts to one number are sent", async () => {
  await countParallelResults(15, async () => {
    const { tablet, recipient } = await system.createFamily({ recipients: [DAD] });
    await tablet.runCommand({ type: 'sendTestText', recipientId: recipient.id });
  });
  await system.waitUntilSynced();

  expect(system.listTextsTo(DAD)).toHaveLength(5);
});

test('parallel sync requests of exactly 256 KB are accepted', async () => {
  const { token, householdId } = await system.seedFamily();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const request = {
    protocol: PROTOCOL_VERSION,
    householdId,
    version: null,
    today: TODAY,
    commands: [],
  };
  const body = JSON.stringify(request).padEnd(256 * 1024);

  const responses = await Promise.all(
    createRange(50).map(() =>
      fetch(`${system.server.url}/sync`, { method: 'POST', headers, body }),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(50).fill(200));
});

test('parallel photos of the most bytes and pixels are accepted', async () => {
  const parent = await system.seedFamily();
  const paddedJpeg = Buffer.concat([await createImage(2048, 2048).toBuffer()], 199_999);

  expect(await countParallelResults(30, () => uploadPhoto(parent, paddedJpeg))).toEqual({ ok: 30 });
});

test('a sync request with 5,000 commands is refused with the limit', async () => {
  const parent = await system.seedFamily();
  const commands = createRange(5000).map(() => ({ id: parent.userId }));

  await expect(parent.sendSync({ commands })).rejects.toThrow(/^body\.commands: .*<=200/);
});

test.for([
  { method: 'POST', path: '/sync', limit: 262_144 },
  { method: 'PUT', path: '/photos/0', limit: 300_000 },
])('endless bodies for $path are refused at $limit bytes', async ({ method, path, limit }) => {
  const responses = await Promise.all(
    createRange(50).map(() => sendUnterminatedBody(method, path, limit + 1)),
  );

  const expected = { error: 'payload-too-large', message: `The body exceeds ${limit} bytes` };
  expect(responses).toEqual(Array(50).fill(expected));
});

describe('with ten years of boxes for 12 children', () => {
  const DAY_COUNT = 3650;
  let family: Family;

  beforeAll(async () => {
    family = await system.createFamily({ childNames: ['Mia'] });
    await family.parent.sendCommands(createRange(11).map(() => buildAddChild('Ada')));
    await family.tablet.confirmBox('Mia', Array(3).fill(['Apple', 'Banana', 'Water']).flat());
    await system.waitUntilSynced();
    await system.database.runQuery(
      `insert into boxes
      select copy.*
      from boxes join children using (household_id), generate_series(1, $1) as age,
        jsonb_populate_record(boxes, jsonb_build_object(
          'id', children.id || '_' || date - age, 'child_id', children.id, 'date', date - age
        )) as copy
      where boxes.household_id = $2`,
      [DAY_COUNT, family.parent.householdId],
    );
  });

  test('the export has every box', async () => {
    const { boxes } = await family.parent.callApi('exportHousehold', {}, 60_000);

    expect(boxes).toHaveLength(12 * DAY_COUNT + 1);
  });

  test('a device whose clock was reset to 1970 can sync', async () => {
    const { parent, tablet } = family;
    const today = '1970-01-01';
    const childId = tablet.getChild('Mia').id;
    const commands = [parent.buildEnvelope({ type: 'addAllergy', childId, allergen: KIWI, today })];

    expect(await getResultCode(parent.sendSync({ today, commands }))).toBe('ok');
  });

  test('a device that missed all of them gets a snapshot', async () => {
    const { householdId, sendSync } = family.parent;
    await system.database.runQuery('update households set version = 100000 where id = $1', [
      householdId,
    ]);

    expect(await sendSync({ version: 0 })).toMatchObject({ type: 'snapshot' });
  });
});
