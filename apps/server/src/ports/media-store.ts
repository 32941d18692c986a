import type { Readable } from 'node:stream';

interface StoredObject {
  stream: Readable;
  byteCount: number;
}

export interface ListedObject {
  key: string;
  modifiedAt: number;
}

/** Keys are slash-separated. A write is atomic, and durable when its promise resolves. */
export interface MediaStore {
  putFile: (key: string, sourcePath: string) => Promise<void>;
  putBytes: (key: string, bytes: Buffer) => Promise<void>;
  /** Returns null if `key` does not exist. */
  getObject: (key: string) => Promise<StoredObject | null>;
  /** Yields every key that starts with `${prefix}/`, in any order, including remains of interrupted writes. */
  listObjects: (prefix: string) => AsyncIterable<ListedObject>;
  /** Does nothing if `key` does not exist. */
  deleteObject: (key: string) => Promise<void>;
  /** Deletes every key that starts with `${prefix}/`. */
  deletePrefix: (prefix: string) => Promise<void>;
}
