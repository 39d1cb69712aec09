import * as v from 'valibot';
import { ResendRequest } from '../commands/resend';
import { MAX_RECIPIENTS } from '../limits';
import { Box, BoxKeyFromId } from '../records/box';
import { CalendarDate } from '../records/calendar-date';
import { HouseholdFields } from '../records/household';
import { DEFAULT_LANGUAGE, Language } from '../records/language';
import { createNameSchema } from '../records/name';
import { Count, Id, Timestamp } from '../records/primitives';
import { PhotoHash } from '../records/snack';
import { SyncRequest, SyncUpdate } from '../sync/protocol';
import { EmailAddress, InviteCode, OneTimeCode } from './credentials';

export interface Endpoint {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly path: string;
  /** `user` needs a session token; `member` also needs a household. */
  readonly access: 'public' | 'user' | 'member';
  readonly params?: v.GenericSchema;
  readonly query?: v.GenericSchema;
  readonly body?: v.GenericSchema;
  readonly response: v.GenericSchema;
}

export const MAX_DEVICE_NAME_LENGTH = 60;

// Not an empty body, which a captive portal or proxy could also answer with.
const Acknowledgement = v.object({ ok: v.literal(true) });

const MailLanguage = v.optional(Language, DEFAULT_LANGUAGE);
const Membership = v.object({
  householdId: Id,
  /** False if the caller was a member already, possibly since a request from another device. */
  isNewMember: v.boolean(),
});
const IdParams = v.object({ id: Id });
const PhotoParams = v.object({ hash: PhotoHash });

/** Base64 because the app stores and displays photos as data URIs. */
const PhotoBody = v.object({ jpegBase64: v.string() });

const Departure = v.object({
  /** Recipients to delete with the member, such as their own number. */
  recipientIds: v.optional(v.pipe(v.array(Id), v.maxLength(MAX_RECIPIENTS)), []),
  /** Whether the caller was warned that, as the last member, they delete the household. */
  allowHouseholdDeletion: v.optional(v.boolean(), false),
});

export const Session = v.object({
  token: v.string(),
  userId: Id,
  email: v.string(),
  householdId: v.nullable(Id),
});
export type Session = v.InferOutput<typeof Session>;

export const SignedInDevice = v.object({
  sessionId: Id,
  userId: Id,
  deviceName: v.nullable(v.string()),
  lastSeenAt: Timestamp,
  isCurrent: v.boolean(),
});
export type SignedInDevice = v.InferOutput<typeof SignedInDevice>;

/** The HTTP API. The server's routes, its OpenAPI document and the app's client derive from this. */
export const ENDPOINTS = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/otp',
    access: 'public',
    body: v.object({ email: EmailAddress, language: MailLanguage }),
    response: Acknowledgement,
  },
  verifySignInCode: {
    method: 'POST',
    path: '/auth/verify',
    access: 'public',
    body: v.object({
      email: EmailAddress,
      code: OneTimeCode,
      deviceName: v.optional(createNameSchema(MAX_DEVICE_NAME_LENGTH)),
    }),
    response: Session,
  },
  requestGateCode: {
    method: 'POST',
    path: '/auth/gate/otp',
    access: 'user',
    body: v.object({ language: MailLanguage }),
    response: Acknowledgement,
  },
  verifyGateCode: {
    method: 'POST',
    path: '/auth/gate/verify',
    access: 'user',
    body: v.object({ code: OneTimeCode }),
    response: Acknowledgement,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    response: Acknowledgement,
  },
  deleteAccount: {
    method: 'POST',
    path: '/account/delete',
    access: 'user',
    body: Departure,
    response: Acknowledgement,
  },
  createHousehold: {
    method: 'POST',
    path: '/households',
    access: 'user',
    body: HouseholdFields,
    response: Membership,
  },
  joinHousehold: {
    method: 'POST',
    path: '/households/join',
    access: 'user',
    body: v.object({ inviteCode: InviteCode }),
    response: Membership,
  },
  getInvite: {
    // POST because an expired code is replaced.
    method: 'POST',
    path: '/household/invite',
    access: 'member',
    response: v.object({ inviteCode: v.string(), expiresAt: Timestamp }),
  },
  leaveHousehold: {
    method: 'POST',
    path: '/household/leave',
    access: 'member',
    body: Departure,
    response: Acknowledgement,
  },
  removeMember: {
    method: 'DELETE',
    path: '/household/members/:id',
    access: 'member',
    params: IdParams,
    response: Acknowledgement,
  },
  listDevices: {
    method: 'GET',
    path: '/household/sessions',
    access: 'member',
    response: v.object({ devices: v.array(SignedInDevice) }),
  },
  revokeSession: {
    method: 'DELETE',
    path: '/household/sessions/:id',
    access: 'member',
    params: IdParams,
    response: Acknowledgement,
  },
  exportHousehold: {
    method: 'GET',
    path: '/household/export',
    access: 'member',
    response: v.looseObject({ formatVersion: Count }),
  },
  sync: {
    method: 'POST',
    path: '/sync',
    access: 'member',
    body: SyncRequest,
    response: SyncUpdate,
  },
  listHistory: {
    method: 'GET',
    path: '/boxes',
    access: 'member',
    query: v.object({ before: CalendarDate }),
    // Whole days, latest first. `nextBefore` is null on the last page.
    response: v.object({ boxes: v.array(Box), nextBefore: v.nullable(CalendarDate) }),
  },
  resendBox: {
    method: 'POST',
    path: '/boxes/:id/send',
    access: 'member',
    params: v.object({ id: BoxKeyFromId }),
    body: ResendRequest,
    response: v.object({ queuedTextCount: Count }),
  },
  uploadPhoto: {
    method: 'PUT',
    path: '/photos/:hash',
    access: 'member',
    params: PhotoParams,
    body: PhotoBody,
    response: Acknowledgement,
  },
  downloadPhoto: {
    method: 'GET',
    path: '/photos/:hash',
    access: 'member',
    params: PhotoParams,
    response: PhotoBody,
  },
} as const satisfies Record<string, Endpoint>;

export type EndpointName = keyof typeof ENDPOINTS;

type RequestPartName = 'params' | 'query' | 'body';

/** The schemas of the request parts that the endpoint has. */
export type RequestSchemas<Name extends EndpointName> = {
  [Part in keyof (typeof ENDPOINTS)[Name] & RequestPartName]: Extract<
    (typeof ENDPOINTS)[Name][Part],
    v.GenericSchema
  >;
};

export type EndpointRequest<Name extends EndpointName> = {
  [Part in keyof RequestSchemas<Name>]: v.InferInput<RequestSchemas<Name>[Part]>;
};

export type EndpointResponse<Name extends EndpointName> = v.InferOutput<
  (typeof ENDPOINTS)[Name]['response']
>;
