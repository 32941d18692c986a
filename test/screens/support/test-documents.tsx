import type { DocumentService } from '@site-inspection/mobile/src/services/documents';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function createTestDocuments(): DocumentService {
  return { PdfView, openWebPage: jest.fn(() => Promise.resolve()) };
}

function PdfView(props: { uri: string }): ReactNode {
  return <View testID="pdf" {...props} />;
}
