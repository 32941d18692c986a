import { decodePDFRawStream, PDFDocument, PDFName, type PDFPage, PDFRawStream } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { extractText, getDocumentProxy } from 'unpdf';

export interface PdfContent {
  /** All pages, with each run of whitespace as one space. */
  text: string;
  pageTexts: string[];
  /** Runs of glyphs in drawing order. `y` is the baseline. */
  textItems: { text: string; y: number }[];
  /** For each drawn JPEG, its first pixel as a short hex color with saturated channels, such as `#f00`. */
  imageColors: string[];
  /** The first page's width and height in points. */
  pageSize: { width: number; height: number };
}

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const pdf = await PDFDocument.load(bytes);
  const imageColors = await Promise.all(pdf.getPages().flatMap(listDrawnImages).map(readImageColor));
  return { ...(await readText(bytes)), imageColors, pageSize: pdf.getPage(0).getSize() };
}

async function readText(bytes: Uint8Array): Promise<Pick<PdfContent, 'text' | 'pageTexts' | 'textItems'>> {
  const pdf = await getDocumentProxy(bytes, { verbosity: 0 });
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' '));
  const textItems: PdfContent['textItems'] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    for (const item of (await page.getTextContent()).items) {
      if ('str' in item) textItems.push({ text: item.str, y: Number(item.transform[5]) });
    }
  }
  await pdf.destroy();
  return { text: pageTexts.join(' '), pageTexts, textItems };
}

/** Returns the image of each `Do` operator in the page's content streams. */
function listDrawnImages(page: PDFPage): PDFRawStream[] {
  const { Contents, XObject } = page.node.normalizedEntries();
  const operators = (Contents?.asArray() ?? [])
    .map((reference) => page.doc.context.lookup(reference))
    .filter((stream) => stream instanceof PDFRawStream)
    .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1'))
    .join('\n');
  return (operators.match(/[\w-]+(?= Do\b)/g) ?? [])
    .map((name) => XObject.lookup(PDFName.of(name)))
    .filter((stream) => stream instanceof PDFRawStream)
    .filter((stream) => stream.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'));
}

/** Throws if the image is not stored as a JPEG, which would make the PDF many times larger. */
async function readImageColor(image: PDFRawStream): Promise<string> {
  const pixels = await sharp(image.getContents()).raw().toBuffer();
  return `#${Array.from(pixels.subarray(0, 3), (channel) => (channel > 127 ? 'f' : '0')).join('')}`;
}
