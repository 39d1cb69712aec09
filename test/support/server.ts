import { LOOPBACK_HOST } from '@snackbox/dev/fakes/loopback';
import { createLocalServer, type LocalServerOptions } from '@snackbox/dev/runner/local-server';
import type { ServerConfig } from '@snackbox/server/config';
import type { Server } from '@snackbox/server/server';

/** The real server, in this process, on a free loopback port. */
export interface TestServer {
  readonly url: string;
  /** Shuts down gracefully. Does nothing if the server is not running. */
  readonly close: () => Promise<void>;
  /** Starts again on the same port, with `configChanges` applied to the initial config. */
  readonly restart: (configChanges?: Partial<ServerConfig>) => Promise<void>;
}

export async function startTestServer(options: LocalServerOptions): Promise<TestServer> {
  let server: Server | undefined = await createLocalServer(options);
  const url = await server.listen({ host: LOOPBACK_HOST, port: 0 });

  async function close(): Promise<void> {
    const runningServer = server;
    server = undefined;
    await runningServer?.close();
  }

  async function restart(configChanges?: Partial<ServerConfig>): Promise<void> {
    await close();
    server = await createLocalServer({
      ...options,
      config: { ...options.config, ...configChanges },
    });
    await server.listen({ host: LOOPBACK_HOST, port: Number(new URL(url).port) });
  }

  return { url, close, restart };
}
