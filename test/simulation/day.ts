import { HOUR_MS, MINUTE_MS } from '@snackbox/server/scheduling/clock';
import type { DayContext, Defect } from './day-context';
import { openBackend, type Backend } from './environment/backend';
import { startDevice, type Device } from './environment/device';
import { START_TIME, type SimulationServer } from './environment/server';
import { createFaultInjector } from './faults';
import { listViolations, type Violation } from './invariants/invariants';
import { createRandom } from './random';
import { formatReplayHint } from './report';
import { createScheduler } from './scheduler';
import { collectStatistics, type Statistics } from './statistics';
import { createTrace, type CompletedTrace } from './trace';
import { startRandomAction, submitGeneratedCommand } from './workload/actions';
import { COMMAND_GENERATORS } from './workload/command-generators';

const DEVICE_NAMES = ['tablet', 'first phone', 'second phone'];

/** Morning, noon and evening. In between, the apps are suspended with whatever is in flight. */
const PERIOD_COUNT = 3;
const SUSPENSION_MS = 5 * HOUR_MS;
const ACTIONS_PER_PERIOD = 20;
const MAX_ACTION_INTERVAL_MS = 1200;
const MAX_OUTAGE_MS = 20_000;

const FAULT_FREE_SYNC_MS = 2000;

/** Covers an outage, a heartbeat timeout, a request timeout and a retry delay in sequence. */
const RECOVERY_MS = 2 * MINUTE_MS;

export interface DayResult {
  readonly seed: number;
  readonly violations: readonly Violation[];
  readonly statistics: Statistics;
}

async function setUpHousehold(context: DayContext, backend: Backend): Promise<Device[]> {
  const { random, scheduler } = context;
  const devices: Device[] = [];
  for (const name of DEVICE_NAMES) devices.push(await startDevice(context, backend, name));
  await scheduler.advanceTime(FAULT_FREE_SYNC_MS);

  const device = random.pickItem(devices);
  const { addChild, addSnack, addRecipient } = COMMAND_GENERATORS;
  const generators = [addChild, addChild, addSnack, addSnack, addSnack, addRecipient, addRecipient];
  for (const generator of generators) void submitGeneratedCommand(generator, device, random);
  await scheduler.advanceTime(FAULT_FREE_SYNC_MS);
  return devices;
}

async function runPeriod(
  { random, scheduler, faults }: DayContext,
  devices: readonly Device[],
): Promise<void> {
  for (let index = 0; index < ACTIONS_PER_PERIOD; index += 1) {
    const device = random.pickItem(devices);
    if (faults.drawFault('clock-changed')) device.clock.changeTime();
    if (faults.drawFault('restart-before-action')) await device.restartApp();
    if (faults.drawFault('network-outage')) {
      device.network.startOutage(random.getInteger(0, MAX_OUTAGE_MS));
    }
    startRandomAction(device, random);
    await scheduler.advanceTime(random.getInteger(0, MAX_ACTION_INTERVAL_MS));
  }
}

async function recordDay(context: DayContext, backend: Backend): Promise<CompletedTrace> {
  const { scheduler, faults, trace } = context;
  const devices = await setUpHousehold(context, backend);

  faults.setEnabled(true);
  for (let index = 0; index < PERIOD_COUNT; index += 1) {
    if (index > 0) scheduler.skipTime(SUSPENSION_MS);
    await runPeriod(context, devices);
  }

  // Nothing prompts the devices: they must recover by their own timers.
  faults.setEnabled(false);
  await scheduler.advanceTime(RECOVERY_MS);
  const finalObservations = devices.map((device) => device.getObservation());
  return { ...trace, finalObservations, finalState: await backend.fetchState() };
}

/** Simulates one household's day. The same `seed` gives the same events. */
export async function simulateDay(
  server: SimulationServer,
  seed: number,
  defect: Defect = {},
): Promise<DayResult> {
  const random = createRandom(seed);
  const faults = createFaultInjector(random);
  const scheduler = createScheduler(START_TIME);
  const context = { random, scheduler, faults, defect, trace: createTrace() };
  const backend = await openBackend(context, server);
  try {
    const trace = await recordDay(context, backend);
    const statistics = collectStatistics(trace, faults.injectedFaults);
    return { seed, violations: listViolations(trace), statistics };
  } catch (cause) {
    throw new Error(formatReplayHint(seed), { cause });
  } finally {
    backend.close();
  }
}
