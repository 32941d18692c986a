import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import type { DocumentService, PdfViewProps } from '../services/documents';
import { useColors } from '../ui/theme';

/** The renderer is reported to crash on Android 8 and 9. */
const MIN_ANDROID_API_LEVEL = 29;

export const nativeDocumentService: DocumentService = {
  PdfView: Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL ? null : PdfView,
  async readFont(fontAsset) {
    const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(localUri ?? uri).base64();
  },
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};

function PdfView({ uri, onError }: PdfViewProps): ReactNode {
  const colors = useColors();
  return <PdfRendererView source={uri} onError={onError} style={{ backgroundColor: colors.fill }} />;
}
