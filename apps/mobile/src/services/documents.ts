import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  onError: () => void;
}

export interface DocumentService {
  /** Fills its parent. Null if this system cannot show a PDF inside the app. */
  PdfView: ComponentType<PdfViewProps> | null;
  /** Returns a bundled font file as base64. `fontAsset` is a value of FONT_ASSETS. */
  readFont: (fontAsset: number) => Promise<string>;
  /** Shows `url` in a browser inside the app. */
  openWebPage: (url: string) => Promise<void>;
}
