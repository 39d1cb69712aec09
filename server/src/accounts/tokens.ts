import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'HS256';
const MAX_CACHED_TOKENS = 10_000;

/** A token only names a session. Whether that session is still valid is in the database. */
export interface Tokens {
  readonly signToken: (sessionId: string) => Promise<string>;
  /** Returns the session id, or undefined if this server did not sign `token`. */
  readonly verifyToken: (token: string) => Promise<string | undefined>;
}

export async function createTokens(secret: string): Promise<Tokens> {
  // Given raw bytes, jose would import the key again for every token.
  const keyAlgorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), keyAlgorithm, false, [
    'sign',
    'verify',
  ]);

  function signToken(sessionId: string): Promise<string> {
    return new SignJWT().setProtectedHeader({ alg: ALGORITHM }).setJti(sessionId).sign(key);
  }

  async function verifySignature(token: string): Promise<string | undefined> {
    try {
      const { payload } = await jwtVerify(token, key, { algorithms: [ALGORITHM] });
      return payload.jti;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  // A token has no expiry, so the result of verifying it never changes.
  const sessionIdsByToken = new LRUCache<string, string>({ max: MAX_CACHED_TOKENS });

  async function verifyToken(token: string): Promise<string | undefined> {
    const sessionId = sessionIdsByToken.get(token) ?? (await verifySignature(token));
    if (sessionId) sessionIdsByToken.set(token, sessionId);
    return sessionId;
  }

  return { signToken, verifyToken };
}
