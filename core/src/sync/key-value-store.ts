/** Values by key. In a write, null deletes the key. */
export type StoreWrites = ReadonlyMap<string, string | null>;

/** A device's durable storage: SQLite on a phone, IndexedDB in a browser. */
export interface KeyValueStore {
  /** Returns every entry whose key starts with `keyPrefix`, in any order. */
  readonly readEntries: (keyPrefix: string) => Promise<Map<string, string>>;
  /** Applies all of `writes` or none, in call order, and resolves once they are on disk. */
  readonly writeEntries: (writes: StoreWrites) => Promise<void>;
  readonly deleteAllEntries: () => Promise<void>;
}
