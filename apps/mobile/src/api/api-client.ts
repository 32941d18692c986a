import { MEDIA_TYPES, type UploadQuery, uploadResponseSchema } from '@site-inspection/domain/api/media';
import { AppError, getErrorCode } from '@site-inspection/domain/errors';
import type { CoreServices } from '../services/core-services';
import type { TransferRequest } from '../services/transfers';
import { convertErrorResponse, decodeJsonBody, parseResponse } from './http-errors';
import { runTransfer } from './run-transfer';
import { type JsonRequest, sendJsonRequest } from './json-request';
import type { SessionManager } from './session-manager';

type Headers = Record<string, string>;

interface FileTransfer {
  direction: 'upload' | 'download';
  path: string;
  fileUri: string;
  headers: Headers;
}

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives the transferred fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Sends one user's requests. Every failure is an AppError. An expired access token is refreshed once. */
export class ApiClient {
  constructor(
    private readonly services: Pick<CoreServices, 'network' | 'transfers'>,
    private readonly sessions: SessionManager,
    readonly userId: string,
  ) {}

  sendRequest<Result>(request: JsonRequest<Result>): Promise<Result> {
    return this.runAuthorized((headers) => sendJsonRequest(this.services.network, request, headers));
  }

  /** Downloads a small JPEG, such as a rendition or a map tile, into memory. */
  fetchJpeg(path: string, abortSignal?: AbortSignal): Promise<Uint8Array> {
    const { http, apiUrl } = this.services.network;
    return this.runAuthorized(async (headers) => {
      const response = await runTransfer(abortSignal, (signal, reportProgress) =>
        http.get<ArrayBuffer>(apiUrl + path, {
          headers,
          signal,
          onDownloadProgress: () => reportProgress(),
          responseType: 'arraybuffer',
          validateStatus: null,
        }),
      );
      const bytes = new Uint8Array(response.data);
      if (response.status === 200 && response.headers['content-type'] === MEDIA_TYPES.photos) return bytes;
      throw convertErrorResponse({ status: response.status, data: decodeJsonBody(new TextDecoder().decode(bytes)) });
    });
  }

  /** Streams a file of any size to `fileUri`. The caller verifies its hash. */
  downloadFile(path: string, fileUri: string, options: TransferOptions = {}): Promise<void> {
    return this.runAuthorized(async (headers) => {
      const { status } = await this.transferFile(
        { path, fileUri, headers, direction: 'download' },
        options,
        this.services.transfers.downloadFile,
      );
      if (status === 401) throw new AppError('unauthenticated', 'download failed with status 401');
      if (status === 404) throw new AppError('not_found', 'download failed with status 404');
      if (status !== 200) throw convertErrorResponse({ status, data: null });
    });
  }

  /** Resolves when the server has confirmed `sha256`. */
  uploadFile({ table, record_id, sha256 }: UploadQuery, fileUri: string, options: TransferOptions): Promise<void> {
    const path = `/media?table=${table}&record_id=${record_id}&sha256=${sha256}`;
    return this.runAuthorized(async (headers) => {
      const { status, body } = await this.transferFile(
        { path, fileUri, headers, direction: 'upload' },
        options,
        (request) => this.services.transfers.uploadFile({ ...request, mimeType: MEDIA_TYPES[table] }),
      );
      parseResponse({ status, data: decodeJsonBody(body) }, uploadResponseSchema);
    });
  }

  hasValidSession(): boolean {
    return this.sessions.findSession(this.userId) !== null;
  }

  getAccessToken(): string {
    return this.sessions.getSession(this.userId).access_token;
  }

  private transferFile<Result>(
    { path, fileUri, headers, direction }: FileTransfer,
    options: TransferOptions,
    startTransfer: (request: TransferRequest) => Promise<Result>,
  ): Promise<Result> {
    return runTransfer(options.signal, (signal, reportProgress) =>
      startTransfer({
        url: this.services.network.apiUrl + path,
        headers,
        fileUri,
        signal,
        onProgress(transferredByteCount, totalByteCount) {
          reportProgress(direction === 'upload' ? transferredByteCount : 0);
          if (totalByteCount > 0) options.onProgress?.(Math.min(1, transferredByteCount / totalByteCount));
        },
      }),
    );
  }

  private async runAuthorized<Result>(sendRequest: (headers: Headers) => Promise<Result>): Promise<Result> {
    const session = this.sessions.getSession(this.userId);
    try {
      return await sendRequest({ Authorization: `Bearer ${session.access_token}` });
    } catch (error) {
      if (getErrorCode(error) !== 'unauthenticated') throw error;
      await this.sessions.refreshSession(session);
      return sendRequest({ Authorization: `Bearer ${this.getAccessToken()}` });
    }
  }
}
