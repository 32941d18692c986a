import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { GenerateReportOptions } from '@site-inspection/mobile/src/features/reports/document/generate-report-pdf';
import { launchChromium } from '../../dev/server/chromium';
import { printPdf } from '../../dev/server/print-pdf';
import { createNodeFileService } from '../../dev/stand-ins/node-files';
import { createNodeImageService } from '../../dev/stand-ins/node-images';
import { readReportFonts, REPORT_DETAILS } from './report-builders';

export interface ReportPrinter {
  /** Options of `generateReportPdf` for a phone with no photo file and no imagery. */
  options: Omit<GenerateReportOptions, 'model'>;
  stopPrinter: () => Promise<void>;
}

/** Starts Chromium, and creates the phone's file storage in a temporary directory. */
export async function startReportPrinter(): Promise<ReportPrinter> {
  const directory = await mkdtemp(path.join(tmpdir(), 'site-inspection-report-'));
  const files = createNodeFileService(directory);
  const browser = await launchChromium();
  return {
    options: {
      details: REPORT_DETAILS,
      outputUri: `${files.documentDirectory}report.pdf`,
      files,
      images: createNodeImageService(files),
      print: {
        async printToFile(html, page) {
          const uri = `${files.cacheDirectory}${randomUUID()}.pdf`;
          await files.writeBytes(uri, await printPdf(browser, html, page));
          return uri;
        },
      },
      fonts: await readReportFonts(),
      getPhotoUri: () => Promise.resolve(null),
      imagery: null,
      signal: new AbortController().signal,
      onProgress: () => undefined,
    },
    async stopPrinter() {
      await browser.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
