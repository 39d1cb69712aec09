import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Listens on a free port, and returns the address as `host:port`. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return `${LOOPBACK_HOST}:${port}`;
}
