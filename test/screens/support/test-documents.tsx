import { readFile } from 'node:fs/promises';
import type { DocumentService, PdfViewProps } from '@site-inspection/mobile/src/services/documents';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Jest turns every font asset into the same number, so all weights get this file. */
const FONT_PATH = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

export function createTestDocuments(): DocumentService {
  return { PdfView, readFont: () => readFile(FONT_PATH, 'base64'), openWebPage: jest.fn(() => Promise.resolve()) };
}

function PdfView(props: PdfViewProps): ReactNode {
  return <View testID="pdf" {...props} />;
}
