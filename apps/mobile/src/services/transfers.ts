export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The file to upload, or the destination of a download. */
  fileUri: string;
  signal: AbortSignal;
  /** `totalByteCount` is not positive while the size is unknown. */
  onProgress: (transferredByteCount: number, totalByteCount: number) => void;
}

export interface UploadRequest extends TransferRequest {
  mimeType: string;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** Both methods resolve for every HTTP status, and reject on a network failure or when `signal` aborts. */
export interface TransferService {
  /** Sends a multipart POST whose only part is named `file`. */
  uploadFile: (request: UploadRequest) => Promise<UploadResponse>;
  /** Writes the body of a 2xx response to `fileUri`, whose directory must exist. */
  downloadFile: (request: TransferRequest) => Promise<{ status: number }>;
}
