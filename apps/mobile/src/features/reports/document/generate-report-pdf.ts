import { AppError } from '@site-inspection/domain/errors';
import { MAX_REPORT_BYTES } from '@site-inspection/domain/limits';
import type { Photo } from '@site-inspection/domain/records/photo';
import pLimit from 'p-limit';
import type { FileService } from '../../../services/files';
import type { ImageService } from '../../../services/images';
import type { PrintService } from '../../../services/print';
import { assertNotAborted, waitForTask } from './cancellation';
import { layOutReport, renderFootersHtml, renderReportHtml } from './html/report-html';
import type { ReportFonts } from './html/stylesheet';
import { getContentHeightPx, PAGE_LAYOUTS } from './page-layout';
import { paginateBlocks, splitIntoChunks } from './pagination';
import { appendPages, createPdf, serializePdf, stampFooters } from './pdf-assembly';
import { createPhotoLoader } from './photo-loader';
import { printHtml } from './print-html';
import { listBlockPhotos } from './report-blocks';
import { createReportContext, type ReportContext, type ReportDetails } from './report-context';
import { loadReportMaps, type ReportImagery } from './report-maps';
import type { ReportModel } from './report-model';

/** Each resize holds a decoded photo of up to 28 MB. */
const PHOTO_CONCURRENCY = 3;
/** The share of the progress that goes to `getPhotoUri`, which may download. */
const LOOKUP_FRACTION = 0.1;

export interface GenerateReportOptions {
  model: ReportModel;
  details: ReportDetails;
  outputUri: string;
  files: FileService;
  images: ImageService;
  print: PrintService;
  fonts: ReportFonts;
  /** Returns the photo's original or preview file, or null if it is not on this phone. */
  getPhotoUri: (photo: Photo) => Promise<string | null>;
  imagery: ReportImagery | null;
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface GeneratedReport {
  pageCount: number;
  byteCount: number;
  /** Photos whose file could not be resized. The PDF shows a notice for each. */
  photoFailures: { photoId: string; error: unknown }[];
}

/** Writes the PDF to `outputUri`. Rejects with the code `cancelled` as soon as `signal` aborts, and writes nothing. */
export async function generateReportPdf(options: GenerateReportOptions): Promise<GeneratedReport> {
  const { bytes, ...result } = await waitForTask(buildPdf(options), options.signal);
  if (bytes.length > MAX_REPORT_BYTES)
    throw new AppError('file_too_large', `byteCount ${bytes.length} exceeds MAX_REPORT_BYTES ${MAX_REPORT_BYTES}`);
  await options.files.writeBytes(options.outputUri, bytes);
  options.onProgress(1);
  return { ...result, byteCount: bytes.length };
}

async function buildPdf(
  options: GenerateReportOptions,
): Promise<Omit<GeneratedReport, 'byteCount'> & { bytes: Uint8Array }> {
  const { model, details, files, images, fonts, signal } = options;
  const context = await loadContext(options);
  const chunks = splitIntoChunks(paginateBlocks(layOutReport(context), getContentHeightPx(details.paperSize)));
  const loadPhoto = createPhotoLoader({ files, images, chunks, coverPhoto: model.coverPhoto });
  // The steps are each photo, each chunk, the footers and the file write.
  const stepCount = chunks.flatMap(listBlockPhotos).length + chunks.length + 2;
  const completeStep = createStepCounter(stepCount, [LOOKUP_FRACTION, 1], options);
  const photoFailures: GeneratedReport['photoFailures'] = [];

  const pdf = await createPdf(details);
  for (const chunk of chunks) {
    const jpegsByPhotoId = new Map<string, string>();
    await pLimit(PHOTO_CONCURRENCY).map(listBlockPhotos(chunk), async (photo) => {
      assertNotAborted(signal);
      const uri = context.photoUris.get(photo.id);
      try {
        if (uri !== undefined) jpegsByPhotoId.set(photo.id, await loadPhoto(photo, uri));
      } catch (error) {
        photoFailures.push({ photoId: photo.id, error });
      }
      completeStep();
    });
    await appendPages(pdf, await printHtml(renderReportHtml(chunk, jpegsByPhotoId, details, fonts), options));
    completeStep();
  }
  const pageCount = pdf.getPageCount();
  await stampFooters(
    pdf,
    await printHtml(renderFootersHtml(pageCount, details, fonts), options),
    PAGE_LAYOUTS[details.paperSize],
  );
  completeStep();
  return { bytes: await serializePdf(pdf), pageCount, photoFailures };
}

async function loadContext(options: GenerateReportOptions): Promise<ReportContext> {
  const { model, details, imagery, getPhotoUri, signal } = options;
  const completeStep = createStepCounter(model.content.photos.length, [0, LOOKUP_FRACTION], options);
  const photoUris = new Map<string, string>();
  await pLimit(PHOTO_CONCURRENCY).map(model.content.photos, async (photo) => {
    assertNotAborted(signal);
    const uri = await getPhotoUri(photo);
    if (uri !== null) photoUris.set(photo.id, uri);
    completeStep();
  });
  const siteCenter = { lat: details.project.center_lat, lng: details.project.center_lng };
  const maps = await loadReportMaps(model, siteCenter, imagery, signal);
  return createReportContext({ model, details, maps, photoUris });
}

function createStepCounter(
  stepCount: number,
  [startFraction, endFraction]: [number, number],
  { signal, onProgress }: GenerateReportOptions,
): () => void {
  let completedCount = 0;
  return () => {
    assertNotAborted(signal);
    completedCount += 1;
    onProgress(startFraction + (endFraction - startFraction) * (completedCount / stepCount));
  };
}
