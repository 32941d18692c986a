import { z } from 'zod';
import { idSchema } from '../fields';

export const mediaTableSchema = z.enum(['photos', 'reports']);

export const uploadQuerySchema = z.object({
  table: mediaTableSchema,
  record_id: idSchema,
  sha256: z.hash('sha256').toLowerCase(),
});

export const uploadResponseSchema = z.object({ media_url: z.string() });

export type MediaTable = z.infer<typeof mediaTableSchema>;
export type UploadQuery = z.infer<typeof uploadQuerySchema>;

export const MEDIA_TYPES: Record<MediaTable, string> = { photos: 'image/jpeg', reports: 'application/pdf' };
