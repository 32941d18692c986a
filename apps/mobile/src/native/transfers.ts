import type { AxiosInstance } from 'axios';
import { File, UploadType } from 'expo-file-system';
import { Platform } from 'react-native';
import type { TransferRequest, TransferService, UploadRequest, UploadResponse } from '../services/transfers';

/** The library reports a non-2xx download only in its error message. */
const STATUS_PATTERN = /\bHTTP (\d{3})\b/;

export function createNativeTransferService(http: AxiosInstance): TransferService {
  return {
    uploadFile: (request) => (Platform.OS === 'ios' ? uploadInBackgroundSession(request) : uploadAsForm(http, request)),
    downloadFile,
  };
}

/** iOS continues this upload while the app is suspended. */
function uploadInBackgroundSession({ url, fileUri, onProgress, ...options }: UploadRequest): Promise<UploadResponse> {
  return new File(fileUri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
  });
}

/**
 * On Android, expo-file-system aborts 60 s after the last byte enters the socket's send buffer, which a slow link
 * needs longer to drain. React Native's own client has no timeout, and also streams the file from disk.
 */
async function uploadAsForm(
  http: AxiosInstance,
  { url, headers, fileUri, mimeType, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  const form = { file: { uri: fileUri, name: 'file', type: mimeType } };
  const { status, data } = await http.postForm<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? 0),
  });
  return { status, body: data };
}

/** It uses a task because `File.downloadFileAsync` has a 10 s connect and read timeout on Android. */
async function downloadFile({
  url,
  headers,
  fileUri,
  signal,
  onProgress,
}: TransferRequest): Promise<{ status: number }> {
  const task = File.createDownloadTask(url, new File(fileUri), {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
  });
  try {
    await new Promise((resolve, reject) => {
      // On Android, a task that is cancelled between two reads never settles.
      signal.addEventListener('abort', () => reject(new Error('signal aborted the download')));
      task.downloadAsync().then(resolve, reject);
    });
    return { status: 200 };
  } catch (error) {
    const status = STATUS_PATTERN.exec(String(error))?.[1];
    if (!status) throw error;
    return { status: Number(status) };
  }
}
