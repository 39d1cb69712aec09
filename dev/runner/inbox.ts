import { readFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { fastify } from 'fastify';
import * as v from 'valibot';
import { LOOPBACK_HOST } from '../fakes/loopback';
import { ACCEPTED_RESPONSE, type FakeSmsGateway, type GatewayResponse } from '../fakes/sms-gateway';
import type { FakeSmtpServer } from '../fakes/smtp-server';

const PAGE_FILE = new URL('inbox.html', import.meta.url);

const FAILURE_RESPONSE: GatewayResponse = {
  status: 503,
  body: JSON.stringify({ message: 'The gateway was switched off on the inbox page' }),
};

const GatewayState = v.object({ isGatewayFailing: v.boolean() });

export interface InboxMessage {
  readonly kind: 'Mail' | 'Text' | 'Failed text';
  readonly to: string;
  readonly subject?: string;
  readonly text: string;
}

interface InboxOptions {
  readonly port: number;
  readonly smtpServer: FakeSmtpServer;
  readonly gateway: FakeSmsGateway;
  readonly onMessage: (message: InboxMessage) => void;
}

interface Inbox {
  readonly url: string;
  readonly close: () => Promise<void>;
}

/** Serves a page that shows what the fakes receive from now on. */
export async function startInbox({
  port,
  smtpServer,
  gateway,
  onMessage,
}: InboxOptions): Promise<Inbox> {
  const messages: (InboxMessage & { receivedAt: number })[] = [];
  const eventStreams = new Set<PassThrough>();
  let isGatewayFailing = false;

  function publishState(): void {
    const event = `data: ${JSON.stringify({ messages, isGatewayFailing })}\n\n`;
    for (const stream of eventStreams) stream.write(event);
  }

  function addMessage(message: InboxMessage): void {
    messages.unshift({ ...message, receivedAt: Date.now() });
    publishState();
    onMessage(message);
  }

  smtpServer.events.on('mail', (mail) => addMessage({ kind: 'Mail', ...mail }));
  gateway.setResponder(({ recipient, content }) => {
    addMessage({ kind: isGatewayFailing ? 'Failed text' : 'Text', to: recipient, text: content });
    return isGatewayFailing ? FAILURE_RESPONSE : ACCEPTED_RESPONSE;
  });

  const app = fastify({ forceCloseConnections: true });
  app.get('/', (_request, reply) => {
    reply.type('text/html');
    return readFile(PAGE_FILE);
  });
  app.get('/events', (_request, reply) => {
    const stream = new PassThrough();
    eventStreams.add(stream);
    stream.on('close', () => eventStreams.delete(stream));
    publishState();
    return reply.type('text/event-stream').send(stream);
  });
  app.put('/gateway', (request, reply) => {
    isGatewayFailing = v.parse(GatewayState, request.body).isGatewayFailing;
    publishState();
    return reply.code(204).send();
  });

  return { url: await app.listen({ host: LOOPBACK_HOST, port }), close: () => app.close() };
}
