/** Every location is a URI under `documentDirectory` or `cacheDirectory`, or one that another service returned. */
export interface FileService {
  /** Ends with a slash. iOS changes it on every install: store paths relative to it, never URIs. */
  documentDirectory: string;
  /** Ends with a slash. The system may delete its content at any time. */
  cacheDirectory: string;
  /** Returns null if the file does not exist. */
  getByteCount: (uri: string) => Promise<number | null>;
  readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  readBase64: (uri: string) => Promise<string>;
  /** Returns the lowercase hexadecimal digest. */
  computeSha256: (uri: string) => Promise<string>;
  /** `writeBytes`, `moveFile` and `copyFile` create missing parent directories and replace an existing file. */
  writeBytes: (uri: string, bytes: Uint8Array) => Promise<void>;
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile: (uri: string) => Promise<void>;
  /** Deletes recursively. Does nothing if the directory does not exist. `directoryUri` ends with a slash. */
  deleteDirectory: (directoryUri: string) => Promise<void>;
  /** Returns the path of every file below `directoryUri`, relative to it; none if it does not exist. */
  listFiles: (directoryUri: string) => Promise<string[]>;
  getFreeByteCount: () => Promise<number>;
}
