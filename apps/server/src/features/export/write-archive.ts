import { createHash } from 'node:crypto';
import { PassThrough, Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ArchiveEntry {
  path: string;
  /** Called only when the archive reaches this entry, so that one file is open at a time. */
  openStream: () => Promise<Readable> | Readable;
  /** What the server recorded when the file arrived. `SHA256SUMS` lists this hash, so it detects a changed file. */
  original?: { sha256: string; byteCount: number };
}

/** Streams `entries` and their `SHA256SUMS` as a ZIP. A failure destroys `destination`, so no archive looks complete. */
export async function writeArchive(entries: readonly ArchiveEntry[], destination: Writable): Promise<void> {
  const zip = new ZipFile();
  const output = zip.outputStream.pipe(new PassThrough());
  const checksumLines: string[] = [];
  let source: Readable | undefined;

  function failArchive(error: Error): void {
    output.destroy(error);
  }

  async function* readEntry({ path, openStream, original }: ArchiveEntry): AsyncIterable<Buffer> {
    const hash = createHash('sha256');
    const chunks: AsyncIterable<Buffer> = await openStream();
    for await (const chunk of chunks) {
      if (!original) hash.update(chunk);
      yield chunk;
    }
    checksumLines.push(`${original?.sha256 ?? hash.digest('hex')}  ${path}\n`);
  }

  zip.on('error', failArchive);
  for (const entry of entries) {
    // JPEG and PDF data is already compressed.
    zip.addReadStreamLazy(
      entry.path,
      { compress: !entry.original, size: entry.original?.byteCount },
      (provideStream) => {
        source = Readable.from(readEntry(entry), { objectMode: false }).on('error', failArchive);
        provideStream(null, source);
      },
    );
  }
  zip.addReadStreamLazy('SHA256SUMS', (provideStream) => provideStream(null, Readable.from(checksumLines.join(''))));
  zip.end();
  try {
    await pipeline(output, destination);
  } finally {
    source?.destroy();
  }
}
