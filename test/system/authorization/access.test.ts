import { createHmac } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { ENDPOINTS, type EndpointName } from '@snackbox/core/api/endpoints';
import type { Command } from '@snackbox/core/commands/command';
import type { RejectionCode } from '@snackbox/core/commands/decision';
import type { FastifyInstance } from 'fastify';
import { describe, expect } from 'vitest';
import { COMMAND_TYPES } from '../../builders/user-actions';
import { getResultCode, type ResultCode } from '../../support/api-results';
import { buildExampleCommands } from '../../support/example-commands';
import type { ExampleFamily } from '../../support/example-family';
import { createExampleRequests } from '../../support/example-requests';
import { createParent, type Parent } from '../../support/parent';
import { recordSocket } from '../../support/socket-recorder';
import type { TestSystem } from '../../support/system';
import { testWithExamples as test } from '../../support/vitest/example-fixture';

interface SignedInResults {
  readonly noHousehold: ResultCode;
  readonly otherHousehold: ResultCode;
}

/** What a signed-in non-member gets for a request that names the family's records. */
const ENDPOINT_RESULTS: Record<EndpointName, SignedInResults | 'public'> = {
  requestSignInCode: 'public',
  verifySignInCode: 'public',
  requestGateCode: { noHousehold: 'ok', otherHousehold: 'ok' },
  verifyGateCode: { noHousehold: 'code-invalid', otherHousehold: 'code-invalid' },
  signOut: { noHousehold: 'ok', otherHousehold: 'ok' },
  deleteAccount: { noHousehold: 'ok', otherHousehold: 'ok' },
  createHousehold: { noHousehold: 'ok', otherHousehold: 'ok' },
  joinHousehold: { noHousehold: 'invite-invalid', otherHousehold: 'ok' },
  getInvite: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  leaveHousehold: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  removeMember: { noHousehold: 'not-a-member', otherHousehold: 'not-found' },
  listDevices: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  revokeSession: { noHousehold: 'not-a-member', otherHousehold: 'not-found' },
  exportHousehold: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  sync: { noHousehold: 'not-a-member', otherHousehold: 'not-a-member' },
  listHistory: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  resendBox: { noHousehold: 'not-a-member', otherHousehold: 'not-found' },
  uploadPhoto: { noHousehold: 'not-a-member', otherHousehold: 'ok' },
  downloadPhoto: { noHousehold: 'not-a-member', otherHousehold: 'not-found' },
};

/** The socket is tested below. The others serve no household's data. */
const OTHER_ROUTES = ['GET /live', 'GET /health', 'GET /openapi.json', 'GET /*'];

/** The outcome of a command that names the family's records, in a non-member's own household. */
const COMMAND_REJECTIONS: Record<Command['type'], RejectionCode | null> = {
  editHousehold: null,
  addChild: null,
  editChild: 'child-not-found',
  extendLayout: null,
  deleteChild: null,
  addSnack: null,
  editSnack: 'snack-not-found',
  markStock: 'snack-not-found',
  deleteSnack: null,
  addRecipient: null,
  editRecipient: 'recipient-not-found',
  deleteRecipient: null,
  sendTestText: 'recipient-not-found',
  editDraft: 'child-not-found',
  confirmBox: 'child-not-found',
  unlockBox: 'box-changed',
  tickSnack: 'box-changed',
  markPacked: 'box-changed',
  addAllergy: 'child-not-found',
  removeAllergy: 'child-not-found',
  answerAllergen: 'snack-not-found',
};

interface UnauthorizedCaller {
  readonly name: string;
  readonly createToken: (system: TestSystem, parent: Parent) => Promise<string>;
  readonly getExpectedResult: (results: SignedInResults) => ResultCode;
}

async function addAndRemoveMember(system: TestSystem, parent: Parent): Promise<Parent> {
  const member = await system.addParent(parent);
  await parent.callApi('removeMember', { params: { id: member.userId } });
  return member;
}

const UNAUTHORIZED_CALLERS: readonly UnauthorizedCaller[] = [
  { name: 'no token', createToken: async () => '', getExpectedResult: () => 'session-expired' },
  {
    name: 'a token signed with another secret',
    createToken: async (_system, { token }) => {
      const content = token.slice(0, token.lastIndexOf('.'));
      return `${content}.${createHmac('sha256', 'guess').update(content).digest('base64url')}`;
    },
    getExpectedResult: () => 'session-expired',
  },
  {
    name: 'an unsigned token',
    createToken: async (_system, { token }) => {
      const [, payload] = token.split('.');
      return `${Buffer.from('{"alg":"none"}').toString('base64url')}.${payload}.`;
    },
    getExpectedResult: () => 'session-expired',
  },
  {
    name: 'an expired token',
    createToken: async (system, parent) => {
      const { token } = await system.addSession(parent, 'Idle');
      await system.database.runQuery(
        `update sessions set last_seen_at = 0 where device_name = 'Idle'`,
      );
      return token;
    },
    getExpectedResult: () => 'session-expired',
  },
  {
    name: 'a revoked token',
    createToken: async (system, parent) => {
      const { token, callApi } = await system.addSession(parent);
      await callApi('signOut', {});
      return token;
    },
    getExpectedResult: () => 'session-revoked',
  },
  {
    name: "a removed member's old token",
    createToken: async (system, parent) => (await addAndRemoveMember(system, parent)).token,
    getExpectedResult: () => 'session-revoked',
  },
  {
    name: "a removed member's new token",
    createToken: async (system, parent) => {
      const { email } = await addAndRemoveMember(system, parent);
      return (await system.signIn(email)).token;
    },
    getExpectedResult: (results) => results.noHousehold,
  },
  {
    name: "another household's token",
    createToken: async (system) => (await system.seedFamily({ recipients: [] })).token,
    getExpectedResult: (results) => results.otherHousehold,
  },
];

