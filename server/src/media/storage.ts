/** Keys are UUIDs that the server generates, so they are safe as file and object names. */
export interface MediaStorage {
  /** Atomic: a reader sees the previous content or all of the new content. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when there is no such file. */
  readFile(key: string): Promise<Buffer | null>;
  /** Succeeds when there is no such file. */
  deleteFile(key: string): Promise<void>;
}
