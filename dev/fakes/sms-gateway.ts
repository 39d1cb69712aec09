import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { text as readText } from 'node:stream/consumers';
import type { OutgoingText } from '@snackbox/server/texts/sender';
import * as v from 'valibot';
import { listenOnLoopback } from './loopback';

const TextFields = v.object({ recipient: v.string(), content: v.string() });

interface ReceivedText extends OutgoingText {
  readonly headers: IncomingHttpHeaders;
  readonly body: string;
}

export type GatewayResponse = { readonly status: number; readonly body?: string } | 'disconnect';
type Responder = (text: ReceivedText) => GatewayResponse | Promise<GatewayResponse>;

export const ACCEPTED_RESPONSE: GatewayResponse = { status: 201, body: '{"messageId":1}' };

/** An HTTP server on loopback that takes the requests of the http, brevo and twilio gateways. */
export interface FakeSmsGateway {
  readonly url: string;
  /** Every request so far, oldest first, whatever its response was. */
  readonly texts: readonly ReceivedText[];
  /** Returns the content of each of `texts` for the E.164 number `phone`. */
  readonly listTextsTo: (phone: string) => string[];
  /** Decides the responses from now on. Initially every text is accepted. */
  readonly setResponder: (responder: Responder) => void;
  readonly close: () => Promise<void>;
}

function parseText(body: string, contentType: string | undefined): OutgoingText {
  if (contentType === 'application/json') return v.parse(TextFields, JSON.parse(body));
  const form = new URLSearchParams(body);
  return v.parse(TextFields, { recipient: form.get('To'), content: form.get('Body') });
}

export async function startFakeSmsGateway(): Promise<FakeSmsGateway> {
  const texts: ReceivedText[] = [];
  let getResponse: Responder = () => ACCEPTED_RESPONSE;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { headers } = request;
    const body = await readText(request);
    const text = { ...parseText(body, headers['content-type']), headers, body };
    texts.push(text);

    const result = await getResponse(text);
    if (result === 'disconnect') response.destroy();
    else response.writeHead(result.status, { 'content-type': 'application/json' }).end(result.body);
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.writeHead(400).end());
  });

  async function close(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  return {
    url: `http://${await listenOnLoopback(server)}`,
    texts,
    listTextsTo: (phone) =>
      texts.filter((text) => text.recipient === phone).map((text) => text.content),
    setResponder: (responder): void => {
      getResponse = responder;
    },
    close,
  };
}
