export interface PhotoStore {
  /** Replaces an existing object atomically. */
  writePhoto(storageKey: string, jpeg: Buffer): Promise<void>;
  readPhoto(storageKey: string): Promise<Buffer>;
  /** Succeeds when the object does not exist. */
  deletePhoto(storageKey: string): Promise<void>;
}
