import fastifyWebsocket, { type WebSocket } from '@fastify/websocket';
import { parseJson } from '@snackbox/core/json';
import { LIVE_SOCKET_PATH, SocketHandshake } from '@snackbox/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../services';
import { startSocketHub } from './socket-hub';

const HANDSHAKE_TIMEOUT_MS = 10_000;
const MAX_HANDSHAKE_BYTES = 2048;

/** A refused socket is closed without a reason. The device learns it from its next request. */
export async function registerSocketRoute(app: FastifyInstance, services: Services): Promise<void> {
  const { tokens, clock, logger } = services;
  const hub = startSocketHub(services);

  async function handleHandshake(socket: WebSocket, message: string): Promise<void> {
    const handshake = parseJson(SocketHandshake, message);
    const sessionId = handshake && (await tokens.verifyToken(handshake.token));
    if (sessionId) await hub.subscribeSocket(socket, sessionId, handshake.householdId);
    else socket.close();
  }

  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_HANDSHAKE_BYTES },
    // The default waits for each device's closing handshake, which a sleeping phone never sends.
    preClose: async () => {
      app.websocketServer.close();
      for (const socket of app.websocketServer.clients) socket.terminate();
      await hub.stop();
    },
  });

  app.get(LIVE_SOCKET_PATH, { websocket: true }, (socket) => {
    const cancelTimeout = clock.startTimer(HANDSHAKE_TIMEOUT_MS, () => socket.terminate());
    socket.once('close', cancelTimeout);
    socket.once('message', (data: Buffer) => {
      cancelTimeout();
      handleHandshake(socket, data.toString()).catch((error: unknown) => {
        logger.error({ error }, 'Socket handshake failed');
        socket.terminate();
      });
    });
  });
}
