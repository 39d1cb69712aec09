import type { KeyValueStore, StoreWrites } from '@snackbox/core/sync/key-value-store';
import type { DayContext } from '../day-context';

interface Disk extends KeyValueStore {
  /** From now on no write completes or fails, as for a process that was killed. */
  readonly detach: () => void;
}

/** Gives one app process access to `contents`. A write takes time, and may fail or end the process. */
export function attachDisk(
  { scheduler, faults, defect }: DayContext,
  contents: KeyValueStore,
  restartApp: () => Promise<void>,
): Disk {
  let isAttached = true;

  function writeEntries(writes: StoreWrites): Promise<void> {
    return new Promise((resolve, reject) => {
      scheduler.startTimer(faults.drawLatencyMs('write-slow'), async () => {
        if (!isAttached) return;
        if (faults.drawFault('write-failed')) return reject(new Error('Simulated write failure'));
        if (faults.drawFault('restart-before-write')) return restartApp();
        await contents.writeEntries(writes);
        if (faults.drawFault('restart-after-write')) return restartApp();
        resolve();
      });
    });
  }

  return {
    readEntries: (keyPrefix) => contents.readEntries(keyPrefix),
    writeEntries: defect.wrapWriteEntries?.(writeEntries) ?? writeEntries,
    deleteAllEntries: () => contents.deleteAllEntries(),
    detach: () => {
      isAttached = false;
    },
  };
}
