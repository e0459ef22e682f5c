export interface PhotoStore {
  /** Replaces an existing object atomically. */
  writePhoto(storageKey: string, jpeg: Buffer): Promise<void>;
  /** Resolves to null when the object does not exist. */
  readPhoto(storageKey: string): Promise<Buffer | null>;
  /** Succeeds when the object does not exist. */
  deletePhoto(storageKey: string): Promise<void>;
}
