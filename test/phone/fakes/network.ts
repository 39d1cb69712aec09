import { runInThisContext } from 'node:vm';
import WebSocket from 'ws';

/** Replaces the phone's `fetch` and `WebSocket`, which are native modules, with Node's. */
export function installNodeNetwork(): void {
  // Expo has overwritten `fetch` in jest's sandbox, so it is read from the outer context.
  Object.assign(globalThis, { fetch: runInThisContext('fetch'), WebSocket });
}
