export interface SharedFile {
  uri: string;
  /** The name that the recipient sees, with its extension. Build it with `sanitizeFileName`. */
  fileName: string;
}

/** Dismissing the share sheet is not an error. */
export interface ShareService {
  shareFiles: (files: readonly SharedFile[], mimeType: string) => Promise<void>;
  /** Copies the file to a directory that the user picks. Rejects with `cancelled` if they pick none. */
  saveFile: (file: SharedFile, mimeType: string) => Promise<void>;
  shareUrl: (url: string, title: string) => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
