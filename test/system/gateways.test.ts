import {
  ACCEPTED_RESPONSE,
  startFakeSmsGateway,
  type FakeSmsGateway,
} from '@snackbox/dev/fakes/sms-gateway';
import { createGateway, GatewaySettings } from '@snackbox/server/settings/gateway-settings';
import { createGatewaySender } from '@snackbox/server/texts/gateways/gateway';
import { createFailedResult, type Sender } from '@snackbox/server/texts/sender';
import * as v from 'valibot';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTestClock } from '../support/clock';
import { pauseTextsTo } from '../support/gateway-faults';
import { waitUntil } from '../support/wait-until';

const TEXT = { recipient: '+491713920012', content: "Mia's lunchbox: Apple ×2 & Water." };
const JSON_BODY = { sender: 'Lunchbox', ...TEXT, type: 'transactional' };

const CREDENTIALS = {
  SMS_TOKEN: 'http-token',
  BREVO_API_KEY: 'brevo-key',
  TWILIO_ACCOUNT_SID: 'AC123',
  TWILIO_AUTH_TOKEN: 'twilio-token',
};

const clock = createTestClock();
let gateway: FakeSmsGateway;

beforeEach(async () => {
  gateway = await startFakeSmsGateway();
  return gateway.close;
});

function createSender(gatewayName: string, senderName?: string): Sender {
  const settings = v.parse(GatewaySettings, {
    ...CREDENTIALS,
    SMS_GATEWAY: gatewayName,
    SMS_URL: gateway.url,
    SMS_SENDER: senderName,
  });
  return createGatewaySender(createGateway(settings), clock);
}

describe.for(['http', 'brevo', 'twilio'])('the %s gateway', (gatewayName) => {
  test.for([
    { name: 'an acceptance', response: ACCEPTED_RESPONSE, expected: { status: 'accepted' } },
    {
      name: 'an unreadable acceptance',
      response: { status: 200, body: '<html>' },
      expected: { status: 'accepted' },
    },
    {
      name: 'a refusal',
      response: { status: 400, body: '{"message":"Bad\\u0000\\nsender"}' },
      expected: createFailedResult('gateway-rejected', 'Bad sender'),
    },
    {
      name: 'an unreadable server error',
      response: { status: 500, body: '<html>' },
      expected: createFailedResult('gateway-rejected', 'HTTP 500'),
    },
    {
      name: 'a demand for payment',
      response: { status: 402 },
      expected: createFailedResult('no-credit', 'HTTP 402'),
    },
    {
      name: "a proxy's bad gateway error",
      response: { status: 502 },
      expected: createFailedResult('may-have-arrived', 'HTTP 502'),
    },
    {
      name: "a proxy's timeout",
      response: { status: 504 },
      expected: createFailedResult('may-have-arrived', 'HTTP 504'),
    },
    {
      name: 'a cut connection',
      response: 'disconnect' as const,
      expected: createFailedResult('may-have-arrived'),
    },
  ])('reports $name after one request', async ({ response, expected }) => {
    gateway.setResponder(() => response);

    expect(await createSender(gatewayName).sendText(TEXT)).toEqual(expected);
    expect(gateway.texts).toMatchObject([TEXT]);
  });

  test('reports that a text may have arrived after 10 s without a response', async () => {
    pauseTextsTo(gateway, { phone: TEXT.recipient });
    const result = createSender(gatewayName).sendText(TEXT);
    await waitUntil('the gateway has the text', () => gateway.texts.length > 0);

    clock.advanceTime(10_000);

    expect(await result).toEqual(createFailedResult('may-have-arrived'));
  });

  test('reports a refused connection as unreachable', async () => {
    await gateway.close();

    const result = await createSender(gatewayName).sendText(TEXT);

    expect(result).toEqual(createFailedResult('gateway-unreachable'));
  });
});

test('the http gateway posts JSON with its bearer token', async () => {
  await createSender('http').sendText(TEXT);

  expect(gateway.texts).toMatchObject([
    { body: JSON.stringify(JSON_BODY), headers: { authorization: 'Bearer http-token' } },
  ]);
});

test.for([
  { content: 'Äpfel x2', unicodeEnabled: false },
  { content: 'Äpfel ×2', unicodeEnabled: true },
  { content: 'Plátano', unicodeEnabled: true },
])(
  'Brevo gets $content with unicodeEnabled $unicodeEnabled',
  async ({ content, unicodeEnabled }) => {
    await createSender('brevo').sendText({ ...TEXT, content });

    const body = JSON.stringify({ ...JSON_BODY, content, unicodeEnabled });
    expect(gateway.texts).toMatchObject([{ body, headers: { 'api-key': 'brevo-key' } }]);
  },
);

test.for([
  { sender: 'Lunchbox', parameter: 'From' },
  { sender: `MG${'0'.repeat(32)}`, parameter: 'MessagingServiceSid' },
])('Twilio gets a form with the sender in $parameter', async ({ sender, parameter }) => {
  await createSender('twilio', sender).sendText(TEXT);

  const [request] = gateway.texts;
  expect(request?.headers.authorization).toBe(`Basic ${btoa('AC123:twilio-token')}`);
  expect(Object.fromEntries(new URLSearchParams(request?.body))).toEqual({
    To: TEXT.recipient,
    Body: TEXT.content,
    [parameter]: sender,
    ValidityPeriod: '3600',
  });
});

test.for([
  { code: 21610, expected: 'recipient-opted-out' },
  { code: 21408, expected: 'country-not-allowed' },
  { code: 21635, expected: 'number-not-textable' },
] as const)("Twilio's error $code is reported as $expected", async ({ code, expected }) => {
  gateway.setResponder(() => ({ status: 400, body: JSON.stringify({ code, message: 'Refused' }) }));

  expect(await createSender('twilio').sendText(TEXT)).toEqual(
    createFailedResult(expected, 'Refused'),
  );
});

test.for([
  { message: 'No route to +491713920012.', expected: 'No route to ***.' },
  { message: '491713920012 or (0171) 392-0012', expected: '*** or ***' },
  { message: 'Unknown IP address 203.0.113.25', expected: 'Unknown IP address 203.0.113.25' },
])("the gateway's message $message is stored as $expected", async ({ message, expected }) => {
  gateway.setResponder(() => ({ status: 400, body: JSON.stringify({ message }) }));

  expect(await createSender('http').sendText(TEXT)).toEqual(
    createFailedResult('gateway-rejected', expected),
  );
});
