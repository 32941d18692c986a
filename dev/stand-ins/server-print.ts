import type { FileService } from '@site-inspection/mobile/src/services/files';
import type { PrintService } from '@site-inspection/mobile/src/services/print';
import type { AxiosInstance } from 'axios';

/** Prints through Chromium on the dev server. `http` must not be the phone's, so printing works "offline". */
export function createServerPrintService(
  http: AxiosInstance,
  files: FileService,
  createUuid: () => string,
): PrintService {
  return {
    async printToFile(html, page) {
      const response = await http.post<ArrayBuffer>('/dev/print', { html, page }, { responseType: 'arraybuffer' });
      const uri = `${files.cacheDirectory}${createUuid()}.pdf`;
      await files.writeBytes(uri, new Uint8Array(response.data));
      return uri;
    },
  };
}
