import { createHmac } from 'node:crypto';

/** Keyed, because a plain hash of a six-digit code or a phone number is reversed by trying all. */
export function computeKeyedHash(secret: string, parts: readonly (string | number)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
}
