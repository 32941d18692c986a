import type { DocumentService, PdfViewProps } from '@site-inspection/mobile/src/services/documents';
import { Asset } from 'expo-asset';
import type { ReactNode } from 'react';
import { API_URL } from './device';
import { previewFileService, writeCacheFile } from './files';

export const previewDocumentService: DocumentService = {
  PdfView,
  async readFont(fontAsset) {
    const response = await fetch(Asset.fromModule(fontAsset).uri);
    return previewFileService.readBase64(await writeCacheFile(await response.blob(), 'ttf'));
  },
  openWebPage: (url) => Promise.resolve(void window.open(url)),
};

function PdfView({ uri }: PdfViewProps): ReactNode {
  const query = new URLSearchParams({ uri, library: `${API_URL}/dev/pdfjs.mjs` });
  return <iframe title="PDF" src={`/pdf.html?${query.toString()}`} style={{ flex: 1, border: 0 }} />;
}
