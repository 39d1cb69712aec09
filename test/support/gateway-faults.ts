import { ACCEPTED_RESPONSE, type FakeSmsGateway } from '@snackbox/dev/fakes/sms-gateway';

export function acceptTexts(gateway: FakeSmsGateway): void {
  gateway.setResponder(() => ACCEPTED_RESPONSE);
}

/** Rejects the texts to `recipients` with a message that quotes the number, as gateways do. */
export function rejectTextsTo(gateway: FakeSmsGateway, ...recipients: { phone: string }[]): void {
  gateway.setResponder((text) => {
    if (!recipients.some(({ phone }) => phone === text.recipient)) return ACCEPTED_RESPONSE;
    return { status: 400, body: JSON.stringify({ message: `No route to ${text.recipient}` }) };
  });
}

/** Holds the responses for `recipient` until the returned function is called. */
export function pauseTextsTo(gateway: FakeSmsGateway, recipient: { phone: string }): () => void {
  let resumeTexts: () => void;
  const barrier = new Promise<void>((resolve) => {
    resumeTexts = resolve;
  });
  gateway.setResponder(async (text) => {
    if (text.recipient === recipient.phone) await barrier;
    return ACCEPTED_RESPONSE;
  });
  return () => resumeTexts();
}
