import path from 'node:path';
import fastifyHelmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** The name of each file in these directories contains a hash of its content. */
const IMMUTABLE_DIRECTORIES = ['_expo/static/', 'assets/'];

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web inserts its styles at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  // 'self' includes the WebSocket. A picked photo is read by fetching its data: or blob: URL.
  connectSrc: ["'self'", 'data:', 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

/** A Fastify plugin, whose scope keeps these headers off the API's responses. */
export async function serveWebApp(
  app: FastifyInstance,
  { webDirectory }: { webDirectory: string },
): Promise<void> {
  function getCacheControl(filePath: string): string {
    const isImmutable = IMMUTABLE_DIRECTORIES.some((directory) =>
      filePath.startsWith(path.join(webDirectory, directory)),
    );
    return isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache';
  }

  await app.register(fastifyHelmet, {
    // The default policy upgrades requests to HTTPS, which breaks a plain-HTTP LAN address.
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    setHeaders: (reply, filePath) => {
      reply.header('cache-control', getCacheControl(filePath));
    },
  });
}
