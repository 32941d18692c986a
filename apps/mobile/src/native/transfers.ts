import { File, UploadType } from 'expo-file-system';
import type { TransferService } from '../services/transfers';

/** The library reports a non-2xx download only in its error message, with a colon on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

export const nativeTransferService: TransferService = {
  uploadFile: ({ url, headers, fileUri, mimeType, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),

  async downloadFile({ url, headers, fileUri, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, new File(fileUri), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
      });
      return { status: 200 };
    } catch (error) {
      const status = STATUS_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};
