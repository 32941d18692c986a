import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../fields';
import { MAX_DESCRIPTION_LENGTH, MAX_ISSUE_NUMBER, MAX_TITLE_LENGTH } from '../limits';
import { RISKS } from '../risks';
import { syncedRecordSchema, writableRecordSchema } from './base';
import { locationLabelSchema } from './location-label';

/** In workflow order. */
export const ISSUE_STATUSES = ['open', 'in_progress', 'resolved', 'closed'] as const;

export const riskSchema = z.enum(RISKS);
export const issueStatusSchema = z.enum(ISSUE_STATUSES);

const issueFields = {
  phase_id: idSchema.nullable(),
  title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title for the issue.'),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  location_label: locationLabelSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  risk: riskSchema,
  status: issueStatusSchema,
  assignee_id: idSchema.nullable(),
  due_date: calendarDateSchema.nullable(),
};

export const issueSchema = writableRecordSchema.extend({
  project_id: idSchema,
  number: z.int().min(1),
  ...issueFields,
  created_by: idSchema,
});

export const issueUpdateSchema = z.object(issueFields).partial();

export const issueCreateSchema = z.object({
  ...issueFields,
  project_id: idSchema,
  /** A proposal: the server assigns another number if this one has been used. */
  number: z.int().min(1).max(MAX_ISSUE_NUMBER).optional(),
  phase_id: issueFields.phase_id.default(null),
  description: issueFields.description.default(''),
  location_label: issueFields.location_label.default(null),
  risk: issueFields.risk.default('medium'),
  status: z.literal('open').default('open'),
  assignee_id: issueFields.assignee_id.default(null),
  due_date: issueFields.due_date.default(null),
});

/** `field` is an issue column, `position` for `lat` and `lng` together ("lat,lng"), or `created`. */
export const issueEventSchema = syncedRecordSchema.extend({
  project_id: idSchema,
  issue_id: idSchema,
  user_id: idSchema,
  field: z.string(),
  old_value: z.string().nullable(),
  new_value: z.string().nullable(),
  /** True for an edit that lost the per-field merge: `new_value` was never applied. */
  superseded: z.boolean(),
  at: instantSchema,
});

export type Risk = z.infer<typeof riskSchema>;
export type IssueStatus = z.infer<typeof issueStatusSchema>;
export type Issue = z.infer<typeof issueSchema>;
export type IssueEvent = z.infer<typeof issueEventSchema>;
