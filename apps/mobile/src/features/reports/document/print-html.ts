import { MINUTE_MS } from '@site-inspection/domain/clock';
import type { FileService } from '../../../services/files';
import type { PrintService } from '../../../services/print';
import { waitForTask } from './cancellation';
import { PAGE_LAYOUTS } from './page-layout';
import type { ReportDetails } from './report-context';

/** expo-print never settles if the system terminates its web view. */
const PRINT_TIMEOUT_MS = 2 * MINUTE_MS;
/** On Android, expo-print does not retain its web view, so garbage collection can end a print. */
const MAX_PRINT_ATTEMPT_COUNT = 3;

interface PrintOptions {
  print: PrintService;
  files: Pick<FileService, 'readBytes' | 'deleteFile'>;
  details: Pick<ReportDetails, 'paperSize'>;
  signal: AbortSignal;
}

/** Returns the bytes of the PDF that the system prints from `html`. */
export async function printHtml(html: string, options: PrintOptions): Promise<Uint8Array> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await waitForTask(printToBytes(html, options), options.signal, PRINT_TIMEOUT_MS);
    } catch (error) {
      if (options.signal.aborted || attemptCount === MAX_PRINT_ATTEMPT_COUNT) throw error;
    }
  }
}

async function printToBytes(html: string, { print, files, details }: PrintOptions): Promise<Uint8Array> {
  const uri = await print.printToFile(html, PAGE_LAYOUTS[details.paperSize]);
  try {
    return await files.readBytes(uri);
  } finally {
    await files.deleteFile(uri);
  }
}
