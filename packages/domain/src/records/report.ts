import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, createTextSchema, idSchema } from '../fields';
import { MAX_DESCRIPTION_LENGTH, MAX_ID_LIST_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { RISKS } from '../risks';
import { writableRecordSchema } from './base';
import { ISSUE_STATUSES, issueStatusSchema, riskSchema } from './issue';

const idListSchema = z.array(idSchema).max(MAX_ID_LIST_LENGTH).default([]);

/** Empty `phase_ids` selects no phase. Empty `statuses`, `risks` or `assignee_ids` does not filter. */
export const reportFiltersSchema = z.object({
  phase_ids: idListSchema,
  include_null_phase: z.boolean().default(false),
  statuses: z.array(issueStatusSchema).max(ISSUE_STATUSES.length).default([]),
  risks: z.array(riskSchema).max(RISKS.length).default([]),
  assignee_ids: idListSchema,
  start_date: calendarDateSchema.nullable().default(null),
  end_date: calendarDateSchema.nullable().default(null),
  include_photos: z.boolean().default(true),
  include_measurements: z.boolean().default(true),
  include_map: z.boolean().default(true),
  /** The earlier report that a progress report is compared with. */
  baseline_report_id: idSchema.nullable().default(null),
});

/** The ids that the PDF shows, and the status of every issue of the project when it was generated. */
const reportManifestSchema = z.object({
  phase_ids: idListSchema,
  /** Whether the PDF shows an item that had no phase. */
  include_null_phase: z.boolean().default(false),
  issue_ids: idListSchema,
  photo_ids: idListSchema,
  measurement_ids: idListSchema,
  issue_statuses: z.record(idSchema, issueStatusSchema).default({}),
});

const titleSchema = createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title for the report.');

export const reportUpdateSchema = z.object({ title: titleSchema.optional() });

export const reportCreateSchema = z.object({
  project_id: idSchema,
  title: titleSchema,
  summary: createTextSchema(MAX_DESCRIPTION_LENGTH).default(''),
  filters: reportFiltersSchema.prefault({}),
  manifest: reportManifestSchema.prefault({}),
  page_count: z.int32().min(1).nullable().default(null),
});

export const reportSchema = writableRecordSchema.extend({
  ...reportCreateSchema.shape,
  file_url: z.string().nullable(),
  sha256: z.string().nullable(),
  byte_count: z.int().nullable(),
  created_by: idSchema,
});

export type ReportFilters = z.infer<typeof reportFiltersSchema>;
export type ReportManifest = z.infer<typeof reportManifestSchema>;
export type Report = z.infer<typeof reportSchema>;