const ENDPOINT_NAMES = Object.keys(ENDPOINT_RESULTS) as EndpointName[];

/** Restarts the server with the browser app, and returns each route that Fastify registers. */
async function listRegisteredRoutes({ server }: TestSystem): Promise<Set<string>> {
  const routes = new Set<string>();
  function observeRoutes(message: unknown): void {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // A HEAD route runs the handler of its GET route.
      for (const name of [method].flat()) routes.add(`${name === 'HEAD' ? 'GET' : name} ${url}`);
    });
  }
  subscribe('fastify.initialization', observeRoutes);
  await server.restart({ webDirectory: import.meta.dirname });
  unsubscribe('fastify.initialization', observeRoutes);
  return routes;
}

async function readFamilyData({ parent: { callApi } }: ExampleFamily): Promise<object> {
  const exported = await callApi('exportHousehold', {});
  return { ...exported, exportedAt: undefined, invite: await callApi('getInvite', {}) };
}

/** Matches any response that reveals something of `family`. */
async function createSecretsPattern({ parent, tablet, recipient }: ExampleFamily): Promise<RegExp> {
  const { inviteCode } = await parent.callApi('getInvite', {});
  const recordIds = [tablet.getChild('Mia').id, tablet.getSnack('Apple').id, recipient.id];
  return new RegExp([inviteCode, parent.householdId, parent.userId, ...recordIds].join('|'));
}

test("the table lists each of the server's routes", async ({ system }) => {
  const endpointRoutes = ENDPOINT_NAMES.map(
    (name) => `${ENDPOINTS[name].method} ${ENDPOINTS[name].path}`,
  );

  expect(await listRegisteredRoutes(system)).toEqual(new Set([...endpointRoutes, ...OTHER_ROUTES]));
});

test('the table lists each command type', () => {
  expect(new Set(Object.keys(COMMAND_REJECTIONS))).toEqual(new Set(COMMAND_TYPES));
});

test('each example request succeeds for a member', async ({ system, family, saveDatabase }) => {
  const requests = await createExampleRequests(system, family);
  const resetDatabase = await saveDatabase();

  for (const name of ENDPOINT_NAMES) {
    expect(await getResultCode(family.parent.callApi(name, requests[name])), name).toBe('ok');
    await resetDatabase();
  }
});

test("each example command changes a member's household", async ({ family, saveDatabase }) => {
  const { version } = await family.parent.sendSync();
  const resetDatabase = await saveDatabase();

  for (const command of buildExampleCommands(family)) {
    const update = await family.parent.sendCommands([command]);
    expect(update.outcomes, command.type).toMatchObject([{ rejection: null }]);
    expect(update.version, command.type).toBeGreaterThan(version);
    await resetDatabase();
  }
});

describe.for(UNAUTHORIZED_CALLERS)('S9: with $name', ({ createToken, getExpectedResult }) => {
  async function createUnauthorizedCaller(
    system: TestSystem,
    { parent }: ExampleFamily,
  ): Promise<Parent> {
    const token = await createToken(system, parent);
    return createParent({ ...parent, token }, parent.householdId, system.server.url, system.clock);
  }

  test("no endpoint reads or changes the family's data", async ({
    system,
    family,
    saveDatabase,
  }) => {
    const requests = await createExampleRequests(system, family);
    requests.sync.body.commands = buildExampleCommands(family).map(family.parent.buildEnvelope);
    const caller = await createUnauthorizedCaller(system, family);
    const secretsPattern = await createSecretsPattern(family);
    const dataBefore = await readFamilyData(family);
    const resetDatabase = await saveDatabase();

    for (const name of ENDPOINT_NAMES) {
      const results = ENDPOINT_RESULTS[name];
      if (results === 'public') continue;
      const response = caller.callApi(name, requests[name]);

      expect(await getResultCode(response), name).toBe(getExpectedResult(results));
      expect(await response.then(JSON.stringify, () => ''), name).not.toMatch(secretsPattern);
      expect(await readFamilyData(family), name).toEqual(dataBefore);
      await resetDatabase();
    }
  });

  test('the socket closes without a message', async ({ system, family }) => {
    const socket = await recordSocket(await createUnauthorizedCaller(system, family));

    expect(socket.isClosed()).toBe(true);
    expect(socket.messages).toEqual([]);
  });
});

test("S9: no command in another household reaches the family's records", async ({
  system,
  family,
}) => {
  const caller = await system.seedFamily({ recipients: [] });
  const commands = buildExampleCommands(family);
  const dataBefore = await readFamilyData(family);

  const { outcomes } = await caller.sendCommands(commands);

  const rejections = commands.map(({ type }, index) => [type, outcomes[index]?.rejection]);
  expect(Object.fromEntries(rejections)).toEqual(COMMAND_REJECTIONS);
  expect(await readFamilyData(family)).toEqual(dataBefore);
});

test("S9: ids that another household used first do not affect the family's commands", async ({
  system,
  family,
}) => {
  const caller = await system.seedFamily();
  const commands = buildExampleCommands(family).map(family.parent.buildEnvelope);
  await caller.sendSync({ commands });

  const { outcomes, changes } = await family.parent.sendSync({ commands });

  expect(outcomes.filter(({ rejection }) => rejection)).toEqual([]);
  expect(changes.children).toHaveLength(3);
});
