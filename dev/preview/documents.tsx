import type { DocumentService } from '@site-inspection/mobile/src/services/documents';
import type { ReactNode } from 'react';

export const previewDocumentService: DocumentService = {
  PdfView,
  openWebPage: (url) => Promise.resolve(void window.open(url)),
};

function PdfView({ uri }: { uri: string }): ReactNode {
  return <embed src={uri} type="application/pdf" style={{ flex: 1 }} />;
}
