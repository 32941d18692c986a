import { z } from 'zod';
import { createTextSchema, idSchema } from '../fields';
import { MAX_DESCRIPTION_LENGTH } from '../limits';
import { writableRecordSchema } from './base';

const commentFields = {
  issue_id: idSchema,
  body: createTextSchema(MAX_DESCRIPTION_LENGTH).default(''),
  /** The result of a re-inspection. A comment with a verdict may have an empty body. */
  verdict: z.enum(['fixed', 'not_fixed']).nullable().default(null),
};

export const commentCreateSchema = z
  .object({ project_id: idSchema.optional(), ...commentFields })
  .refine((comment) => comment.body !== '' || comment.verdict !== null, {
    path: ['body'],
    error: 'Enter a comment.',
  });

/** A comment is part of the issue's history: no field can be updated. */
export const commentUpdateSchema = z.strictObject({});

export const commentSchema = writableRecordSchema.extend({
  project_id: idSchema,
  ...commentFields,
  author_id: idSchema,
});

export type IssueComment = z.infer<typeof commentSchema>;
