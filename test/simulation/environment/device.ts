import type { Command } from '@snackbox/core/commands/command';
import { getLocalDate } from '@snackbox/core/rules/box-date';
import type { Runtime } from '@snackbox/core/runtime';
import { openSyncClient, type SyncClient } from '@snackbox/core/sync/client';
import type { SyncState } from '@snackbox/core/sync/local-state';
import { sendSavedQueue } from '@snackbox/core/sync/saved-queue';
import { MemoryStore } from '../../fakes/memory-store';
import type { DayContext } from '../day-context';
import type { DeviceObservation } from '../trace';
import type { Backend } from './backend';
import { createDeviceClock, type DeviceClock } from './device-clock';
import { attachDisk } from './disk';
import { createNetwork, type Network } from './network';

interface AppProcess {
  readonly client: SyncClient;
  readonly kill: () => void;
}

/** The app's real sync client on a simulated disk, network and clock. */
export interface Device {
  readonly clock: DeviceClock;
  readonly network: Network;
  readonly getObservation: () => DeviceObservation;
  readonly restartApp: () => Promise<void>;
  // The following settle only as virtual time advances, and never if the app restarts first.
  readonly submitCommand: (command: Command) => Promise<void>;
  readonly dismissRejections: () => Promise<void>;
  readonly returnToForeground: () => Promise<void>;
  readonly runBackgroundSync: () => Promise<void>;
}

export async function startDevice(
  context: DayContext,
  backend: Backend,
  deviceName: string,
): Promise<Device> {
  const { random, scheduler, trace } = context;
  const { householdId } = backend;
  const diskContents = new MemoryStore();
  const clock = createDeviceClock(context);
  const network = createNetwork(context, backend);
  const runtime: Runtime = {
    getTime: clock.getTime,
    startTimer: scheduler.startTimer,
    createId: random.createId,
    getRandomFraction: random.getFraction,
  };
  let app = await launchApp();

  function createObservation(state: SyncState): DeviceObservation {
    const today = getLocalDate(clock.getTime());
    return { deviceName, time: scheduler.getTime(), today, isClockSteady: clock.isSteady(), state };
  }

  function getObservation(): DeviceObservation {
    return createObservation(app.client.store.getState());
  }

  async function launchApp(): Promise<AppProcess> {
    const disk = attachDisk(context, diskContents, restartApp);
    const client = await openSyncClient({
      householdId,
      keyValueStore: disk,
      transport: network,
      runtime,
    });
    const unsubscribe = client.store.subscribe((state, previousState) => {
      if (state.view !== previousState.view) trace.observations.push(createObservation(state));
    });
    trace.observations.push(createObservation(client.store.getState()));
    client.start();

    function kill(): void {
      unsubscribe();
      disk.detach();
      void client.close();
    }
    return { client, kill };
  }

  async function restartApp(): Promise<void> {
    app.kill();
    app = await launchApp();
  }

  async function submitCommand(command: Command): Promise<void> {
    const observation = getObservation();
    const pendingResult = app.client.submitCommand(command);
    const envelope = app.client.store.getState().queue[observation.state.queue.length];
    // The device itself rejected the command.
    if (!envelope) return;

    trace.submissions.push({ ...observation, commandId: envelope.id, command });
    const { ok: isSaved } = await pendingResult;
    trace.saveResults.set(envelope.id, { isSaved, time: scheduler.getTime() });
  }

  function dismissRejections(): Promise<void> {
    const { rejections } = app.client.store.getState();
    trace.dismissedRejections.push(...rejections);
    return app.client.dismissRejections(rejections);
  }

  return {
    clock,
    network,
    getObservation,
    restartApp,
    submitCommand,
    dismissRejections,
    returnToForeground: () => app.client.requestSnapshot(),
    runBackgroundSync: () =>
      sendSavedQueue({
        householdId,
        readEntries: (keyPrefix) => diskContents.readEntries(keyPrefix),
        sendRequest: network.sendRequest,
        getTime: clock.getTime,
      }),
  };
}
