import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import PdfRendererView from 'react-native-pdf-renderer';
import type { DocumentService } from '../services/documents';

export const nativeDocumentService: DocumentService = {
  PdfView,
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};

function PdfView({ uri }: { uri: string }): ReactNode {
  return <PdfRendererView source={uri} />;
}
