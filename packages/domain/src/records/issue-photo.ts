import { z } from 'zod';
import { idSchema } from '../fields';
import { writableRecordSchema } from './base';

const comparisonStageSchema = z.enum(['before', 'after']).nullable();

export const issuePhotoUpdateSchema = z.object({ comparison_stage: comparisonStageSchema.optional() });

/** `comparison_stage` has no default, so a second create of the same link leaves it unchanged. */
export const issuePhotoCreateSchema = issuePhotoUpdateSchema.extend({
  project_id: idSchema.optional(),
  issue_id: idSchema,
  photo_id: idSchema,
});

export const issuePhotoSchema = writableRecordSchema.extend({
  project_id: idSchema,
  issue_id: idSchema,
  photo_id: idSchema,
  comparison_stage: comparisonStageSchema,
});

export type IssuePhoto = z.infer<typeof issuePhotoSchema>;
