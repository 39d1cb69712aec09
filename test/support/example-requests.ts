import assert from 'node:assert';
import type { EndpointName, EndpointRequest } from '@snackbox/core/api/endpoints';
import { addCalendarDays } from '@snackbox/core/rules/box-date';
import { PROTOCOL_VERSION } from '@snackbox/core/sync/protocol';
import type { ExampleFamily } from './example-family';
import type { TestSystem } from './system';

/** Returns a request for each endpoint that succeeds if the family's first parent makes it. */
export async function createExampleRequests(
  { smtpServer }: TestSystem,
  { parent, secondParent, tablet, recipient, photo }: ExampleFamily,
): Promise<{ [Name in EndpointName]: EndpointRequest<Name> }> {
  const { email, householdId, callApi } = parent;
  await callApi('requestSignInCode', { body: { email } });
  const signInCode = smtpServer.getLatestCode(email);
  await callApi('requestGateCode', { body: {} });
  const gateCode = smtpServer.getLatestCode(email);
  const [device] = (await callApi('listDevices', {})).devices;
  const box = tablet.getConfirmedBox('Mia');
  assert(device);
  const departure = { recipientIds: [recipient.id], allowHouseholdDeletion: true };

  return {
    requestSignInCode: { body: { email, language: 'fr' } },
    verifySignInCode: { body: { email, code: signInCode, deviceName: 'Tablet' } },
    requestGateCode: { body: { language: 'fr' } },
    verifyGateCode: { body: { code: gateCode } },
    signOut: {},
    deleteAccount: { body: departure },
    createHousehold: { body: { name: 'Nest', language: 'fr' } },
    joinHousehold: { body: { inviteCode: 'AAAAAA' } },
    getInvite: {},
    leaveHousehold: { body: departure },
    removeMember: { params: { id: secondParent.userId } },
    listDevices: {},
    revokeSession: { params: { id: device.sessionId } },
    exportHousehold: {},
    sync: {
      body: {
        protocol: PROTOCOL_VERSION,
        householdId,
        version: null,
        today: box.date,
        commands: [parent.buildEnvelope({ type: 'deleteChild', childId: box.childId })],
      },
    },
    listHistory: { query: { before: addCalendarDays(box.date, 1) } },
    resendBox: {
      params: { id: box.id },
      body: {
        confirmationId: box.confirmation.id,
        recipients: [{ recipientId: recipient.id, attemptCount: 1 }],
      },
    },
    uploadPhoto: { params: { hash: photo.hash }, body: { jpegBase64: photo.jpegBase64 } },
    downloadPhoto: { params: { hash: photo.hash } },
  };
}
