import { ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { AppError } from '@site-inspection/domain/errors';
import type { PageLayout } from '../../../services/print';
import type { ReportDetails } from './report-context';

const FOOTER_HEIGHT_PT = 30;
const FOOTER_BOTTOM_PT = 20;
/** pdf-lib yields to the event loop after this many objects, which keeps Cancel responsive. */
const OBJECTS_PER_TICK = 200;

export async function createPdf({ project, title, authorName }: ReportDetails): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(`${project.name} · ${title}`, { showInWindowTitleBar: true });
  pdf.setAuthor(authorName);
  pdf.setCreator('Site Inspection Photo');
  return pdf;
}

export async function appendPages(pdf: PDFDocument, chunkBytes: Uint8Array): Promise<void> {
  const chunk = await loadPdf(chunkBytes);
  for (const page of await pdf.copyPages(chunk, chunk.getPageIndices())) pdf.addPage(page);
}

/**
 * Draws the top strip of each page of `footerBytes` into the bottom margin of the same page of `pdf`. The web view
 * prints the footers, because pdf-lib can neither shape Arabic nor fall back to another font.
 */
export async function stampFooters(pdf: PDFDocument, footerBytes: Uint8Array, { margins }: PageLayout): Promise<void> {
  const footerPages = (await loadPdf(footerBytes)).getPages().slice(0, pdf.getPageCount());
  if (footerPages.length < pdf.getPageCount()) {
    throw new AppError('internal_error', `footerBytes has ${footerPages.length} pages, expected ${pdf.getPageCount()}`);
  }
  const strips = footerPages.map((page) => {
    const top = page.getHeight() - margins.top;
    return { left: 0, right: page.getWidth(), top, bottom: top - FOOTER_HEIGHT_PT };
  });
  const footers = await pdf.embedPages(footerPages, strips);
  footers.forEach((footer, index) => pdf.getPage(index).drawPage(footer, { x: 0, y: FOOTER_BOTTOM_PT }));
}

export function serializePdf(pdf: PDFDocument): Promise<Uint8Array> {
  return pdf.save({ objectsPerTick: OBJECTS_PER_TICK });
}

function loadPdf(bytes: Uint8Array): Promise<PDFDocument> {
  return PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Medium });
}
