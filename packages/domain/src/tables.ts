import { z } from 'zod';
import type { Permission } from './permissions';
import { commentCreateSchema, commentSchema, commentUpdateSchema } from './records/comment';
import { issueCreateSchema, issueEventSchema, issueSchema, issueUpdateSchema } from './records/issue';
import { issuePhotoCreateSchema, issuePhotoSchema, issuePhotoUpdateSchema } from './records/issue-photo';
import { markupCreateSchema, markupSchema, markupUpdateSchema } from './records/markup';
import { measurementCreateSchema, measurementSchema, measurementUpdateSchema } from './records/measurement';
import { photoCreateSchema, photoSchema, photoUpdateSchema } from './records/photo';
import {
  phaseCreateSchema,
  phaseSchema,
  phaseUpdateSchema,
  projectCreateSchema,
  projectSchema,
  projectUpdateSchema,
} from './records/project';
import { rejectionSchema } from './records/rejection';
import { reportCreateSchema, reportSchema, reportUpdateSchema } from './records/report';
import { membershipSchema, workspaceSchema } from './records/workspace';

export const writableTableSchema = z.enum([
  'projects',
  'phases',
  'photos',
  'markups',
  'issues',
  'issue_photos',
  'comments',
  'measurements',
  'reports',
]);

export const SYNCED_TABLES = [
  'workspaces',
  'memberships',
  ...writableTableSchema.options,
  'issue_events',
  'rejections',
] as const;

export type WritableTable = z.infer<typeof writableTableSchema>;
export type SyncedTable = (typeof SYNCED_TABLES)[number];

/** The columns that a pull sends for each table. */
export const RECORD_SCHEMAS = {
  workspaces: workspaceSchema,
  memberships: membershipSchema,
  projects: projectSchema,
  phases: phaseSchema,
  photos: photoSchema,
  markups: markupSchema,
  issues: issueSchema,
  issue_events: issueEventSchema,
  issue_photos: issuePhotoSchema,
  comments: commentSchema,
  measurements: measurementSchema,
  reports: reportSchema,
  rejections: rejectionSchema,
};

/** The fields that a phone may write. Parsing strips every other column: the server sets those. */
export const WRITE_SCHEMAS = {
  projects: { create: projectCreateSchema, update: projectUpdateSchema },
  phases: { create: phaseCreateSchema, update: phaseUpdateSchema },
  photos: { create: photoCreateSchema, update: photoUpdateSchema },
  markups: { create: markupCreateSchema, update: markupUpdateSchema },
  issues: { create: issueCreateSchema, update: issueUpdateSchema },
  issue_photos: { create: issuePhotoCreateSchema, update: issuePhotoUpdateSchema },
  comments: { create: commentCreateSchema, update: commentUpdateSchema },
  measurements: { create: measurementCreateSchema, update: measurementUpdateSchema },
  reports: { create: reportCreateSchema, update: reportUpdateSchema },
};

export type Operation = 'create' | 'update' | 'delete';
export type SyncedRecord<Table extends SyncedTable> = z.infer<(typeof RECORD_SCHEMAS)[Table]>;
export type CreateFields<Table extends WritableTable> = z.input<(typeof WRITE_SCHEMAS)[Table]['create']>;
export type UpdateFields<Table extends WritableTable> = z.input<(typeof WRITE_SCHEMAS)[Table]['update']>;

const WRITE_PERMISSIONS: Record<WritableTable, Permission> = {
  projects: 'manage_projects',
  phases: 'manage_projects',
  photos: 'edit_content',
  markups: 'edit_content',
  issues: 'edit_content',
  issue_photos: 'edit_content',
  comments: 'edit_content',
  measurements: 'edit_content',
  reports: 'manage_projects',
};

export function getWritePermission(table: WritableTable, operation: Operation): Permission {
  if (table === 'projects' && operation === 'delete') return 'delete_project';
  return WRITE_PERMISSIONS[table];
}

export interface TableReference {
  table: WritableTable | 'issue_events';
  column: string;
  parentTable: WritableTable;
  /** The effect on the child row when its parent is deleted. */
  onDelete: 'cascade' | 'set_null';
}

export const TABLE_REFERENCES: readonly TableReference[] = [
  { table: 'reports', column: 'project_id', parentTable: 'projects', onDelete: 'cascade' },
  { table: 'measurements', column: 'project_id', parentTable: 'projects', onDelete: 'cascade' },
  { table: 'issues', column: 'project_id', parentTable: 'projects', onDelete: 'cascade' },
  { table: 'photos', column: 'project_id', parentTable: 'projects', onDelete: 'cascade' },
  { table: 'phases', column: 'project_id', parentTable: 'projects', onDelete: 'cascade' },
  { table: 'photos', column: 'phase_id', parentTable: 'phases', onDelete: 'set_null' },
  { table: 'issues', column: 'phase_id', parentTable: 'phases', onDelete: 'set_null' },
  { table: 'measurements', column: 'phase_id', parentTable: 'phases', onDelete: 'set_null' },
  { table: 'markups', column: 'photo_id', parentTable: 'photos', onDelete: 'cascade' },
  { table: 'issue_photos', column: 'photo_id', parentTable: 'photos', onDelete: 'cascade' },
  { table: 'issue_photos', column: 'issue_id', parentTable: 'issues', onDelete: 'cascade' },
  { table: 'issue_events', column: 'issue_id', parentTable: 'issues', onDelete: 'cascade' },
  { table: 'comments', column: 'issue_id', parentTable: 'issues', onDelete: 'cascade' },
  { table: 'measurements', column: 'issue_id', parentTable: 'issues', onDelete: 'set_null' },
];

/** The column that the server sets to the user who created the record. */
export const AUTHOR_COLUMNS: Partial<Record<WritableTable, string>> = {
  photos: 'author_id',
  markups: 'updated_by',
  issues: 'created_by',
  comments: 'author_id',
  measurements: 'created_by',
  reports: 'created_by',
};

export function listColumnNames(table: SyncedTable): string[] {
  return Object.keys(RECORD_SCHEMAS[table].shape);
}
