import { beforeEach, expect, test, vi } from 'vitest';
import { createHttpTransport, type CloseSocket } from './transport';

const HEARTBEAT_EVENT = new MessageEvent('message', { data: '{"type":"heartbeat","version":4}' });

const handlers = { onMessage: vi.fn(), onFailure: vi.fn() };
let socket: WebSocket;
let closeSocket: CloseSocket;

function createWebSocket(url: string): WebSocket {
  socket = { url, send: vi.fn(), close: vi.fn() } as Partial<WebSocket> as WebSocket;
  return socket;
}

beforeEach(() => {
  vi.resetAllMocks();
  const transport = createHttpTransport({
    serverUrl: 'https://api.test',
    token: 'secret',
    householdId: 'weber',
    callApi: vi.fn(),
    createWebSocket,
  });
  closeSocket = transport.openSocket(handlers);
});

test('the token is sent in the handshake and not in the URL', () => {
  socket.onopen?.(new Event('open'));
  expect(socket.url).toBe('wss://api.test/live');
  expect(socket.send).toHaveBeenCalledWith('{"protocol":1,"token":"secret","householdId":"weber"}');
});

test('a valid message is parsed', () => {
  socket.onmessage?.(HEARTBEAT_EVENT);
  expect(handlers.onMessage).toHaveBeenCalledWith({ type: 'heartbeat', version: 4 });
});

test('an invalid message is a failure', () => {
  socket.onmessage?.(new MessageEvent('message', { data: '<html>' }));
  expect(handlers.onFailure).toHaveBeenCalledOnce();
});

test('no handler is called after closing', () => {
  closeSocket();
  socket.onmessage?.(HEARTBEAT_EVENT);
  socket.onerror?.(new Event('error'));
  expect(handlers.onMessage).not.toHaveBeenCalled();
  expect(handlers.onFailure).not.toHaveBeenCalled();
});
