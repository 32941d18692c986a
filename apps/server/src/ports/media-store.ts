import type { Readable } from 'node:stream';

export interface StoredObject {
  stream: Readable;
  byteCount: number;
}

/** Keys are slash-separated. A write is atomic, and durable when its promise resolves. */
export interface MediaStore {
  putFile: (key: string, sourcePath: string) => Promise<void>;
  putBytes: (key: string, bytes: Buffer) => Promise<void>;
  /** Returns null if `key` does not exist. */
  getObject: (key: string) => Promise<StoredObject | null>;
  /** Deletes every key that starts with `${prefix}/`. */
  deletePrefix: (prefix: string) => Promise<void>;
}
