import type { KeyValueStore, StoreWrites } from '@snackbox/core/sync/key-value-store';

export class MemoryStore implements KeyValueStore {
  readonly entries = new Map<string, string>();
  /** The number of upcoming writes that reject. */
  failingWriteCount = 0;
  private writeBarrier = Promise.resolve();

  /** Blocks writes until the returned function is called. */
  pauseWrites(): () => void {
    let resumeWrites: () => void;
    this.writeBarrier = new Promise((resolve) => {
      resumeWrites = resolve;
    });
    return () => resumeWrites();
  }

  async readEntries(keyPrefix: string): Promise<Map<string, string>> {
    return new Map([...this.entries].filter(([key]) => key.startsWith(keyPrefix)));
  }

  async writeEntries(writes: StoreWrites): Promise<void> {
    await this.writeBarrier;
    if (this.failingWriteCount > 0) {
      this.failingWriteCount -= 1;
      throw new Error('Simulated write failure');
    }
    for (const [key, value] of writes) {
      if (value === null) this.entries.delete(key);
      else this.entries.set(key, value);
    }
  }

  async deleteAllEntries(): Promise<void> {
    this.entries.clear();
  }
}
