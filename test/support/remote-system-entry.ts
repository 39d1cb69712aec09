// The entry point of the process that `startRemoteSystem` forks.
import { ACCEPTED_RESPONSE } from '@snackbox/dev/fakes/sms-gateway';
import { START_TIME } from './clock';
import { startSystem } from './system';
import type { SystemState } from './remote-system';

function publishState(changes: Partial<SystemState>): void {
  process.send?.(changes);
}

const { server, smtpServer, gateway, close } = await startSystem({ startTime: START_TIME });

smtpServer.events.on('mail', ({ to }) =>
  publishState({ latestCode: smtpServer.getLatestCode(to) }),
);
gateway.setResponder(() => {
  publishState({ texts: gateway.texts.map(({ recipient, content }) => ({ recipient, content })) });
  return ACCEPTED_RESPONSE;
});
process.once('disconnect', close);
publishState({ serverUrl: server.url });
