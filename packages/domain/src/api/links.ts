import { z } from 'zod';
import { calendarDateSchema, createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../fields';
import { MAX_ID_LIST_LENGTH, MAX_PASSWORD_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import { isTimeZone } from '../time-zones';

export const DEFAULT_LINK_LIFETIME_DAYS = 30;
export const ANALYTICS_DAY_COUNT = 30;
const MIN_LINK_PASSWORD_LENGTH = 4;

/** A `report` link shows one frozen PDF. A `project` link shows live content. */
const linkKindSchema = z.enum(['project', 'report']);
const idListSchema = z
  .array(idSchema)
  .max(MAX_ID_LIST_LENGTH)
  .overwrite((ids) => [...new Set(ids)]);

/** The filters intersect. */
export const linkScopeSchema = z.object({
  kind: linkKindSchema,
  /** Empty selects no phase. */
  phase_ids: idListSchema,
  include_null_phase: z.boolean(),
  /** Null selects all issues, including future ones. */
  issue_ids: idListSchema.nullable(),
  show_measurements: z.boolean(),
});

/** A `report` link needs only `kind`, `name` and `report_id`. Its filters are ignored. */
export const createLinkRequestSchema = z
  .object({
    kind: linkKindSchema,
    /** For members only: the page does not show it. */
    name: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a name for the link.'),
    phase_ids: idListSchema.default([]),
    include_null_phase: z.boolean().default(false),
    issue_ids: idListSchema.nullable().default(null),
    show_measurements: z.boolean().default(false),
    report_id: idSchema.nullable().default(null),
    /** Null for no password. Surrounding whitespace is removed, here and when a visitor types it. */
    password: createTextSchema(MAX_PASSWORD_LENGTH)
      .min(MIN_LINK_PASSWORD_LENGTH, `Use at least ${MIN_LINK_PASSWORD_LENGTH} characters.`)
      .nullable()
      .default(null),
    /** Absent: DEFAULT_LINK_LIFETIME_DAYS from now. Null: never. Otherwise it must be in the future. */
    expires_at: instantSchema.nullable().optional(),
  })
  .refine((link) => link.kind === 'project' || link.report_id !== null, {
    path: ['report_id'],
    error: 'Choose a report.',
  });

export const shareLinkSchema = z.object({
  id: idSchema,
  project_id: idSchema,
  name: z.string(),
  url: z.string(),
  ...linkScopeSchema.shape,
  /** Becomes null when the report is deleted. */
  report_id: idSchema.nullable(),
  has_password: z.boolean(),
  expires_at: instantSchema.nullable(),
  revoked: z.boolean(),
  /** At the time of the response. `getLinkStatus` computes it for a cached link. */
  status: z.enum(['active', 'expired', 'revoked']),
  open_count: z.int(),
  last_opened_at: instantSchema.nullable(),
  created_by: idSchema,
  created_at: instantSchema,
});

/** Newest first. */
export const linkListSchema = z.object({ links: z.array(shareLinkSchema) });

export const linkDetailQuerySchema = z.object({
  time_zone: z.string().refine(isTimeZone, 'must be an IANA time zone').default('UTC'),
});

const linkAnalyticsSchema = z.object({
  /** ANALYTICS_DAY_COUNT consecutive days in `time_zone`. The last is today. */
  daily_opens: z.array(z.object({ date: calendarDateSchema, open_count: z.int() })),
  /** The sum of each UTC day's unique visitors, since the link was created. */
  visitor_count: z.int(),
  download_count: z.int(),
});

export const linkDetailSchema = shareLinkSchema.extend({
  /** True while the page omits the report, because the PDF shows content that has since left the link's scope. */
  report_withheld: z.boolean(),
  analytics: linkAnalyticsSchema,
});

/** `url` shows the page until `expires_at`, without the password, and records no open or download. */
export const linkPreviewSchema = z.object({ url: z.string(), expires_at: instantSchema });

export type LinkScope = z.infer<typeof linkScopeSchema>;
export type CreateLinkRequest = z.input<typeof createLinkRequestSchema>;
export type LinkFields = z.output<typeof createLinkRequestSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type LinkAnalytics = z.infer<typeof linkAnalyticsSchema>;
export type LinkDetail = z.infer<typeof linkDetailSchema>;
export type LinkPreview = z.infer<typeof linkPreviewSchema>;
