import { printToFileAsync } from 'expo-print';
import type { PrintService } from '../services/print';

export const nativePrintService: PrintService = {
  async printToFile(html, { width, height, margins }) {
    // Without textZoom, Android's WebView scales the text by the system's font size setting.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return uri;
  },
};
