import type { ComponentType } from 'react';

export interface DocumentService {
  /** Fills its parent. */
  PdfView: ComponentType<{ uri: string }>;
  /** Shows `url` in a browser inside the app. */
  openWebPage: (url: string) => Promise<void>;
}
