import type { SharedFile, ShareService } from '@site-inspection/mobile/src/services/share';
import { readBlob } from './files';

/** Sharing a file downloads it, and sharing a URL opens it. */
export const previewShareService: ShareService = {
  async shareFiles(files) {
    for (const file of files) await downloadFile(file);
  },
  saveFile: downloadFile,
  shareUrl: (url) => Promise.resolve(void window.open(url)),
  copyText: (text) => navigator.clipboard.writeText(text),
};

async function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(await readBlob(uri)),
    download: fileName,
  }).click();
}
