import type { FileService } from '@site-inspection/mobile/src/services/files';
import type { TransferService } from '@site-inspection/mobile/src/services/transfers';
import type { AxiosInstance } from 'axios';

const BOUNDARY = 'site-inspection-photo-7d1f4c9a52be';

/** Transfers whole files through memory. It works in Node.js, in Jest and in a browser. */
export function createAxiosTransferService(http: AxiosInstance, files: FileService): TransferService {
  return {
    async uploadFile({ url, headers, fileUri, mimeType, signal, onProgress }) {
      const response = await http.post<string>(url, encodeMultipart(await files.readBytes(fileUri), mimeType), {
        headers: { ...headers, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? 0),
      });
      return { status: response.status, body: response.data };
    },
    async downloadFile({ url, headers, fileUri, signal, onProgress }) {
      const response = await http.get<ArrayBuffer>(url, {
        headers,
        signal,
        responseType: 'arraybuffer',
        validateStatus: null,
        onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? 0),
      });
      if (response.status === 200) await files.writeBytes(fileUri, new Uint8Array(response.data));
      return { status: response.status };
    },
  };
}

/** Encoded by hand because the Jest environment replaces `FormData` with React Native's. */
function encodeMultipart(content: Uint8Array, mimeType: string): ArrayBuffer {
  const encoder = new TextEncoder();
  const header = encoder.encode(
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="file"\r\nContent-Type: ${mimeType}\r\n\r\n`,
  );
  const trailer = encoder.encode(`\r\n--${BOUNDARY}--\r\n`);
  const body = new Uint8Array(header.length + content.length + trailer.length);
  body.set(header);
  body.set(content, header.length);
  body.set(trailer, header.length + content.length);
  return body.buffer;
}
