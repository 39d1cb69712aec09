// A child process of main.ts. Simulates the seeds in its arguments, and sends each day's result.
import { waitForShutdownSignal } from '@snackbox/server/scheduling/shutdown-signal';
import { simulateDay } from './day';
import { startSimulationServer } from './environment/server';

// Ctrl-C ends the run after the current day, so that the database is still dropped.
const interruption = new AbortController();
void waitForShutdownSignal().then(() => interruption.abort());

const server = await startSimulationServer();
try {
  for (const seed of process.argv.slice(2).map(Number)) {
    if (interruption.signal.aborted) break;
    const result = await simulateDay(server, seed);
    process.send?.(result);
  }
} finally {
  await server.close();
}
