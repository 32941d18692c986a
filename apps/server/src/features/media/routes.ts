import { rm } from 'node:fs/promises';
import path from 'node:path';
import {
  type MediaTable,
  mediaTableSchema,
  uploadQuerySchema,
  uploadResponseSchema,
} from '@site-inspection/domain/api/media';
import { idSchema } from '@site-inspection/domain/fields';
import { AppError } from '@site-inspection/domain/errors';
import { MAX_PHOTO_BYTES, MAX_REPORT_BYTES } from '@site-inspection/domain/limits';
import { RENDITIONS } from '@site-inspection/domain/media';
import { assertPermission } from '@site-inspection/domain/permissions';
import { getWritePermission } from '@site-inspection/domain/tables';
import { z } from 'zod';
import { getRow } from '../../database/queries';
import { getRowWorkspaceId } from '../../http/authentication';
import { defineMemberRoute } from '../../http/route';
import { receiveUpload } from './receive-upload';
import { sendMedia } from './send-media';
import { assertUploadAllowed, getMediaUrl, storeUpload } from './store-upload';
import { createUploadDirectory } from './upload-directories';

const MAX_BYTE_COUNTS: Record<MediaTable, number> = { photos: MAX_PHOTO_BYTES, reports: MAX_REPORT_BYTES };

export const MEDIA_ROUTES = [
  defineMemberRoute({
    method: 'post',
    path: '/media',
    summary: "Upload a photo's JPEG or a report's PDF. Repeating an upload succeeds",
    permission: 'edit_content',
    query: uploadQuerySchema,
    bodyType: 'multipart',
    response: uploadResponseSchema,
    getWorkspaceId: ({ context, query }) => getRowWorkspaceId(context.database, query.table, query.record_id),
    async handleRequest({ context, request, response, member, query }) {
      assertPermission(member.role, getWritePermission(query.table, 'create'));
      const row = await getRow(context.database, query.table, query.record_id);
      assertUploadAllowed(row, member, query);

      const temporaryDirectory = await createUploadDirectory();
      try {
        const file = await receiveUpload(
          request,
          response,
          path.join(temporaryDirectory, 'file'),
          MAX_BYTE_COUNTS[query.table],
        );
        if (file.sha256 !== query.sha256) {
          throw new AppError('hash_mismatch', `received bytes have sha256 ${file.sha256}, expected ${query.sha256}`);
        }
        await storeUpload(context, member, query.table, row, file);
      } finally {
        await rm(temporaryDirectory, { recursive: true, force: true });
      }
      return { media_url: getMediaUrl(query.table, row.id) };
    },
  }),
  defineMemberRoute({
    method: 'get',
    path: '/media/:table/:id',
    summary: 'Download an original, or a rendition of a photo',
    permission: 'read',
    params: z.object({ table: mediaTableSchema, id: idSchema }),
    query: z.object({ size: z.enum([...RENDITIONS, 'original']).default('original') }),
    response: 'application/octet-stream',
    getWorkspaceId: ({ context, params }) => getRowWorkspaceId(context.database, params.table, params.id),
    async handleRequest({ context, response, params, query }) {
      const row = await getRow(context.database, params.table, params.id);
      await sendMedia(context, response, { table: params.table, row, size: query.size });
    },
  }),
];
