import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { AppError } from '@site-inspection/domain/errors';
import type { Request, Response } from 'express';
import multer from 'multer';

/** Upper bound for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

export interface ReceivedFile {
  path: string;
  sha256: string;
  byteCount: number;
}

/** Streams the multipart part `file` to `path` while hashing it. The caller deletes `path`, also on failure. */
export async function receiveUpload(
  request: Request,
  response: Response,
  path: string,
  maxByteCount: number,
): Promise<ReceivedFile> {
  const tooLargeError = new AppError('file_too_large', `file exceeds maxByteCount ${maxByteCount}`);
  if (Number(request.headers['content-length']) > maxByteCount + MULTIPART_OVERHEAD_BYTES) throw tooLargeError;
  // multer would wait forever for a `close` event that has already been emitted.
  if (request.destroyed) throw new AppError('cancelled', 'client disconnected');

  const receivedFiles: ReceivedFile[] = [];
  const storage: multer.StorageEngine = {
    _handleFile(_request, file, callback) {
      writeHashedFile(file.stream, path).then((receivedFile) => {
        receivedFiles.push(receivedFile);
        callback(null, { path });
      }, callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
  const parseMultipart = promisify(
    multer({ storage, limits: { fileSize: maxByteCount, files: 1, fields: 0 } }).single('file'),
  );

  try {
    await parseMultipart(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw tooLargeError;
    if (error instanceof Error && 'syscall' in error) throw error;
    throw new AppError('invalid_input', `multipart body is invalid: ${String(error)}`, { cause: error });
  }
  const [receivedFile] = receivedFiles;
  if (!receivedFile) throw new AppError('invalid_input', 'multipart body has no part named file');
  if (receivedFile.byteCount === 0) throw new AppError('file_empty', 'file has 0 bytes');
  return receivedFile;
}

async function writeHashedFile(source: Readable, path: string): Promise<ReceivedFile> {
  const hash = createHash('sha256');
  const destination = createWriteStream(path);
  await pipeline(
    source.on('data', (chunk: Buffer) => hash.update(chunk)),
    destination,
  );
  return { path, sha256: hash.digest('hex'), byteCount: destination.bytesWritten };
}
